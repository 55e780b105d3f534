import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { color, corner, size, space, type Tone, type Typeface } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LOOKS = {
  accent: { rest: color.accent, pressed: color.accentPressed, tone: 'onAccent' },
  filled: { rest: color.fill, pressed: color.border, tone: 'text' },
  bare: { rest: 'transparent', pressed: color.fill, tone: 'text' },
  destructive: { rest: color.fill, pressed: color.border, tone: 'error' },
  bareDestructive: { rest: 'transparent', pressed: color.fill, tone: 'error' },
} satisfies Record<string, { rest: string; pressed: string; tone: Tone }>;

interface Props {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  face?: Typeface;
  icon?: IconName;
  /** Shows the icon alone; the label is still read out. */
  iconOnly?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row with other buttons. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  look = 'filled',
  face = 'strong',
  icon,
  iconOnly,
  disabled,
  busy,
  grow,
  style,
  onPress,
  testID,
}: Props) {
  const { rest, pressed: down, tone } = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        iconOnly ? styles.square : styles.labelled,
        grow && styles.grow,
        disabled && styles.disabled,
        { backgroundColor: pressed ? down : rest },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={color[tone]} />}
      {icon && !busy && (
        <Icon name={icon} tone={tone} size={iconOnly ? size.iconLarge : size.icon} />
      )}
      {!iconOnly && (
        <Text face={face} tone={tone} align="center" style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    borderRadius: corner.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  square: { width: size.control },
  labelled: { maxWidth: '100%', paddingHorizontal: space.lg, paddingVertical: space.xs },
  grow: { flexGrow: 1, minWidth: '40%' },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
