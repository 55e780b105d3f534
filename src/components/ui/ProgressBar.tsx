import { StyleSheet, View } from 'react-native';
import { color, corner, space } from '@/theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: corner.pill, backgroundColor: color.border, overflow: 'hidden' },
  bar: { height: space.sm, borderRadius: corner.pill, backgroundColor: color.accent },
});
