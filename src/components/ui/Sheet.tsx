import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, corner, size, space } from '@/theme';
import { Text } from './Text';

const RISE = 120;

interface PanelProps {
  children: ReactNode;
  /** Above the tab bar, which already clears the home bar. */
  overTabs?: boolean;
  testID?: string;
}

/** The panel that slides up. Reanimated skips the slide when the system asks for less motion. */
export function SheetPanel({ children, overTabs, testID }: PanelProps) {
  const { bottom } = useSafeAreaInsets();
  const drop = useSharedValue(RISE);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, { duration: 180 })), [drop]);

  return (
    <Animated.View style={[styles.panel, sliding]} testID={testID}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          !overTabs && { paddingBottom: bottom + space.gutter },
        ]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

interface Props extends PanelProps {
  title: string;
  onClose(): void;
  onShow?(): void;
}

/** A modal sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, onShow, children, testID }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          style={[styles.outside, { minHeight: top + size.touch }]}
        />
        <SheetPanel testID={testID}>
          <Text heading={1} face="heading">
            {title}
          </Text>
          {children}
        </SheetPanel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: color.scrim, overflow: 'hidden' },
  outside: { flexGrow: 1, outlineWidth: 0, outlineStyle: 'solid' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    backgroundColor: color.card,
    borderColor: color.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
    overflow: 'hidden',
  },
  content: { padding: space.gutter, gap: space.md },
});
