import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardSlice } from '@/components/ui/Card';
import { Line } from '@/components/ui/Line';
import { LongList } from '@/components/ui/LongList';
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
  query: string | null;
  children: ReactNode;
}

export function LogList({ pieces, query, children }: Props) {
  const items = itemsOf(pieces);
  return (
    <LongList
      items={items}
      keyOf={(item) => (item.kind === 'week' ? item.monday : item.id)}
      kindOf={(item) => item.kind}
      topMark={`${query} ${pieces[0]?.id}`}
      testID="log-list"
      render={(item, index) =>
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
    >
      {children}
    </LongList>
  );
}

const styles = StyleSheet.create({
  week: { paddingTop: space.gutter, paddingBottom: space.sm },
  weekName: { flexShrink: 1 },
});
