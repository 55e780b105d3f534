import { BenchmarkGoalCard, WeeklyGoalCard } from '@/components/goals/GoalCards';
import { ProScreen } from '@/components/pro/ProGate';
import { ScreenScroll } from '@/components/ui/Screen';
import { Eyebrow } from '@/components/ui/Text';

export default function GoalsRoute() {
  return (
    <ProScreen title="Goals">
      <ScreenScroll>
        <Eyebrow heading={2}>Weekly meters</Eyebrow>
        <WeeklyGoalCard />
        <Eyebrow heading={2}>Benchmark target</Eyebrow>
        <BenchmarkGoalCard />
      </ScreenScroll>
    </ProScreen>
  );
}
