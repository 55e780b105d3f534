import { Pressable, StyleSheet, View } from 'react-native';
import { useScreenFit } from '@/hooks/useScreenFit';
import { color, corner, size, space } from '@/theme';
import { Text } from './Text';

interface Props<Value extends string> {
  label: string;
  /** Each choice and what it is called. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Each choice gets this and its value as its test id. */
  testID: string;
}

export function Switcher<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: Props<Value>) {
  const { largeText } = useScreenFit();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => option !== value && onChange(option)}
          testID={`${testID}-${option}`}
          style={({ pressed }) => [
            styles.option,
            !largeText && styles.even,
            pressed && styles.pressed,
            option === value && styles.chosen,
          ]}
        >
          <Text face="smallStrong" tone={option === value ? 'onAccent' : 'muted'} align="center">
            {options[option]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: color.fill,
    backgroundColor: color.card,
  },
  option: {
    flexGrow: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corner.md - 2,
  },
  even: { flexBasis: 0 },
  pressed: { backgroundColor: color.fill },
  chosen: { backgroundColor: color.text },
});
