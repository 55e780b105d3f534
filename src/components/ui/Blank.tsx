import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { IconPlate, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  heading?: 1 | 2;
  children?: ReactNode;
  testID?: string;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Blank({ icon, title, detail, heading = 2, children, testID }: Props) {
  return (
    <View style={styles.blank} testID={testID}>
      <IconPlate name={icon} tone="activeTab" />
      <Text heading={heading} face="heading" align="center">
        {title}
      </Text>
      <Text tone="muted" align="center">
        {detail}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xxl,
    paddingHorizontal: space.sm,
  },
});
