import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useLogbook } from '@/hooks/useLogbook';

/** Returns to a run that was under way when the app was killed. */
export function useResumeRun() {
  const book = useLogbook();
  useFocusEffect(
    useCallback(() => {
      if (book.getState().run) router.navigate('/timer');
    }, [book]),
  );
}
