import { Button } from '@/components/ui/Button';
import { goBack, Title } from '@/components/ui/Headings';
import { bestAttempt, gapLine } from '@/rowing/history';
import type { Log } from '@/rowing/piece';
import type { Plan } from '@/rowing/plan';
import { plural } from '@/rowing/wording';
import { planLabel } from '@/rowing/workoutName';
import { AttemptList } from './AttemptList';

function measureOf(plan: Plan) {
  if (plan.shape === 'single') return plan.stretch.kind;
  return plan.shape === 'set' && plan.steps.every(({ kind }) => kind === 'distance')
    ? 'distance'
    : 'time';
}

export function WorkoutHistory({
  plan,
  attempts,
  fromEditor,
}: {
  plan: Plan;
  attempts: Log;
  fromEditor: boolean;
}) {
  const best = bestAttempt(attempts);
  return (
    <AttemptList
      attempts={attempts}
      kind={measureOf(plan)}
      badgeOf={(piece) => (piece === best ? { label: 'Best', tone: 'pr' } : undefined)}
      gapOf={(piece) => (best && piece !== best ? gapLine(piece, best) : undefined)}
      readOnly={fromEditor}
    >
      <Title eyebrow={plural(attempts.length, 'attempt')} title={planLabel(plan)} />
      {fromEditor && <Button label="Back to your piece" onPress={goBack} />}
    </AttemptList>
  );
}
