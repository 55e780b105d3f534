import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

/** Holds back every way out of a screen (close, swipe, Android back) until the rower answers. */
export function useLeaveGuard(guarded: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ go(): void } | null>(null);

  usePreventRemove(guarded && !exit, ({ data }) => setHeld(data.action));
  useEffect(() => exit?.go(), [exit]);

  /** Lifts the guard and then navigates. Only the first call counts. */
  function leave(go: () => void) {
    setHeld(null);
    setExit((first) => first ?? { go });
  }

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    proceed: () => held && leave(() => navigation.dispatch(held)),
    leave,
  };
}
