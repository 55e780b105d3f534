import { createContext, use, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import { useContentPadding } from '@/components/ui/Screen';
import { space } from '@/theme';

type Target = RefObject<View | null>;

/** Keeps a target in view until the returned function is called. */
const FollowContext = createContext<((target: Target) => () => void) | null>(null);

/** Lets a dragged row scroll the form. */
export const ScrollContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(undefined);

function edgesOf(target: Target) {
  return new Promise<{ top: number; bottom: number }>((resolve) =>
    target.current?.measureInWindow((_x, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );
}

/** Scrolls a form so that its active `InView` parts stay above the keypad or the keyboard. */
export function FieldScroll({ children }: { children: ReactNode }) {
  const frame = useRef<View>(null);
  const origin = useRef<View>(null);
  const scroll = useAnimatedRef<Animated.ScrollView>();
  const padding = useContentPadding();
  const followed = useRef(new Set<Target>());

  async function reveal() {
    const [room, content, ...parts] = await Promise.all([
      edgesOf(frame),
      edgesOf(origin),
      ...[...followed.current].map(edgesOf),
    ]);
    // Where a group does not fit, the smallest part, which is the field itself, has the last word.
    parts.sort((a, b) => b.bottom - b.top - (a.bottom - a.top));
    const shift = parts.reduce(
      (sofar, { top, bottom }) =>
        Math.min(top - space.sm - room.top, Math.max(bottom + space.sm - room.bottom, sofar)),
      0,
    );
    if (shift !== 0)
      scroll.current?.scrollTo({ y: room.top - content.top + shift, animated: false });
  }

  function follow(target: Target) {
    followed.current.add(target);
    void reveal();
    return () => void followed.current.delete(target);
  }

  return (
    <View ref={frame} style={styles.frame} onLayout={reveal}>
      <Animated.ScrollView
        ref={scroll}
        contentContainerStyle={[padding, styles.content]}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={reveal}
      >
        <View ref={origin} collapsable={false} style={styles.origin} />
        <ScrollContext value={scroll}>
          <FollowContext value={follow}>{children}</FollowContext>
        </ScrollContext>
      </Animated.ScrollView>
    </View>
  );
}

/** A ref for a view to keep in sight. Each change of `typed` brings it back after scrolling away. */
export function useInView(active: boolean, typed?: string) {
  const follow = use(FollowContext);
  const view = useRef<View>(null);
  useEffect(() => (active ? follow?.(view) : undefined), [active, follow, typed]);
  return view;
}

/** What belongs with the focused field, such as its message, and shows with it where there is room. */
export function InView({ active, ...props }: ViewProps & { active: boolean }) {
  const view = useInView(active);
  return <View {...props} ref={view} collapsable={false} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { gap: space.md },
  origin: { position: 'absolute', top: 0 },
});
