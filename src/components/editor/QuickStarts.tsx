import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { repeat } from '@/draft/fromPiece';
import { needsValue } from '@/draft/row';
import { usePieces } from '@/hooks/useLogbook';
import { BENCHMARK } from '@/rowing/benchmarks';
import { usualWorkouts } from '@/rowing/history';
import { spoken } from '@/rowing/wording';
import { workoutName } from '@/rowing/workoutName';
import { space } from '@/theme';
import { usePickBenchmark } from './BenchmarkPick';
import { useEditing, useEditorActions } from './editorStore';

const COMMON_TESTS = [BENCHMARK['2000m'], BENCHMARK['5000m'], BENCHMARK['30min']];

/** One tap to the rower's usual workouts, then to the tests that everybody rows. */
export function QuickStarts() {
  const usual = usualWorkouts(usePieces());
  const { reshape } = useEditorActions();
  const pick = usePickBenchmark();
  // A chip replaces the reps, so the chips go once one has a result, and make room for a set.
  const offered = useEditing(({ draft: { type, reps } }) =>
    type === 'steady' ? reps.every(needsValue) : type === 'intervals' && reps.length === 0,
  );
  if (!offered) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {usual.map((piece) => (
        <Chip
          key={piece.id}
          icon="refresh"
          label={workoutName(piece)}
          spokenLabel={`Row ${spoken(workoutName(piece))} again`}
          onPress={() => reshape((draft) => repeat(draft, piece))}
          testID="editor-recent"
        />
      ))}
      {COMMON_TESTS.filter(({ id }) => !usual.some((piece) => piece.benchmarkId === id)).map(
        ({ id, nickname }) => (
          <Chip
            key={id}
            icon="stopwatch-outline"
            label={`${nickname} test`}
            onPress={() => pick(id)}
            testID={`editor-benchmark-${id}`}
          />
        ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
