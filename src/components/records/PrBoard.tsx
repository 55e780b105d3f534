import { openBenchmark } from '@/components/piece/links';
import { RowCard } from '@/components/ui/Card';
import { CHEVRON, ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/useLogbook';
import { BENCHMARKS, type Benchmark } from '@/rowing/benchmarks';
import { dayOf, shiftDay } from '@/rowing/calendar';
import { shortDate } from '@/rowing/dateLabels';
import type { Piece } from '@/rowing/piece';
import type { Board } from '@/rowing/prs';
import { formatResult } from '@/rowing/stretch';
import { formatSplit, NO_VALUE } from '@/rowing/wording';

const NEW_FOR_DAYS = 7;

function BoardRow({ benchmark, best }: { benchmark: Benchmark; best: Piece | undefined }) {
  const today = useToday();
  const isNew = best && dayOf(best.startedAt) > shiftDay(today, -NEW_FOR_DAYS);
  return (
    <ListRow
      title={benchmark.label}
      detail={best ? shortDate(dayOf(best.startedAt), today) : 'Not rowed yet'}
      badge={isNew ? { label: 'New', tone: 'pr' } : undefined}
      value={best ? formatResult(best, benchmark.kind) : NO_VALUE}
      valueDetail={best && formatSplit(best.splitTenths)}
      trailing={CHEVRON}
      onPress={() => openBenchmark(benchmark.id)}
      testID={`pr-${benchmark.id}`}
    />
  );
}

export function PrBoard({ board }: { board: Board }) {
  return (
    <RowCard>
      {BENCHMARKS.map((benchmark) => (
        <BoardRow key={benchmark.id} benchmark={benchmark} best={board[benchmark.id]} />
      ))}
    </RowCard>
  );
}
