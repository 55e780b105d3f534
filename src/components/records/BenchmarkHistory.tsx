import { router } from 'expo-router';
import { PR_BADGE, type BadgeProps } from '@/components/ui/Badge';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { usePieces } from '@/hooks/useLogbook';
import type { Benchmark } from '@/rowing/benchmarks';
import type { Piece } from '@/rowing/piece';
import { boardOf, prsOfTheirDay, qualifying } from '@/rowing/prs';
import { formatResultGap, formatStretch } from '@/rowing/stretch';
import { AttemptList } from './AttemptList';
import { ResultCard } from './ResultCard';

export function BenchmarkHistory({ benchmark }: { benchmark: Benchmark }) {
  const { id, kind } = benchmark;
  const log = usePieces();
  const pieces = qualifying(log, id);
  const best = boardOf(log)[id];
  const formerPrs = prsOfTheirDay(pieces);

  function badgeOf(piece: Piece): BadgeProps | undefined {
    if (piece === best) return PR_BADGE;
    return formerPrs.has(piece) ? { label: 'Was PR', tone: 'muted' } : undefined;
  }

  return (
    <AttemptList
      attempts={pieces}
      kind={kind}
      badgeOf={badgeOf}
      gapOf={(piece) => (best && piece !== best ? formatResultGap(piece, best, kind) : undefined)}
    >
      {best ? (
        <ResultCard label="Best" figures={best} kind={kind} />
      ) : (
        <Blank
          icon="trophy"
          title="Not rowed yet"
          detail={`Any steady or test piece of exactly ${formatStretch(benchmark)} counts.`}
        />
      )}
      <Button
        look="accent"
        icon="stopwatch-outline"
        label="Start test"
        onPress={() => router.navigate({ pathname: '/timer', params: { benchmark: id } })}
        testID="history-start"
      />
    </AttemptList>
  );
}
