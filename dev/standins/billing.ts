import type { Billing, Ownership } from '@/services';
import { inMemory } from './kept';

export interface TestStore {
  /** What happens when the store is next asked. */
  behaviour: 'succeeds' | 'cancels' | 'pends' | 'unreachable';
  purchase: 'nothing' | 'pending' | 'owned' | 'revoked';
}

export function standInBilling(keep = inMemory) {
  const state = keep<TestStore>('billing', { behaviour: 'succeeds', purchase: 'nothing' });

  async function isOwned(): Promise<Ownership> {
    const { behaviour, purchase } = state.getState();
    if (behaviour === 'unreachable') return { status: 'error', reason: 'unreachable' };
    return purchase === 'owned' ? { status: 'owned' } : { status: 'notOwned', reason: purchase };
  }

  const billing: Billing = {
    isOwned,
    restore: isOwned,
    price: async () => (state.getState().behaviour === 'unreachable' ? null : '$9.99 (test)'),
    async purchaseUnlock() {
      const { behaviour } = state.getState();
      if (behaviour === 'cancels') return { status: 'notOwned', reason: 'cancelled' };
      if (behaviour !== 'unreachable')
        state.setState({ purchase: behaviour === 'pends' ? 'pending' : 'owned' });
      return isOwned();
    },
    onChange: (listener) =>
      state.subscribe((now, before) => now.purchase !== before.purchase && listener()),
  };
  return { ...billing, state };
}
