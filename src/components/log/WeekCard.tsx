import { StyleSheet, View } from 'react-native';
import { GoalRing } from '@/components/goals/GoalRing';
import { Card } from '@/components/ui/Card';
import { Line } from '@/components/ui/Line';
import { Caption, Eyebrow, Text } from '@/components/ui/Text';
import { useLogState, usePieces, useToday } from '@/hooks/useLogbook';
import { totalMeters } from '@/rowing/figures';
import { weekProgress } from '@/rowing/goals';
import { metersInWeek } from '@/rowing/weeks';
import { formatCount, formatMeters } from '@/rowing/wording';
import { weeklyGoalIn } from '@/state/athlete';
import { color, growth, space } from '@/theme';

/** This week's meters over the lifetime odometer. */
export function WeekCard() {
  const pieces = usePieces();
  const meters = metersInWeek(pieces, useToday());
  const goal = useLogState(weeklyGoalIn);
  const progress = goal && weekProgress(meters, goal.target);
  return (
    <Card>
      <Line spread>
        <View style={styles.week}>
          <Eyebrow>This week</Eyebrow>
          <Text face="hero" maxFontSizeMultiplier={growth.tight} testID="log-week">
            {formatCount(meters)}
            <Caption> m</Caption>
          </Text>
          {progress && <Caption>{progress.line}</Caption>}
        </View>
        {progress && <GoalRing percent={progress.percent} />}
      </Line>
      <Line spread style={styles.lifetime}>
        <Eyebrow>Lifetime</Eyebrow>
        <Text face="heading" testID="log-odometer">
          {formatMeters(totalMeters(pieces))}
        </Text>
      </Line>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { flexShrink: 1 },
  lifetime: { borderTopWidth: 1, borderTopColor: color.fill, paddingTop: space.md },
});
