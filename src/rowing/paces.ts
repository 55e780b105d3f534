import { BENCHMARK, type Benchmark } from './benchmarks';
import { SECOND } from './clock';
import { exactSplit, fromDistanceAndTime, SPLIT_METERS, wattsAt, type Figures } from './figures';

const TRAINING_SECONDS = [5, 10, 15, 20, 25];
const SLOWER_PER_DOUBLING = 5 * SECOND;
const TWO_K = BENCHMARK['2000m'].value;

/** The splits that training plans are written in: 2k + 5 s and so on. */
export function trainingSplits(twoKTenths: number) {
  const { splitTenths } = fromDistanceAndTime(TWO_K, twoKTenths);
  return TRAINING_SECONDS.map((seconds) => {
    const split = splitTenths + seconds * SECOND;
    return { seconds, splitTenths: split, watts: wattsAt(split) };
  });
}

/** Paul's law: each doubling of the distance costs five seconds per 500 m. */
export function estimate({ kind, value }: Benchmark, twoKTenths: number): Figures {
  const base = exactSplit({ distanceM: TWO_K, timeTenths: twoKTenths });
  const splitOver = (meters: number) => base + SLOWER_PER_DOUBLING * Math.log2(meters / TWO_K);
  if (kind === 'distance')
    return fromDistanceAndTime(value, Math.round((splitOver(value) * value) / SPLIT_METERS));

  // The distance sets the split and the split sets the distance; a few rounds settle both.
  let meters = TWO_K;
  for (let round = 0; round < 10; round++) meters = (value * SPLIT_METERS) / splitOver(meters);
  return fromDistanceAndTime(Math.round(meters), value);
}
