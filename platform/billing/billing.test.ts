import { expect, test, vi } from 'vitest';
import { askStore } from '@/state/pro';
import { changeSettings } from '@/state/settings';
import { openPhone } from '../../test/support/phone';
import { appStoreBilling } from './appStore';
import { playBilling } from './play';

const answers = (value) => async () => value;
const down = () => Promise.reject(new Error('The store is down.'));
const play = (store, online = true) =>
  playBilling({ acknowledge: down, ...store }, { isOnline: answers(online) });
const paid = { token: 'paid', paid: true, acknowledged: false };
const pending = { token: 'pending', paid: false, acknowledged: false };
const bought = (outcome, purchases = []) => answers({ outcome, purchases });

/** Whether Pro is unlocked afterwards, on a phone where it was locked and on one where it was not. */
const EFFECT = { unlocks: [true, true], locks: [false, false], 'changes nothing': [false, true] };

test.each([
  [
    'an App Store purchase',
    'unlocks',
    'purchaseUnlock',
    appStoreBilling({ purchase: answers('verified') }),
  ],
  [
    'an unverified purchase',
    'changes nothing',
    'purchaseUnlock',
    appStoreBilling({ purchase: answers('unverified') }),
  ],
  [
    'Ask to Buy',
    'changes nothing',
    'purchaseUnlock',
    appStoreBilling({ purchase: answers('pending') }),
  ],
  [
    'no entitlement at launch',
    'changes nothing',
    'isOwned',
    appStoreBilling({ entitlement: answers('none') }),
  ],
  ['a revocation', 'locks', 'isOwned', appStoreBilling({ entitlement: answers('revoked') })],
  [
    'an empty App Store restore',
    'locks',
    'restore',
    appStoreBilling({ sync: answers(true), entitlement: answers('none') }),
  ],
  [
    'a cancelled restore',
    'changes nothing',
    'restore',
    appStoreBilling({ sync: answers(false), entitlement: answers('none') }),
  ],
  [
    'a failed restore',
    'changes nothing',
    'restore',
    appStoreBilling({ sync: down, entitlement: answers('none') }),
  ],
  [
    'a Play purchase whose acknowledgement fails',
    'unlocks',
    'purchaseUnlock',
    play({ purchase: bought('ok', [paid]) }),
  ],
  [
    'a pending payment',
    'changes nothing',
    'purchaseUnlock',
    play({ purchase: bought('ok', [pending]) }),
  ],
  [
    'a cancelled purchase',
    'changes nothing',
    'purchaseUnlock',
    play({ purchase: bought('cancelled') }),
  ],
  [
    '"already owned"',
    'unlocks',
    'purchaseUnlock',
    play({ purchase: bought('alreadyOwned'), purchases: answers([paid]) }),
  ],
  ["Play's empty cache at launch", 'changes nothing', 'isOwned', play({ purchases: answers([]) })],
  ['an empty Play restore', 'locks', 'restore', play({ purchases: answers([]) })],
  [
    'an empty Play restore offline',
    'changes nothing',
    'restore',
    play({ purchases: answers([]) }, false),
  ],
  ['a Play error', 'changes nothing', 'restore', play({ purchases: down })],
])('%s %s', async (_, effect, question, billing) => {
  const after = [];
  for (const proUnlocked of [false, true]) {
    const book = await openPhone({ billing });
    await changeSettings(book, { proUnlocked });
    await askStore(book, question);
    after.push(book.getState().settings.proUnlocked);
  }
  expect(after).toEqual(EFFECT[effect]);
});

test('Play is told of each paid purchase that it has not heard about', async () => {
  const acknowledge = vi.fn(async () => {});
  await play({
    acknowledge,
    purchases: answers([pending, paid, { ...paid, token: 'old', acknowledged: true }]),
  }).isOwned();
  expect(acknowledge.mock.calls).toEqual([['paid']]);
});

test("the price is the store's own, or absent", async () => {
  expect(await appStoreBilling({ price: answers('12,99 €') }).price()).toBe('12,99 €');
  expect(await play({ price: down }).price()).toBeNull();
});

test('Ask to Buy stays pending though the App Store lists nothing', async () => {
  const book = await openPhone({
    billing: appStoreBilling({ purchase: answers('pending'), entitlement: answers('none') }),
  });
  await askStore(book, 'purchaseUnlock');
  await askStore(book, 'isOwned');
  expect(book.getState().purchasePending).toBe(true);
});
