import type { Billing, Ownership } from '@/services';
import type { StoreKit } from '../../modules/store-billing';
import { billingOver, PRO_PRODUCT } from './shared';

const ANSWERS = {
  verified: { status: 'owned' },
  unverified: { status: 'error', reason: 'unverified' },
  revoked: { status: 'notOwned', reason: 'revoked' },
  none: { status: 'notOwned', reason: 'nothing' },
  pending: { status: 'notOwned', reason: 'pending' },
  cancelled: { status: 'notOwned', reason: 'cancelled' },
} satisfies Record<string, Ownership>;

export function appStoreBilling(store: StoreKit): Billing {
  const isOwned = async () => ANSWERS[await store.entitlement(PRO_PRODUCT)];
  return billingOver(store, {
    isOwned,
    purchaseUnlock: async () => ANSWERS[await store.purchase(PRO_PRODUCT)],
    restore: async () => ((await store.sync()) ? isOwned() : ANSWERS.cancelled),
  });
}
