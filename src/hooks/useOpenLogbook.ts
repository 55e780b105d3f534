import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Services } from '@/services';
import { follow } from '@/state/lifecycle';
import { openLogbook, type Logbook } from '@/state/logbook';
import { NewerDataError } from '@/storage/load';

export type LoadFailure = 'newer' | 'unreadable';

const opened = new WeakMap<Services, Promise<Logbook>>();

/** Android mounts the app again when, say, the text size changes. Two open logs would overwrite each other. */
function openOnce(services: Services): Promise<Logbook> {
  const opening = opened.get(services)?.catch(() => openLogbook(services)) ?? openLogbook(services);
  opened.set(services, opening);
  return opening;
}

/** Opens the log and keeps it in step with the app's trips to the background. */
export function useOpenLogbook(services: Services) {
  const [book, setBook] = useState<Logbook | null>(null);
  const [failure, setFailure] = useState<LoadFailure | null>(null);

  useEffect(() => {
    if (book || failure) return;
    openOnce(services).then(setBook, (error: unknown) =>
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
