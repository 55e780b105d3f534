import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromDistanceAndTime } from './figures';
import { lapNotes, lapsOf } from './laps';
import { MAX_NOTES } from './limits';
import { advance, elapsedAt, finish, markLap, startRun, unfinish } from './timer';

const START = Date.UTC(2027, 0, 8);
/** The phone's clock, this many seconds into the row. */
const at = (seconds) => START + 10_000 + seconds * 1000;
const begin = (id) => startRun('run', id, START);

test('ten seconds count down, in which laps and Finish do nothing', () => {
  expect(finish(markLap(begin('2000m'), at(-1)), at(-0.001))).toMatchObject({
    phase: 'countdown',
    laps: [],
  });
  expect(advance(begin('2000m'), at(0)).phase).toBe('rowing');
});

test('a timed run hands over its exact duration however late the app wakes', () => {
  const late = advance(begin('30min'), at(9000));
  expect(late).toMatchObject({ phase: 'finished', finishTenths: 18_000 });
  expect(unfinish(late, at(9001))).toBe(late);
  expect(finish(begin('30min'), at(600)).phase).toBe('rowing');
});

test('a run goes on through a kill and relaunch', () => {
  const stored = JSON.stringify(markLap(begin('2000m'), at(103.8)));
  expect(finish(JSON.parse(stored), at(420.35))).toMatchObject({
    finishTenths: 4203,
    laps: [1038],
  });
});

test('a clock that is set back costs no time', () => {
  const run = advance(advance(begin('2000m'), at(100)), at(102 - 3600), at(102));
  expect(finish(run, at(420 - 3600)).finishTenths).toBe(4200);
});

test('the elapsed time never runs backwards, whatever the clock does', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -4000, max: 4000 })), (readings) => {
      let run = begin('2000m');
      for (const now of readings.map(at)) {
        const before = elapsedAt(run, run.seenAt);
        run = advance(run, now);
        expect(elapsedAt(run, now)).toBeGreaterThanOrEqual(before);
      }
    }),
  );
});

test('most ticks change nothing, so nothing but the clock redraws', () => {
  const run = advance(begin('2000m'), at(1));
  expect(advance(run, at(1.1))).toBe(run);
});

test('a Finish that is taken back keeps the time in between', () => {
  const resumed = unfinish(finish(begin('2000m'), at(200)), at(215));
  expect(elapsedAt(resumed, at(215))).toBe(2150);
});

test('laps stand against the target, and a double tap is one lap', () => {
  const run = [103.8, 104, 209.4].map(at).reduce(markLap, begin('2000m'));
  expect(lapsOf(run, fromDistanceAndTime(2000, 4203)).map(({ against }) => against)).toEqual([
    '−1.2 s',
    '+0.6 s',
  ]);
  expect(lapNotes(run)).toBe('500 m: 1:43.8\n1,000 m: 1:45.6');
  expect(
    lapsOf(markLap(begin('30min'), at(300)), fromDistanceAndTime(7800, 18_000))[0].against,
  ).toBe('On pace: 1,300 m');
});

test.each(['10000m', '60min'])('every lap of a %s fits in the notes', (id) => {
  const run = Array.from({ length: 60 }, (_, lap) => at(600 + lap * 50)).reduce(markLap, begin(id));
  expect(run.laps.length).toBeGreaterThan(18);
  expect(lapNotes(run).length).toBeLessThan(MAX_NOTES);
});
