import type { Ownership } from '@/services';
import type { Follower, Logbook } from './logbook';
import { changeSettings } from './settings';
import { showToast } from './toast';

type Question = 'purchaseUnlock' | 'restore' | 'isOwned';

/**
 * Null keeps the saved state. A store's cache can come back empty for someone who has paid, so
 * "nothing" counts only as the answer to a Restore.
 */
function unlockedBy(answer: Ownership, question: Question): boolean | null {
  if (answer.status === 'owned') return true;
  if (answer.reason === 'revoked') return false;
  return answer.reason === 'nothing' && question === 'restore' ? false : null;
}

export async function askStore(book: Logbook, question: Question): Promise<Ownership> {
  const answer = await book.services.billing[question]();
  if (answer.status === 'notOwned' && answer.reason === 'pending')
    book.setState({ purchasePending: true });
  const proUnlocked = unlockedBy(answer, question);
  if (proUnlocked === null) return answer;

  // Only a definite answer ends the wait: the App Store does not list what is pending.
  book.setState({ purchasePending: false });
  if (proUnlocked !== book.getState().settings.proUnlocked) {
    showToast(
      book,
      proUnlocked
        ? { tone: 'plain', title: 'Pro is unlocked' }
        : {
            tone: 'error',
            title: 'Pro is locked again',
            detail: 'Your log, goals and profile are kept.',
          },
    );
  }
  await changeSettings(book, { proUnlocked, proReceiptChecked: book.services.now() });
  return answer;
}

export function followStore(book: Logbook): Follower {
  const wake = () => void askStore(book, 'isOwned');
  return { wake, stop: book.services.billing.onChange(wake) };
}
