import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, space } from '@/theme';

/** Android draws edge to edge and no longer resizes for the keyboard, so both platforms pad. */
export function Screen({ children, testID }: { children: ReactNode; testID?: string }) {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top }]}
      testID={testID}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** Gutters for scrolling content, with room to clear the home bar. */
export function useContentPadding() {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: bottom + space.xl,
  };
}

export function ScreenScroll(props: ScrollViewProps) {
  const padding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[padding, styles.content, props.contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.page },
  content: { gap: space.md },
});
