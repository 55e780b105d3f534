import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BenchmarkChips } from '@/components/records/BenchmarkChips';
import { ResultCard } from '@/components/records/ResultCard';
import { Button } from '@/components/ui/Button';
import { Title } from '@/components/ui/Headings';
import { ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLogbook } from '@/hooks/useLogbook';
import { BENCHMARK, type BenchmarkId } from '@/rowing/benchmarks';
import { beginRun } from '@/state/timer';
import { size } from '@/theme';
import { useTargetPace } from './useTargetPace';

const HOW = {
  distance: 'Tap Lap at each 500 m, and Finish when the monitor reaches zero.',
  time: 'Tap Lap every five minutes. The clock stops by itself.',
};

export function RunSetup({ preset }: { preset: BenchmarkId }) {
  const book = useLogbook();
  const [id, setId] = useState(preset);
  const { kind, label } = BENCHMARK[id];
  const target = useTargetPace(id);
  return (
    <ScreenScroll contentContainerStyle={styles.setup}>
      <Title eyebrow="Test" title={label} />
      <BenchmarkChips value={id} onPick={setId} testID="timer-benchmark" />
      {target && <ResultCard label={target.name} figures={target.figures} kind={kind} />}
      <Text tone="muted">You get ten seconds to pick up the handle. {HOW[kind]}</Text>
      <Button
        look="accent"
        label="Start"
        face="title"
        onPress={() => beginRun(book, id)}
        style={styles.start}
        testID="timer-start"
      />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  setup: { flexGrow: 1 },
  start: { marginTop: 'auto', minHeight: 2 * size.control },
});
