import { router } from 'expo-router';
import { ResultCard } from '@/components/records/ResultCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Line } from '@/components/ui/Line';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Readout, Readouts } from '@/components/ui/Readout';
import { Text } from '@/components/ui/Text';
import { useLogbook, useLogState, usePieces, useToday } from '@/hooks/useLogbook';
import { BENCHMARK } from '@/rowing/benchmarks';
import {
  goalFigures,
  goalGap,
  weekProgress,
  type BenchmarkGoal,
  type WeeklyGoal,
} from '@/rowing/goals';
import { boardOf } from '@/rowing/prs';
import { metersInWeek } from '@/rowing/weeks';
import { formatMeters } from '@/rowing/wording';
import { benchmarkGoalIn, clearRecord, weeklyGoalIn } from '@/state/athlete';

type Which = 'weekly' | 'benchmark';

const edit = (which: Which) => router.navigate(`/goals/${which}`);

function NoGoal({ which, pitch }: { which: Which; pitch: string }) {
  return (
    <Card>
      <Text tone="muted">{pitch}</Text>
      <Button
        look="accent"
        label={`Set a ${which} target`}
        onPress={() => edit(which)}
        testID={`goals-${which}-set`}
      />
    </Card>
  );
}

function Actions({ which, goal }: { which: Which; goal: WeeklyGoal | BenchmarkGoal }) {
  const book = useLogbook();
  return (
    <Line>
      <Button grow label="Change" onPress={() => edit(which)} testID={`goals-${which}-change`} />
      <Button
        grow
        look="destructive"
        label="Clear"
        onPress={() => clearRecord(book, goal)}
        testID={`goals-${which}-clear`}
      />
    </Line>
  );
}

export function WeeklyGoalCard() {
  const goal = useLogState(weeklyGoalIn);
  const meters = metersInWeek(usePieces(), useToday());
  if (!goal)
    return (
      <NoGoal
        which="weekly"
        pitch="Meters to row from Monday to Sunday. The Log shows how far you are."
      />
    );

  const { percent, filled, line } = weekProgress(meters, goal.target);
  return (
    <Card testID="goals-weekly">
      <Readouts>
        <Readout label="Target" value={formatMeters(goal.target)} />
        <Readout label="Rowed" value={formatMeters(meters)} aside={`${percent}%`} />
      </Readouts>
      <ProgressBar label="This week's progress" percent={filled} />
      <Text tone="muted">{line}</Text>
      <Actions which="weekly" goal={goal} />
    </Card>
  );
}

export function BenchmarkGoalCard() {
  const goal = useLogState(benchmarkGoalIn);
  const board = boardOf(usePieces());
  if (!goal)
    return (
      <NoGoal
        which="benchmark"
        pitch="One result to chase. The timer paces your laps against it."
      />
    );

  const { id, kind, nickname } = BENCHMARK[goal.benchmarkId];
  return (
    <ResultCard label={nickname} figures={goalFigures(goal)} kind={kind} testID="goals-benchmark">
      <Text tone="muted">{goalGap(goal, board[id])}</Text>
      <Actions which="benchmark" goal={goal} />
    </ResultCard>
  );
}
