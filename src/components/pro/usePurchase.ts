import { useState } from 'react';
import { useLogbook } from '@/hooks/useLogbook';
import type { Ownership } from '@/services';
import { askStore } from '@/state/pro';

type Reason = Exclude<Ownership, { status: 'owned' }>['reason'];

/** A cancelled purchase says nothing, and a pending one has a notice of its own. */
const MESSAGES: Record<Reason, string | undefined> = {
  cancelled: undefined,
  pending: undefined,
  nothing: 'The store has no purchase of Pro for this account.',
  revoked: 'The purchase of Pro was refunded.',
  unreachable: 'The store could not be reached. Check your connection and try again.',
  unverified: 'The store could not verify the purchase. Try Restore purchase.',
};

export function usePurchase() {
  const book = useLogbook();
  const [busy, setBusy] = useState<'purchaseUnlock' | 'restore' | null>(null);
  const [message, setMessage] = useState<string>();

  async function ask(question: 'purchaseUnlock' | 'restore') {
    if (busy) return;
    setBusy(question);
    setMessage(undefined);
    const answer = await askStore(book, question);
    setMessage(answer.status === 'owned' ? 'Your purchase is confirmed.' : MESSAGES[answer.reason]);
    setBusy(null);
  }

  return { busy, message, buy: () => ask('purchaseUnlock'), restore: () => ask('restore') };
}
