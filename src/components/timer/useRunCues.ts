import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useLogbook } from '@/hooks/useLogbook';

/** Keeps the screen on, and buzzes at the start, at each lap and at the end. */
export function useRunCues() {
  const book = useLogbook();
  useKeepAwake('timer', { suppressDeactivateWarnings: true });
  useEffect(
    () =>
      book.subscribe(({ run }, { run: before }) => {
        if (!run || !before) return;
        if (run.phase !== before.phase)
          void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
        else if (run.laps !== before.laps)
          void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
      }),
    [book],
  );
}
