import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardSlice } from '@/components/ui/Card';
import { SHOW_NEW_ROWS } from '@/components/ui/CardList';
import { Line } from '@/components/ui/Line';
import { useContentPadding } from '@/components/ui/Screen';
import { Caption, Eyebrow } from '@/components/ui/Text';
import { useToday } from '@/hooks/useLogbook';
import { weekLabel } from '@/rowing/dateLabels';
import type { Log, Piece } from '@/rowing/piece';
import { weeksOf, type Week } from '@/rowing/weeks';
import { formatMeters } from '@/rowing/wording';
import { space } from '@/theme';
import { PieceRow } from './PieceRow';

type Item = Week | Piece;

function itemsOf(pieces: Log): Item[] {
  const items: Item[] = [];
  for (const week of weeksOf(pieces)) {
    items.push(week);
    for (const piece of week.pieces) items.push(piece);
  }
  return items;
}

function WeekHeading({ monday, meters }: Pick<Week, 'monday' | 'meters'>) {
  return (
    <Line spread style={styles.week} testID="log-week-heading">
      <Eyebrow heading={2} style={styles.weekName}>
        {weekLabel(monday, useToday())}
      </Eyebrow>
      <Caption>{formatMeters(meters)}</Caption>
    </Line>
  );
}

interface Props {
  pieces: Log;
  header: ReactElement;
  empty: ReactElement;
}

export function LogList({ pieces, header, empty }: Props) {
  const list = useRef<FlashListRef<Item>>(null);
  const padding = useContentPadding();
  useScrollToTop(list);
  const items = itemsOf(pieces);

  return (
    <FlashList
      // A new top piece starts the list afresh, so it is in view and first in reading order.
      key={pieces[0]?.id}
      ref={list}
      data={items}
      keyExtractor={(item) => (item.kind === 'week' ? item.monday : item.id)}
      getItemType={(item) => item.kind}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      testID="log-list"
      renderItem={({ item, index }) =>
        item.kind === 'week' ? (
          <WeekHeading monday={item.monday} meters={item.meters} />
        ) : (
          <CardSlice
            first={items[index - 1]?.kind !== 'piece'}
            last={items[index + 1]?.kind !== 'piece'}
          >
            <PieceRow piece={item} />
          </CardSlice>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  week: { paddingTop: space.gutter, paddingBottom: space.sm },
  weekName: { flexShrink: 1 },
});
