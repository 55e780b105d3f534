import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useContentPadding } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLogbook, useLogState } from '@/hooks/useLogbook';
import { useScreenFit } from '@/hooks/useScreenFit';
import type { BenchmarkId } from '@/rowing/benchmarks';
import { lapsOf } from '@/rowing/laps';
import { endsByHand, finish, markLap, mostLaps } from '@/rowing/timer';
import { formatSplit } from '@/rowing/wording';
import { stepRun } from '@/state/timer';
import { growth, size, space } from '@/theme';
import { LapList } from './LapList';
import { RunClock } from './RunClock';
import { useRunCues } from './useRunCues';
import { useTargetPace } from './useTargetPace';

export function RunView({ benchmarkId }: { benchmarkId: BenchmarkId }) {
  const book = useLogbook();
  const rowing = useLogState(({ run }) => run?.phase === 'rowing');
  const laps = useLogState(({ run }) => run?.laps) ?? [];
  const target = useTargetPace(benchmarkId);
  const padding = useContentPadding();
  const height = size.control * (useScreenFit().short ? 1.4 : 2);
  useRunCues();

  return (
    <View style={[styles.run, padding]}>
      <View>
        <RunClock />
        {target && (
          <Text
            face="heading"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={growth.tight}
            testID="timer-target"
          >
            {target.name} pace {formatSplit(target.figures.splitTenths)}
          </Text>
        )}
      </View>
      <LapList laps={lapsOf({ benchmarkId, laps }, target?.figures)} />
      {mostLaps(benchmarkId) > 0 && (
        <Button
          label="Lap"
          face="title"
          disabled={!rowing || laps.length >= mostLaps(benchmarkId)}
          onPress={() => stepRun(book, markLap)}
          style={{ minHeight: height * 1.4 }}
          testID="timer-lap"
        />
      )}
      {endsByHand({ benchmarkId }) && (
        <Button
          look="accent"
          label="Finish"
          face="title"
          disabled={!rowing}
          onPress={() => stepRun(book, finish)}
          style={{ minHeight: height }}
          testID="timer-finish"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  run: { flex: 1, gap: space.md },
});
