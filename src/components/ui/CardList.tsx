import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { CardSlice } from './Card';
import { LongList } from './LongList';

interface Props<Item> {
  items: readonly Item[];
  keyOf(item: Item, index: number): string;
  renderRow(item: Item): ReactElement;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

/** A screen whose main part is one card of any number of rows. */
export function CardList<Item extends object>({ items, keyOf, renderRow, children }: Props<Item>) {
  return (
    <LongList
      items={items}
      keyOf={keyOf}
      render={(item, index) => (
        <CardSlice first={index === 0} last={index === items.length - 1}>
          {renderRow(item)}
        </CardSlice>
      )}
    >
      <View style={styles.top}>{children}</View>
    </LongList>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md, paddingBottom: space.md },
});
