import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  /** Pushes the ends apart. */
  spread?: boolean;
}

/** Things side by side, which wrap when the text is large or the screen small. */
export function Line({ spread, style, ...props }: Props) {
  return <View {...props} style={[styles.line, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between' },
});
