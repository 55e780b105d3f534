import { piece } from '../support/pieces';
import { expect, test } from './app';

test('a fresh install shows the empty state and 0 m', async ({ app }) => {
  await app.open();
  await expect(app.at('log-empty')).toContainText('No pieces yet');
  await expect(app.at('log-odometer')).toHaveText('0 m');
});

test('distance and time give the split, which is locked until one is cleared', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('log-add');
  await expect(app.at('editor-distance')).toBeFocused();
  await page.keyboard.type('2000\n7000');
  await expect(app.at('editor-time')).toHaveValue('7:00.0');
  await expect(app.at('editor-split')).toHaveValue('1:45.0');
  await expect(app.at('editor-split-status')).toHaveText('calculated');
  await expect(app.at('editor-watts')).toHaveText('302');
  await expect(app.at('editor-split')).not.toBeEditable();
  await app.expectAccessible();
  await app.at('editor-time').clear();
  await expect(app.at('editor-split')).toBeEditable();
});

test('time and split give the distance, and the piece outlives a restart', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('log-add');
  await app.keys('>30:>2000');
  await expect(app.at('editor-distance')).toHaveValue('7,500');
  await app.save();
  await page.reload();
  await expect(app.at('log-row')).toContainText('7,500 m · 30:00.0');
  await expect(app.at('log-week')).toHaveText('7,500 m');
});

test('only the exact distance is a PR', async ({ app }) => {
  await app.open();
  await app.tap('log-add', 'editor-type-test', 'editor-benchmark-2000m', 'editor-distance');
  await app.keys('2050>7100');
  await expect(app.at('editor-wont-count')).toContainText("won't count");
  await app.save();
  await app.tap('tab-prs');
  await expect(app.at('pr-2000m')).toContainText('—');
  await app.tap('tab-log');
  await app.log('2000', '7:00.0');
  await expect(app.at('toast')).toContainText('New PR: 2,000 m');
  await app.tap('tab-prs');
  await expect(app.at('pr-2000m')).toContainText('7:00.0');
});

test('deleting the faster 2k gives the PR back to the slower', async ({ app }) => {
  await app.open({ records: [piece(2000, '7:10', { day: '2027-01-01' }), piece(2000, '7:00')] });
  await app.tap('tab-prs', 'pr-2000m');
  await expect(app.at('history-row')).toContainText([/PR.*7:00\.0/, /7:10\.0/]);
  await app.tap('history-row');
  await expect(app.at('detail-pr')).toHaveText('2,000 m PR');
  await app.tap('detail-delete');
  await app.expectAccessible();
  await app.tap('confirm-yes');
  await expect(app.at('history-row')).toHaveCount(1);
  await app.tap('nav-back');
  await expect(app.at('pr-2000m')).toContainText('7:10.0');
});

test('a bad value gets its range at its field, and all that was typed stays', async ({ app }) => {
  await app.open({ path: '/editor' });
  await app.keys('50>700');
  await app.tap('editor-save');
  await expect(app.at('editor-distance-error')).toHaveText('Distance must be 100–100,000 m.');
  await expect(app.at('editor-distance')).toHaveValue('50');
  await app.expectAccessible();
  await app.keys('2k');
  await expect(app.at('editor-time-suggestion')).toHaveText('Did you mean 7:00.0?');
  await app.tap('editor-time-suggestion');
  await expect(app.at('editor-split')).toHaveValue('1:45.0');
});

test('leaving a changed editor asks first', async ({ app }) => {
  await app.open();
  await app.tap('log-add', 'nav-back', 'log-add');
  await app.keys('5k');
  await app.tap('nav-back', 'confirm-no');
  await expect(app.at('editor-distance')).toHaveValue('5,000');
  await app.tap('nav-back', 'confirm-yes', 'log-add');
  await expect(app.at('editor-distance')).toHaveValue('');
});

test('a double tap on Save makes one piece', async ({ app }) => {
  await app.open({ path: '/editor' });
  await app.keys('2k>7:');
  await app.at('editor-save').dblclick();
  await expect(app.at('log-odometer')).toHaveText('2,000 m');
  await expect(app.at('log-row')).toHaveCount(1);
});

test('a piece takes a date, rates and notes, and can be edited', async ({ app }) => {
  await app.open({ path: '/editor' });
  await app.keys('5k>20:');
  await app.tap('editor-date', 'date-yesterday', 'editor-add-rate');
  await app.keys('22');
  await app.tap('editor-add-notes');
  await app.at('editor-notes').fill('<b>Easy</b>');
  await app.save();
  await expect(app.at('log-row')).toContainText('Yesterday');

  await app.tap('log-row');
  await expect(app.at('detail-rate')).toHaveText('22 spm');
  await expect(app.at('detail-notes')).toHaveText('<b>Easy</b>');
  await app.tap('detail-edit', 'editor-date');
  await app.at('date-picker').fill('2027-02-01T08:00');
  await expect(app.at('date-error')).toContainText('future');
  await app.at('date-picker').fill('2026-12-31T08:00');
  await app.tap('date-done', 'editor-time');
  await app.keys('19595');
  await app.save();
  await expect(app.at('log-row')).toContainText(/19:59\.5.*Thu 31 Dec/);
  await expect(app.at('log-week')).toHaveText('0 m');
});
