import { TargetForm } from '@/components/goals/TargetForm';
import { Caption } from '@/components/ui/Text';
import { FIELDS } from '@/draft/fields';
import { useLogState, usePieces, useToday } from '@/hooks/useLogbook';
import { shiftDay } from '@/rowing/calendar';
import { weeklyGoal } from '@/rowing/goals';
import { ATHLETE_LIMITS } from '@/rowing/limits';
import { metersInWeek } from '@/rowing/weeks';
import { formatMeters } from '@/rowing/wording';
import { weeklyGoalIn } from '@/state/athlete';

export default function WeeklyGoalRoute() {
  const lastWeek = metersInWeek(usePieces(), shiftDay(useToday(), -7));
  return (
    <TargetForm
      title="Weekly meters"
      spec={{ ...FIELDS.distance, label: 'Target', limit: ATHLETE_LIMITS.weeklyMeters }}
      current={useLogState(weeklyGoalIn)?.target}
      goalOf={weeklyGoal}
      below={() => <Caption>Last week you rowed {formatMeters(lastWeek)}.</Caption>}
    />
  );
}
