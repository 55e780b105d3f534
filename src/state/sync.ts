/** When sync runs. One round is in `syncRound.ts`. */

import { remember } from '@/rowing/remember';
import { CloudError } from '@/sync/cloudFolder';
import { inTurn } from './inTurn';
import type { Follower, Logbook } from './logbook';
import { waitingForSync } from './marks';
import { changeSettings } from './settings';
import { syncIsOn, syncRound, type Consent } from './syncRound';

const AFTER_CHANGE_MS = 2000;
const RETRY_MS = 60_000;

const runnerOf = remember((book: Logbook) => {
  const runner = { consent: 'none' as Consent, retryAfterMs: 0, run: inTurn(round) };

  function pauseFor(error: unknown) {
    if (!(error instanceof CloudError)) return 'busy';
    runner.retryAfterMs = error.retryAfterMs;
    return error.fault;
  }

  async function round(): Promise<void> {
    const { consent } = runner;
    Object.assign(runner, { consent: 'none', retryAfterMs: 0 });
    if (!syncIsOn(book.getState())) return;
    book.setState({ syncing: true });
    book.setState({ syncPause: await syncRound(book, consent).catch(pauseFor), syncing: false });
  }
  return runner;
});

export function syncNow(book: Logbook, consent?: Consent): Promise<void> {
  const runner = runnerOf(book);
  if (consent) runner.consent = consent;
  return runner.run();
}

export async function setSyncEnabled(book: Logbook, syncEnabled: boolean): Promise<void> {
  book.setState({ syncPause: null });
  await changeSettings(book, { syncEnabled });
  await syncNow(book, 'tapped');
}

export function followSync(book: Logbook): Follower {
  const { cloud, network } = book.services;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runIn(ms: number) {
    clearTimeout(timer);
    timer = setTimeout(() => syncNow(book), ms);
  }

  /** While the cloud has asked for a rest, only the retry timer or a tap starts a round. */
  const resting = () => runnerOf(book).retryAfterMs > 0;
  const wake = () => void (resting() || syncNow(book));

  const stops = [
    () => clearTimeout(timer),
    network.onChange(wake),
    cloud.account.onChange(wake),
    book.subscribe((state, before) => {
      if (!syncIsOn(state)) return;
      const passing = state.syncPause === 'busy' || state.syncPause === 'offline' || resting();
      if (before.syncing && !state.syncing && passing)
        runIn(runnerOf(book).retryAfterMs || RETRY_MS);
      else if (
        state.shards !== before.shards &&
        !resting() &&
        waitingForSync(state.shards).length > 0
      )
        runIn(AFTER_CHANGE_MS);
    }),
  ];
  return { wake, stop: () => stops.forEach((stop) => stop()) };
}
