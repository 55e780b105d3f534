import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useScreenFit } from '@/hooks/useScreenFit';
import { dotted, spoken } from '@/rowing/wording';
import { color, size, space, type Tone, type Typeface } from '@/theme';
import { Badge, type BadgeProps } from './Badge';
import { Icon } from './Icon';
import { Knob } from './Knob';
import { Caption, Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  detailTone?: Tone;
  badge?: BadgeProps;
  value?: string;
  valueFace?: Typeface;
  valueTone?: Tone;
  valueDetail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  /** Makes the row a switch. */
  checked?: boolean;
  spokenLabel?: string;
  testID?: string;
}

export const CHEVRON = <Icon name="chevron-forward" tone="muted" size={size.iconSmall} />;

export function ListRow(props: Props) {
  const { title, detail, badge, value, valueDetail, onPress, checked, testID } = props;
  const { largeText, narrow } = useScreenFit();
  const shape = [styles.row, narrow && styles.narrow];
  const content = (
    <>
      {!largeText && props.leading}
      <View style={[styles.body, !largeText && styles.sideBySide]}>
        <View style={!largeText && styles.words}>
          <View style={styles.titleLine}>
            <Text face="strong" style={styles.title}>
              {title}
            </Text>
            {badge && <Badge {...badge} />}
          </View>
          {detail ? <Caption tone={props.detailTone ?? 'muted'}>{detail}</Caption> : null}
        </View>
        {value !== undefined && (
          <View style={!largeText && styles.figures}>
            <Text face={props.valueFace ?? 'heading'} tone={props.valueTone}>
              {value}
            </Text>
            {valueDetail ? <Caption>{valueDetail}</Caption> : null}
          </View>
        )}
      </View>
      {checked === undefined ? props.trailing : <Knob on={checked} />}
    </>
  );
  const label =
    props.spokenLabel ?? spoken(dotted(title, badge?.label, value, valueDetail, detail));

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={shape} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [shape, pressed && styles.pressed]}
      testID={testID}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -2,
  },
  narrow: { gap: space.sm, paddingHorizontal: space.md },
  pressed: { backgroundColor: color.fill },
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexShrink: 1 },
  figures: { alignItems: 'flex-end' },
});
