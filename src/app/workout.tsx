import { useLocalSearchParams } from 'expo-router';
import { WorkoutHistory } from '@/components/records/WorkoutHistory';
import { Gone } from '@/components/shell/Gone';
import { NavBar } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { usePieces } from '@/hooks/useLogbook';
import { attemptsAt } from '@/rowing/history';
import { planOf } from '@/rowing/plan';

export default function WorkoutRoute() {
  const { plan = '', from } = useLocalSearchParams<{ plan?: string; from?: string }>();
  const attempts = attemptsAt(usePieces(), plan);
  if (!attempts[0]) return <Gone what="page" />;
  return (
    <Screen>
      <NavBar title="Workout history" />
      <WorkoutHistory
        plan={planOf(attempts[0])}
        attempts={attempts}
        fromEditor={from === 'editor'}
      />
    </Screen>
  );
}
