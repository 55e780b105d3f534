import type { Billing, Ownership } from '@/services';
import type { Store } from '../../modules/store-billing';

/** The same non-consumable product id in both stores. */
export const PRO_PRODUCT = 'per500_pro';

export const UNREACHABLE: Ownership = { status: 'error', reason: 'unreachable' };

type Questions = Pick<Billing, 'purchaseUnlock' | 'restore' | 'isOwned'>;

/** Completes a store's three questions into a Billing that answers and never rejects. */
export function billingOver(store: Store, ask: Questions): Billing {
  const unreachable = () => UNREACHABLE;
  return {
    purchaseUnlock: () => ask.purchaseUnlock().catch(unreachable),
    restore: () => ask.restore().catch(unreachable),
    isOwned: () => ask.isOwned().catch(unreachable),
    price: () => store.price(PRO_PRODUCT).catch(() => null),
    onChange(listener) {
      const subscription = store.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
