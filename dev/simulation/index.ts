/** `npm run sync:simulate -- [RUNS] [FIRST_SEED]` */

import { randomInt } from 'node:crypto';
import { simulateMany } from './run';

const [runs = 10_000, firstSeed = randomInt(1e9)] = process.argv.slice(2).map(Number);

void simulateMany(firstSeed, runs).then((events) =>
  console.log(`${runs} runs from seed ${firstSeed} converged and lost nothing.`, events),
);
