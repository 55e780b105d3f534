import { StyleSheet, View } from 'react-native';
import { RowCard } from '@/components/ui/Card';
import { Line } from '@/components/ui/Line';
import { Caption, Text } from '@/components/ui/Text';
import { formatTime, SECOND } from '@/rowing/clock';
import type { Piece, Rep } from '@/rowing/piece';
import { rateAndRest } from '@/rowing/shareText';
import { dotted, formatEffort, formatWatts, spoken } from '@/rowing/wording';
import { color, corner, space } from '@/theme';

/** Reps that differ by less than this look alike, as they should. */
const LEAST_SPREAD = 4 * SECOND;
const SLOWEST_BAR = 0.45;

function RepBar({ rep, number, length }: { rep: Rep; number: number; length: number }) {
  const work = formatEffort(rep);
  const split = formatTime(rep.splitTenths);
  const watts = formatWatts(rep.watts);
  const fastest = length === 1;
  const label = dotted(
    `Rep ${number}`,
    work,
    `split ${split}`,
    watts,
    rateAndRest(rep),
    fastest && 'fastest',
  );
  return (
    <View accessible role="group" aria-label={spoken(label)} style={styles.rep} testID="detail-rep">
      <Line>
        <Text face="smallStrong" style={styles.number}>
          {number}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, fastest && styles.fastest, { width: `${length * 100}%` }]} />
        </View>
        <Text face="strong">{split}</Text>
        <Caption>{watts}</Caption>
      </Line>
      <Caption>{dotted(work, rateAndRest(rep))}</Caption>
    </View>
  );
}

/** A bar for each rep: the faster, the longer. */
export function RepBars({ piece: { reps } }: { piece: Piece }) {
  if (reps.length === 0) {
    return <Caption>The logbook kept only this workout's totals. Edit it to add the reps.</Caption>;
  }
  const splits = reps.map(({ splitTenths }) => splitTenths);
  const fastest = Math.min(...splits);
  const slowest = Math.max(...splits);
  const spread = Math.max(slowest - fastest, LEAST_SPREAD);
  return (
    <RowCard>
      {reps.map((rep, index) => (
        <RepBar
          key={index}
          rep={rep}
          number={index + 1}
          length={1 - ((rep.splitTenths - fastest) / spread) * (1 - SLOWEST_BAR)}
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  rep: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  number: { minWidth: space.lg },
  track: { flex: 1, minWidth: space.xl },
  bar: { height: space.sm, borderRadius: corner.pill, backgroundColor: color.bar },
  fastest: { backgroundColor: color.accent },
});
