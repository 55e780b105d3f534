import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { CHEVRON, ListRow } from '@/components/ui/ListRow';
import { usePro } from '@/hooks/useLogbook';
import { color, corner, size, space } from '@/theme';

interface Props extends ComponentProps<typeof ListRow> {
  icon: IconName;
  /** Marks the row while Pro is locked. */
  pro?: boolean;
}

function Knob({ on }: { on: boolean }) {
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.knob} />
    </View>
  );
}

export function SettingRow({ icon, pro, ...row }: Props) {
  const unlocked = usePro();
  return (
    <ListRow
      leading={<Icon name={icon} tone="muted" />}
      badge={pro && !unlocked ? { label: 'Pro', tone: 'activeTab' } : undefined}
      valueFace="small"
      valueTone="muted"
      trailing={row.checked === undefined ? row.onPress && CHEVRON : <Knob on={row.checked} />}
      {...row}
    />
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
