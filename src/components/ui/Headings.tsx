import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { growth, space } from '@/theme';
import { Button } from './Button';
import { Line } from './Line';
import { Eyebrow, Text } from './Text';

/** A screen that a link opened may have nothing behind it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface TitleProps {
  eyebrow: string;
  title: string;
}

export function Title({ eyebrow, title }: TitleProps) {
  return (
    <View style={styles.titles}>
      <Eyebrow>{eyebrow}</Eyebrow>
      <Text heading={1} face="title" maxFontSizeMultiplier={growth.tight}>
        {title}
      </Text>
    </View>
  );
}

export function TabHeading({ children, ...titles }: TitleProps & { children?: ReactNode }) {
  return (
    <Line spread style={styles.tab}>
      <Title {...titles} />
      <Line>{children}</Line>
    </Line>
  );
}

interface NavBarProps {
  title: string;
  /** A task is closed; a page is gone back from. */
  closes?: boolean;
  children?: ReactNode;
}

export function NavBar({ title, closes, children }: NavBarProps) {
  return (
    <View style={styles.bar}>
      <Button
        iconOnly
        look="bare"
        icon={closes ? 'close' : 'chevron-back'}
        label={closes ? 'Close' : 'Back'}
        onPress={goBack}
        testID="nav-back"
      />
      <Text heading={1} face="heading" maxFontSizeMultiplier={growth.tight} style={styles.barTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.sm },
  titles: { flexShrink: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    paddingRight: space.gutter,
    paddingVertical: space.sm,
  },
  barTitle: { flex: 1 },
});
