/** `npm run -s logbook -- FILE...` imports the files into an empty log and prints a summary. */

import { readFileSync } from 'node:fs';
import { previewImport } from '@/csv/import';
import { tally } from '@/csv/preview';
import { BENCHMARKS } from '@/rowing/benchmarks';
import { totalMeters } from '@/rowing/figures';
import { boardOf } from '@/rowing/prs';
import { resultOf } from '@/rowing/stretch';
import { openLogbook } from '@/state/logbook';
import { addRecords } from '@/state/transfer';
import { pickedFile } from './pickedFile';
import { headlessServices } from './standins/headless';

async function summarize(paths: string[]) {
  const { rows, refused } = await previewImport(
    paths.map((path) => pickedFile(readFileSync(path), path)),
    [],
  );
  if (refused.length > 0) {
    process.exitCode = 1;
    return refused.map(({ file, message }) => `${file.name}: ${message}`).join('\n');
  }
  const { counts, records } = tally(rows);
  const services = headlessServices();
  await addRecords(await openLogbook(services), records, 'import');
  const { pieces } = (await openLogbook(services)).getState();
  const bests = BENCHMARKS.map(({ id, kind }) => {
    const best = boardOf(pieces)[id];
    return [id, best ? resultOf(best, kind) : null];
  });
  const summary = {
    imported: pieces.length,
    duplicates: counts.duplicate,
    missing: counts.missing,
    otherMachines: counts.otherMachine,
    errors: counts.unreadable,
    intervals: pieces.filter(({ type }) => type === 'intervals').length,
    meters: totalMeters(pieces),
    bests: Object.fromEntries(bests),
  };
  return JSON.stringify(summary, null, 2);
}

void summarize(process.argv.slice(2)).then(console.log);
