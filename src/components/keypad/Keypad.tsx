import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Notation } from '@/draft/notation';
import { BACKSPACE } from '@/draft/typing';
import { useScreenFit } from '@/hooks/useScreenFit';
import { color, corner, growth, size, space } from '@/theme';

const KEY_NAMES: Record<string, string> = {
  ':': 'colon',
  '.': 'point',
  '00': 'hundred',
  '000': 'thousand',
};

interface KeyProps {
  name: string;
  testID: string;
  onPress(): void;
  light?: boolean;
  children: ReactNode;
}

function Key({ name, light, ...props }: KeyProps) {
  return (
    <Pressable
      {...props}
      role="button"
      aria-label={name}
      style={({ pressed }) => [styles.key, light && styles.light, pressed && styles.pressed]}
    />
  );
}

function CharacterKey({ text, onKey }: { text: string; onKey(key: string): void }) {
  if (text === '') return <View style={styles.share} />;
  const name = KEY_NAMES[text] ?? text;
  return (
    <Key name={name} testID={`keypad-${name}`} onPress={() => onKey(text)}>
      <Text face="large" maxFontSizeMultiplier={growth.tight}>
        {text}
      </Text>
    </Key>
  );
}

interface Props {
  notation: Notation;
  onKey(key: string): void;
  onNext(): void;
  /** No field needs a value any more, so the key puts the keypad away. */
  last: boolean;
  /** Sits above the keys. */
  children?: ReactNode;
}

/** A phone's number pad has no colon and no Next, so figures are typed on this one. */
export function Keypad({ notation, onKey, onNext, last, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  const { short } = useScreenFit();
  const gap = short ? space.xs : space.sm;
  const height = 4 * (short ? size.touch : size.control) + 3 * gap;
  const [left, right] = notation.sideKeys;
  const rows = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [left, '0', right],
  ];
  const nextName = last ? 'Done' : 'Next';

  return (
    <View style={[styles.tray, { gap, padding: gap, paddingBottom: bottom + gap }]} testID="keypad">
      {children}
      <View style={[styles.keys, { gap, height }]}>
        <View style={[styles.digits, { gap }]}>
          {rows.map((row) => (
            <View key={row[1]} style={[styles.keys, styles.share, { gap }]}>
              {row.map((text, column) => (
                <CharacterKey key={column} text={text} onKey={onKey} />
              ))}
            </View>
          ))}
        </View>
        <View style={[styles.share, { gap }]}>
          <Key name="Backspace" testID="keypad-backspace" onPress={() => onKey(BACKSPACE)}>
            <Icon name="backspace-outline" size={size.iconLarge} />
          </Key>
          <Key light name={nextName} testID="keypad-next" onPress={() => onNext()}>
            <Text face="strong" tone="onAccent" maxFontSizeMultiplier={growth.tight}>
              {nextName}
            </Text>
          </Key>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { backgroundColor: color.card, borderTopWidth: 1, borderTopColor: color.border },
  keys: { flexDirection: 'row' },
  digits: { flex: 3.2 },
  share: { flex: 1 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    backgroundColor: color.fill,
    userSelect: 'none',
  },
  light: { backgroundColor: color.text },
  pressed: { opacity: 0.6 },
});
