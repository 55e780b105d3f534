import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { color, corner, size as sizes, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Icons are decoration: the control around one carries the label. */
export function Icon({ name, tone = 'text', size = sizes.icon }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={color[tone]} />;
}

export function IconPlate({ name, tone }: Omit<Props, 'size'>) {
  return (
    <View style={styles.plate}>
      <Icon name={name} tone={tone} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    width: 36,
    height: 36,
    borderRadius: corner.md,
    backgroundColor: color.fill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
