import { StyleSheet, View } from 'react-native';
import { color, corner, size, space } from '@/theme';

/** The picture of a switch. The row around it is the control. */
export function Knob({ on }: { on: boolean }) {
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.knob} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: size.control,
    padding: 2,
    borderRadius: corner.pill,
    backgroundColor: color.fieldBorder,
  },
  on: { alignItems: 'flex-end', backgroundColor: color.accent },
  knob: {
    width: space.xl,
    height: space.xl,
    borderRadius: corner.pill,
    backgroundColor: color.text,
  },
});
