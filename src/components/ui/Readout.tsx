import { StyleSheet, View, type ViewProps } from 'react-native';
import { dotted, spoken } from '@/rowing/wording';
import { space, type Tone } from '@/theme';
import { Caption, Eyebrow, Text } from './Text';

interface Props {
  label: string;
  value: string;
  /** A quiet word after the value. */
  aside?: string;
  tone?: Tone;
  testID?: string;
}

/** One labelled figure. Three fit across a `Readouts`, and they wrap when they need more room. */
export function Readout({ label, value, aside, tone, testID }: Props) {
  // A quiet unit keeps neighbouring figures from running together.
  const figure = value.replace(/ m$/, '');
  const quiet = dotted(figure !== value && 'm', aside);
  return (
    <View
      accessible
      role="group"
      aria-label={spoken(`${label} ${value} ${aside ?? ''}`.trim())}
      style={styles.readout}
    >
      <Eyebrow>{label}</Eyebrow>
      <Text face="heading" tone={tone} testID={testID}>
        {figure}
        {quiet ? <Caption> {quiet}</Caption> : null}
      </Text>
    </View>
  );
}

export function Readouts(props: ViewProps) {
  return <View {...props} style={styles.grid} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginRight: -space.lg },
  readout: { minWidth: '32%', flexShrink: 1, paddingRight: space.md, gap: 2 },
});
