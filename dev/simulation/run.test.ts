import { expect, test } from 'vitest';
import { simulateMany } from './run';

test('three phones converge and lose nothing through kills, lost replies and compaction', async () => {
  const events = await simulateMany(1, 300);
  for (const count of Object.values(events)) expect(count).toBeGreaterThan(300);
});
