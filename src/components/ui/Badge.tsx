import { StyleSheet, View } from 'react-native';
import { corner, space, tint, type Tone } from '@/theme';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export const PR_BADGE: BadgeProps = { label: 'PR', tone: 'pr' };

export function Badge({ label, tone }: BadgeProps) {
  return (
    <View style={[styles.badge, tint(tone)]}>
      <Text face="tiny" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    borderRadius: corner.pill,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
  },
});
