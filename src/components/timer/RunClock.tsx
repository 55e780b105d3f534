import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Text } from '@/components/ui/Text';
import { useLogbook, useLogState } from '@/hooks/useLogbook';
import { useScreenFit } from '@/hooks/useScreenFit';
import { BENCHMARK } from '@/rowing/benchmarks';
import { formatTime, MS_PER_TENTH, SECOND } from '@/rowing/clock';
import { advance, elapsedAt, endsByHand, type Run } from '@/rowing/timer';
import { stepRun } from '@/state/timer';
import { growth, space } from '@/theme';

/** How much of the type size one character takes up, and the fewest that the size is set for. */
const CHARACTER_WIDTH = 0.58;
const FEWEST_CHARACTERS = 5;

function readingOf(run: Run, now: number) {
  const elapsed = elapsedAt(run, now);
  if (elapsed < 0) return { label: 'Get ready', text: `${Math.ceil(-elapsed / SECOND)}` };
  if (endsByHand(run)) return { label: 'Elapsed', text: formatTime(elapsed) };
  return {
    label: 'Remaining',
    text: formatTime(Math.max(BENCHMARK[run.benchmarkId].value - elapsed, 0)),
  };
}

/** The only part of the timer that redraws on a tick. It is as wide as the screen allows. */
export function RunClock() {
  const book = useLogbook();
  const run = useLogState((state) => state.run);
  const { width } = useScreenFit();
  const [now, setNow] = useState(book.services.now);

  useEffect(() => {
    let last: { run: Run; reading: number } | undefined;
    function tick(stored: Run, reading: number) {
      setNow(reading);
      last = {
        run: advance(stored, reading, last?.run === stored ? last.reading : undefined),
        reading,
      };
      return last.run;
    }
    const ticker = setInterval(() => stepRun(book, tick), MS_PER_TENTH);
    return () => clearInterval(ticker);
  }, [book]);

  if (!run) return null;
  const { label, text } = readingOf(run, now);
  const fontSize = Math.floor(
    (width - 2 * space.gutter) / (Math.max(text.length, FEWEST_CHARACTERS) * CHARACTER_WIDTH),
  );
  return (
    <View accessible role="timer" style={styles.clock}>
      <Eyebrow>{label}</Eyebrow>
      <Text
        face="hero"
        maxFontSizeMultiplier={growth.none}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
        testID="timer-clock"
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center' },
});
