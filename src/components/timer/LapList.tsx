import { ScrollView, StyleSheet } from 'react-native';
import { RowCard } from '@/components/ui/Card';
import { Line } from '@/components/ui/Line';
import { Caption, Text } from '@/components/ui/Text';
import type { Lap } from '@/rowing/laps';
import { growth, space, type Tone } from '@/theme';

function toneOf(ahead: boolean | undefined): Tone {
  if (ahead === undefined) return 'muted';
  return ahead ? 'pr' : 'amber';
}

/** Newest first, because nobody scrolls mid-stroke. */
export function LapList({ laps }: { laps: Lap[] }) {
  return (
    <ScrollView tabIndex={laps.length > 0 ? 0 : -1} style={styles.laps}>
      {laps.length > 0 && (
        <RowCard>
          {[...laps].reverse().map(({ name, time, against, ahead }) => (
            <Line key={name} accessible style={styles.lap} testID="timer-lap-row">
              <Caption style={styles.name}>{name}</Caption>
              <Text
                face={ahead === undefined ? 'small' : 'heading'}
                tone={toneOf(ahead)}
                maxFontSizeMultiplier={growth.tight}
              >
                {against}
              </Text>
              <Text face="large" maxFontSizeMultiplier={growth.tight}>
                {time}
              </Text>
            </Line>
          ))}
        </RowCard>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  laps: { flex: 1 },
  lap: { paddingHorizontal: space.md, paddingVertical: space.sm },
  name: { flexGrow: 1 },
});
