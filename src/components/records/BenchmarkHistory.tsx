import { openPiece } from '@/components/piece/links';
import { PR_BADGE } from '@/components/ui/Badge';
import { Blank } from '@/components/ui/Blank';
import { CardList } from '@/components/ui/CardList';
import { ListRow } from '@/components/ui/ListRow';
import { usePieces, useToday } from '@/hooks/useLogbook';
import type { Benchmark } from '@/rowing/benchmarks';
import { dayLabel } from '@/rowing/dateLabels';
import { boardOf, qualifying } from '@/rowing/prs';
import { formatResult, formatStretch } from '@/rowing/stretch';
import { formatSplit } from '@/rowing/wording';

export function BenchmarkHistory({ benchmark }: { benchmark: Benchmark }) {
  const today = useToday();
  const log = usePieces();
  const pieces = qualifying(log, benchmark.id);
  const best = boardOf(log)[benchmark.id];
  return (
    <CardList
      items={pieces}
      keyOf={(piece) => piece.id}
      renderRow={(piece) => (
        <ListRow
          title={dayLabel(piece.startedAt, today)}
          badge={piece === best ? PR_BADGE : undefined}
          value={formatResult(piece, benchmark.kind)}
          valueDetail={formatSplit(piece.splitTenths)}
          onPress={() => openPiece(piece)}
          testID="history-row"
        />
      )}
    >
      {!best && (
        <Blank
          icon="trophy"
          title="Not rowed yet"
          detail={`Any steady or test piece of exactly ${formatStretch(benchmark)} counts.`}
        />
      )}
    </CardList>
  );
}
