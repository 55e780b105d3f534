import { sampleLogbook } from '../../dev/sampleLogbook';
import { PRO } from '../../dev/standins/headless';
import { intervals, piece } from '../support/pieces';
import { expect, test } from './app';

const twoK = piece(2000, '7:05.3', { day: '2026-03-04' });
const fiveK = piece(5000, '19:47.9', { day: '2026-03-06' });
const fiveBy200 = intervals(
  Array.from({ length: 5 }, () => [200, '0:37.0']),
  60,
  { notes: '=très dur' },
);
const season = sampleLogbook([twoK, fiveK, fiveBy200, piece(10_000, '21:00')]).replace(
  /RowErg(?=[^\n]*\n$)/,
  'BikeErg',
);

test('a season is previewed and imported, and the second time every row is skipped', async ({
  app,
  page,
}) => {
  await app.open({ path: '/settings' });
  await app.tap('settings-import', 'unlock-buy');
  await app.choose('import-pick', { 'bank.csv': 'Date,Amount', 'season.csv': season });
  await expect(app.at('import-refused')).toContainText('Not a recognised logbook export');
  await expect(app.at('import-row').first()).toHaveText('Not rowing: BikeErgLine 5');
  await expect(app.at('import-prs')).toHaveText('PRs that would change2,000 m7:05.35,000 m19:47.9');
  await app.expectAccessible();
  await app.tap('import-confirm');
  await expect(app.at('import-result')).toContainText(
    'Imported3Skipped1Errors0Added8,000 mWith rest meters8,060 m',
  );

  await page.reload();
  await app.choose('import-pick', { 'season.csv': season });
  await app.tap('import-confirm');
  await expect(app.at('import-result')).toContainText('Imported0Skipped4');
  await app.tap('import-see-prs');
  await expect(app.at('pr-1000m')).toContainText('—');
});

test('a likely duplicate is left out until it is included', async ({ app, page }) => {
  await app.open({ records: [twoK], device: PRO, path: '/import' });
  await app.choose('import-pick', { 'season.csv': season });
  await expect(app.at('import-confirm')).toHaveText('Import 2 pieces');
  await page.getByRole('switch').click();
  await expect(app.at('import-confirm')).toHaveText('Import 3 pieces');
});

test('an included piece stays included, once, when more files are added', async ({ app, page }) => {
  await app.open({ records: [twoK], device: PRO, path: '/import' });
  await app.choose('import-pick', { 'season.csv': season });
  await page.getByRole('switch').click();
  await app.choose('import-pick', {
    'copy.csv': season,
    'next.csv': sampleLogbook([piece(6000, '24:00')], 60_000_000),
  });
  await expect(app.at('import-count-duplicate')).toHaveText('3');
  await expect(app.at('import-confirm')).toHaveText('Import 4 pieces');
  await expect(page.getByRole('switch')).toBeChecked();
});

test('export is free and works offline, and its files restore the log', async ({
  app,
  context,
}) => {
  await app.open({ records: [twoK, fiveBy200], path: '/settings' });
  await context.setOffline(true);
  await app.tap('settings-export');
  const pieces = await app.download('export-pieces');
  const reps = await app.download('export-reps');
  expect(pieces).toMatch(/^\uFEFFid,startedAt,.*'=très dur.*2000,425\.3,106\.3/s);
  await context.setOffline(false);

  await app.open({ path: '/restore' });
  await app.choose('restore-pick', { 'pieces.csv': pieces });
  await expect(app.at('restore-count-withoutReps')).toHaveText('1');
  await app.choose('restore-pick', { 'reps.csv': reps });
  await expect(app.at('restore-confirm')).toHaveText('Restore 2 pieces');
  await app.tap('restore-confirm', 'restore-see-prs', 'tab-log', 'log-row');
  await expect(app.at('detail-rep')).toHaveCount(5);
  await expect(app.at('detail-notes')).toHaveText('=très dur');
});
