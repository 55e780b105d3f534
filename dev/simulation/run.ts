import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { previewImport } from '@/csv/import';
import { tally } from '@/csv/preview';
import { weeklyGoal } from '@/rowing/goals';
import { tombstoneOf, type LogRecord } from '@/rowing/record';
import { commit, type Origin } from '@/state/commit';
import type { Logbook } from '@/state/logbook';
import { waitingForSync } from '@/state/marks';
import { syncNow } from '@/state/sync';
import { allRecords, recordIn } from '@/storage/shards';
import { pickedFile } from '../pickedFile';
import { seededRandom } from '../random';
import { sampleLog } from '../sampleLog';
import { sampleLogbook } from '../sampleLogbook';
import { simulatedPhone, type World } from './phone';

const STEPS = 45;
const START = Date.UTC(2027, 0, 8);
const SEASON = pickedFile(sampleLogbook(sampleLog({ count: 5, days: 20 }, START, 0)));

const recordsById = (book: Logbook) =>
  new Map(allRecords(book.getState().shards).map((record) => [record.id, record]));

/** One seeded run of three phones. It throws unless they converge with nothing lost. */
async function simulate(seed: number, events: World['events']) {
  const random = seededRandom(seed);
  const world: World = { random, cloud: new Map(), now: START, calm: false, events };
  const phones = [simulatedPhone(world), simulatedPhone(world), simulatedPhone(world)];
  const open = new Map<unknown, Logbook>();
  const made: LogRecord[] = [];
  const saved: LogRecord[] = [];
  const rounds: Promise<void>[] = [];

  async function change(book: Logbook, records: LogRecord[], origin: Origin) {
    commit(book, records, origin);
    const { shards } = book.getState();
    const held = records.flatMap(({ id }) => recordIn(shards, id) ?? []);
    made.push(...held);
    if (await book.flush()) saved.push(...held);
  }

  for (let step = 0; step < STEPS; step++) {
    // Time often stands still, which makes ties.
    world.now += random.pick([0, 0, 0, 1, 60_000]);
    const phone = random.pick(phones);
    const book = (!phone.isDead() && open.get(phone)) || (await phone.launch());
    open.set(phone, book);
    const { pieces } = book.getState();
    const roll = random.between(1, 100);
    if (roll <= 42) rounds.push(syncNow(book));
    else if (roll <= 43) world.cloud.clear();
    else if (roll <= 50)
      await change(
        book,
        tally((await previewImport([SEASON], [...recordsById(book).values()])).rows).records,
        'import',
      );
    else if (roll <= 55) await change(book, [weeklyGoal(random.between(1000, 50_000))], 'rower');
    else if (roll <= 72 || pieces.length === 0)
      await change(book, sampleLog({ count: 1, days: 1 }, START, seed * STEPS + step + 1), 'rower');
    else if (roll <= 91)
      await change(book, [{ ...random.pick(pieces), notes: `Edit ${step}` }], 'rower');
    else await change(book, [tombstoneOf(random.pick(pieces))], 'rower');
    for (let wait = random.between(0, 80); wait > 0; wait--) await Promise.resolve();
  }
  await Promise.all(rounds);

  // The trouble ends, and a fourth phone that has seen nothing joins.
  world.calm = true;
  const books = await Promise.all(
    [...phones, simulatedPhone(world)].map((phone) => phone.launch()),
  );
  for (const book of [...books, ...books]) await syncNow(book);

  const [final = new Map<string, LogRecord>(), ...others] = books.map(recordsById);
  for (const other of others) assert.deepEqual(other, final, 'The phones differ.');
  for (const { id, updatedAt } of saved)
    assert.ok((final.get(id)?.updatedAt ?? -1) >= updatedAt, `A saved change to ${id} was lost.`);
  for (const record of final.values())
    assert.ok(
      made.some((each) => isDeepStrictEqual(each, record)),
      `Nobody wrote this ${record.id}.`,
    );

  const { transfers } = events;
  for (const book of books) {
    await syncNow(book);
    assert.deepEqual(waitingForSync(book.getState().shards), []);
  }
  assert.equal(events.transfers, transfers, 'An unchanged log moved records.');
}

export async function simulateMany(firstSeed: number, runs: number) {
  const events = { kills: 0, lostReplies: 0, removals: 0, transfers: 0 };
  for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
    await simulate(seed, events).catch((cause: unknown) =>
      Promise.reject(new Error(`Seed ${seed} failed.`, { cause })),
    );
    // Lets the finished phones' timers fire, so that they can be freed.
    await setImmediate();
  }
  return events;
}
