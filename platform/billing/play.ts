import type { Billing, Network, Ownership } from '@/services';
import type { PlayPurchase, PlayStore } from '../../modules/store-billing';
import { billingOver, PRO_PRODUCT, UNREACHABLE } from './shared';

export function playBilling(store: PlayStore, network: Network): Billing {
  async function settle(purchases: PlayPurchase[]): Promise<Ownership> {
    const paid = purchases.filter((purchase) => purchase.paid);
    if (paid.length === 0)
      return { status: 'notOwned', reason: purchases.length > 0 ? 'pending' : 'nothing' };
    // Google refunds what is not acknowledged in three days. A failure here is tried again at the
    // next launch or return to the app, and the rower has Pro meanwhile.
    const owed = paid.filter(({ acknowledged }) => !acknowledged);
    await Promise.allSettled(owed.map(({ token }) => store.acknowledge(token)));
    return { status: 'owned' };
  }

  const isOwned = async () => settle(await store.purchases(PRO_PRODUCT));

  return billingOver(store, {
    isOwned,
    async purchaseUnlock() {
      const { outcome, purchases } = await store.purchase(PRO_PRODUCT);
      if (outcome === 'cancelled') return { status: 'notOwned', reason: 'cancelled' };
      return purchases.length > 0 ? settle(purchases) : isOwned();
    },
    async restore() {
      // Offline, Play answers from a cache that can have lost the purchase.
      const answer = await isOwned();
      return answer.status === 'owned' || (await network.isOnline()) ? answer : UNREACHABLE;
    },
  });
}
