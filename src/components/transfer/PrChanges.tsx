import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { usePieces } from '@/hooks/useLogbook';
import type { Piece } from '@/rowing/piece';
import { boardOf, newPrs } from '@/rowing/prs';
import { formatResult } from '@/rowing/stretch';

export function PrChanges({ pieces }: { pieces: Piece[] }) {
  const prs = newPrs(boardOf(usePieces()), boardOf(pieces));
  if (prs.length === 0) return null;
  return (
    <RowCard title="PRs that would change" testID="import-prs">
      {prs.map(({ benchmark: { id, label, kind }, piece, previous }) => (
        <ListRow
          key={id}
          title={label}
          value={formatResult(piece, kind)}
          valueTone="pr"
          valueDetail={previous && `was ${formatResult(previous, kind)}`}
        />
      ))}
    </RowCard>
  );
}
