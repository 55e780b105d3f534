import { Pressable, StyleSheet } from 'react-native';
import { color, size, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  onPress(): void;
  /** What a screen reader says, when that is not the label. */
  spokenLabel?: string;
  icon?: IconName;
  /** Given for a chip that is one of several choices. */
  chosen?: boolean;
  /** Four such chips share a line evenly. */
  quarter?: boolean;
  testID?: string;
}

export function Chip({
  label,
  spokenLabel = label,
  icon,
  chosen,
  quarter,
  onPress,
  testID,
}: Props) {
  const tone = chosen ? 'onAccent' : 'text';
  return (
    <Pressable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      aria-label={spokenLabel}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.chip,
        quarter && styles.quarter,
        pressed && styles.pressed,
        chosen && styles.chosen,
      ]}
    >
      {icon && <Icon name={icon} tone={tone} size={size.iconSmall} />}
      <Text face="smallStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.touch,
    minWidth: size.touch + space.lg,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: size.touch / 2,
    borderWidth: 1,
    borderColor: color.border,
  },
  quarter: { minWidth: '22%', flexGrow: 1, paddingHorizontal: space.sm },
  pressed: { backgroundColor: color.fill },
  chosen: { backgroundColor: color.text, borderColor: color.text },
  label: { flexShrink: 1 },
});
