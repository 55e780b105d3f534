import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { CardSlice } from './Card';
import { useContentPadding } from './Screen';

interface Props<Item> {
  items: readonly Item[];
  keyOf(item: Item, index: number): string;
  renderRow(item: Item): ReactElement;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

/** Left on, FlashList would keep a row that is added at the top out of sight. */
export const SHOW_NEW_ROWS = { disabled: true };

/** A screen whose main part is one card of any number of rows. */
export function CardList<Item>({ items, keyOf, renderRow, children }: Props<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      ListHeaderComponent={<View style={styles.top}>{children}</View>}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === items.length - 1}>
          {renderRow(item)}
        </CardSlice>
      )}
    />
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md, paddingBottom: space.md },
});
