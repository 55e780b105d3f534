import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Caption, Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLogbook, useLogState } from '@/hooks/useLogbook';
import { dotted } from '@/rowing/wording';
import type { Toast } from '@/state/logbook';
import { showToast } from '@/state/toast';
import { color, corner, size, space, type Tone } from '@/theme';

const LOOKS: Record<Toast['tone'], { icon: IconName; tone: Tone; ms: number }> = {
  plain: { icon: 'checkmark-circle', tone: 'muted', ms: 2500 },
  pr: { icon: 'trophy', tone: 'pr', ms: 5000 },
  error: { icon: 'alert-circle', tone: 'error', ms: 6000 },
};

const KEYPAD_SCREEN = /^\/(editor|pace|goals\/)/;
const CLEAR_OF_TABS = size.control + space.xl;

export function Toaster() {
  const book = useLogbook();
  const toast = useLogState((state) => state.toast);
  const insets = useSafeAreaInsets();
  // Where a keypad takes up the foot of the screen, it covers the title and leaves Save clear.
  const place = KEYPAD_SCREEN.test(usePathname())
    ? { top: insets.top, right: 2 * size.control + space.sm }
    : { bottom: insets.bottom + CLEAR_OF_TABS };

  useAnnouncement(dotted(toast?.title, toast?.detail));
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => showToast(book, null), LOOKS[toast.tone].ms);
    return () => clearTimeout(timer);
  }, [book, toast]);

  if (!toast) return null;
  const { icon, tone } = LOOKS[toast.tone];
  return (
    <View role="status" style={[styles.toast, place, { borderColor: color[tone] }]} testID="toast">
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        <Text face="strong">{toast.title}</Text>
        {toast.detail ? <Caption>{toast.detail}</Caption> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: corner.md,
    borderWidth: 1,
    backgroundColor: color.fill,
    pointerEvents: 'none',
  },
  words: { flex: 1 },
});
