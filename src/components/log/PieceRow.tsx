import { openPiece } from '@/components/piece/links';
import { PR_BADGE } from '@/components/ui/Badge';
import { IconPlate, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useLogState, useToday } from '@/hooks/useLogbook';
import { formatTime } from '@/rowing/clock';
import { dayLabel } from '@/rowing/dateLabels';
import { TYPE_LABEL, type Piece, type PieceType } from '@/rowing/piece';
import { boardOf, prsHeldBy } from '@/rowing/prs';
import { dotted, formatEffort, formatWatts, spoken } from '@/rowing/wording';
import { workoutName } from '@/rowing/workoutName';
import type { Tone } from '@/theme';

const TYPE_ICON: Record<PieceType, { name: IconName; tone: Tone }> = {
  steady: { name: 'water', tone: 'calculated' },
  intervals: { name: 'repeat', tone: 'amber' },
  test: { name: 'stopwatch', tone: 'accent' },
};

export function PieceRow({ piece }: { piece: Piece }) {
  const today = useToday();
  const isPr = useLogState(({ pieces }) => prsHeldBy(piece, boardOf(pieces)).length > 0);
  const title = formatEffort(piece);
  const detail = dotted(
    dayLabel(piece.startedAt, today, { year: false }),
    piece.type !== 'steady' && workoutName(piece),
  );
  const split = formatTime(piece.splitTenths);
  const watts = formatWatts(piece.watts);
  return (
    <ListRow
      leading={<IconPlate {...TYPE_ICON[piece.type]} />}
      title={title}
      detail={detail}
      badge={isPr ? PR_BADGE : undefined}
      value={split}
      valueFace="strong"
      valueDetail={watts}
      spokenLabel={spoken(
        dotted(TYPE_LABEL[piece.type], detail, title, `split ${split}`, watts, isPr && 'PR'),
      )}
      onPress={() => openPiece(piece)}
      testID="log-row"
    />
  );
}
