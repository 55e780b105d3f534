import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Services } from '@/services';
import { follow } from '@/state/lifecycle';
import { openLogbook, type Logbook } from '@/state/logbook';
import { NewerDataError } from '@/storage/load';

export type LoadFailure = 'newer' | 'unreadable';

/** Opens the log and keeps it in step with the app's trips to the background. */
export function useOpenLogbook(services: Services) {
  const [book, setBook] = useState<Logbook | null>(null);
  const [failure, setFailure] = useState<LoadFailure | null>(null);

  useEffect(() => {
    if (book || failure) return;
    openLogbook(services).then(setBook, (error: unknown) =>
      setFailure(error instanceof NewerDataError ? 'newer' : 'unreadable'),
    );
  }, [book, failure, services]);

  useEffect(() => {
    if (!book) return undefined;
    const followers = follow(book);
    followers.wake();
    const listener = AppState.addEventListener('change', (state) => {
      void book.flush();
      if (state === 'active') followers.wake();
    });
    return () => {
      listener.remove();
      followers.stop();
    };
  }, [book]);

  return { book, failure, retry: () => setFailure(null) };
}
