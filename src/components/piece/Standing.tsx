import { RowCard } from '@/components/ui/Card';
import { CHEVRON, ListRow } from '@/components/ui/ListRow';
import { usePieces, useToday } from '@/hooks/useLogbook';
import { dayOf } from '@/rowing/calendar';
import { shortDate } from '@/rowing/dateLabels';
import { bestAttempt, gapBetween, gapLine, rivalsOf } from '@/rowing/history';
import type { Piece } from '@/rowing/piece';
import { formatCount } from '@/rowing/wording';
import { openWorkout } from './links';

/** Where a piece stands among the attempts at its workout. */
export function Standing({ piece }: { piece: Piece }) {
  const today = useToday();
  const { others, last } = rivalsOf(piece, usePieces());
  const best = bestAttempt([piece, ...others]);
  if (!best || others.length === 0) return null;

  const count = formatCount(others.length + 1);
  return (
    <RowCard>
      <ListRow
        title={
          best === piece
            ? `Best of ${count} attempts`
            : `${gapLine(piece, best)} on the best of ${count} attempts`
        }
        detail={
          last
            ? `${gapLine(piece, last)} on last time, ${shortDate(dayOf(last.startedAt), today)}`
            : 'Your first attempt'
        }
        detailTone={last && gapBetween(piece, last).faster ? 'pr' : 'muted'}
        trailing={CHEVRON}
        onPress={() => openWorkout(piece)}
        testID="detail-history"
      />
    </RowCard>
  );
}
