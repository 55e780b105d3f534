import type { ReactNode } from 'react';
import { openPiece } from '@/components/piece/links';
import type { BadgeProps } from '@/components/ui/Badge';
import { CardList } from '@/components/ui/CardList';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/useLogbook';
import { dayLabel } from '@/rowing/dateLabels';
import type { Log, Piece } from '@/rowing/piece';
import { formatResult, type Measure } from '@/rowing/stretch';
import { dotted, formatSplit, formatWatts } from '@/rowing/wording';

interface Props {
  attempts: Log;
  /** What was set on the monitor; the other measure is each row's result. */
  kind: Measure;
  badgeOf(piece: Piece): BadgeProps | undefined;
  gapOf(piece: Piece): string | undefined;
  readOnly?: boolean;
  children: ReactNode;
}

export function AttemptList({ attempts, kind, badgeOf, gapOf, readOnly, children }: Props) {
  const today = useToday();
  return (
    <CardList
      items={attempts}
      keyOf={(piece) => piece.id}
      renderRow={(piece) => (
        <ListRow
          title={dayLabel(piece.startedAt, today)}
          detail={dotted(gapOf(piece), formatWatts(piece.watts))}
          badge={badgeOf(piece)}
          value={formatResult(piece, kind)}
          valueDetail={formatSplit(piece.splitTenths)}
          onPress={readOnly ? undefined : () => openPiece(piece)}
          testID="history-row"
        />
      )}
    >
      {children}
    </CardList>
  );
}
