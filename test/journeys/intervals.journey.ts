import { intervals, piece } from '../support/pieces';
import { expect, test } from './app';

test('4 × 500 m totals 2,000 m and is no 2k PR', async ({ app }) => {
  await app.open({ path: '/editor' });
  await app.tap('editor-type-intervals');
  await app.keys('4>500>60>1500');
  await app.tap('editor-fill');
  await expect(app.at('editor-summary')).toContainText(/2,000 m.*7:20\.0.*1:50\.0/);
  await app.save();
  await app.tap('tab-prs');
  await expect(app.at('pr-2000m')).toContainText('—');
});

test('a pyramid is typed, reordered by drag and by button, and trimmed', async ({ app, page }) => {
  await app.open({ path: '/editor' });
  await app.tap('editor-type-intervals');
  await page.keyboard.type('5\n\n90\n250\n500\n500\n1450\n750\n2450\n');
  // The list can be dragged once it has measured its new rows.
  await page.waitForTimeout(1000);
  await app.at('editor-rep-1-handle').hover();
  const target = await app.at('editor-rep-3-handle').boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(400);
  await page.mouse.move(target.x + 20, target.y + 25, { steps: 15 });
  await page.waitForTimeout(300);
  await page.mouse.up();
  await expect(app.at('editor-rep-3-distance')).toHaveValue('250');

  await app.tap('editor-rep-5-options', 'editor-rep-5-remove', 'editor-rep-2-options');
  await app.keys('2:');
  await app.tap('editor-rep-2-up', 'editor-save');
  await expect(app.at('confirm-sheet')).toContainText('Drop 1 rep with no result?');
  await app.tap('confirm-yes', 'log-row');
  await expect(app.at('detail-rep')).toContainText([
    /1:50\.0263 W750 m.*rest 2:00/,
    /500 m.*rest 1:30/,
    /250 m/,
  ]);
});

test('the focused rep stays in view above the keypad', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ path: '/editor' });
  await app.tap('editor-type-intervals');
  await app.keys('12>5h>');
  for (let rep = 1; rep <= 12; rep++) {
    await app.keys('>');
    await expect(app.at(`editor-rep-${rep}-time`)).toBeFocused();
    await expect(app.at(`editor-rep-${rep}-time`)).toBeInViewport({ ratio: 0.99 });
  }
});

test('Row again brings the plan, hints at last time and compares with it', async ({ app }) => {
  await app.open({
    records: [
      intervals(
        [
          [500, '1:45.2'],
          [500, '1:46.0'],
        ],
        120,
      ),
    ],
  });
  await app.tap('log-row', 'detail-again');
  await expect(app.at('editor-rep-2-time')).toHaveAttribute('placeholder', '1:46.0');
  await app.tap('editor-save');
  await expect(app.at('editor-set-error')).toContainText('at least two reps');
  await app.keys('1446>1450');
  await expect(app.at('editor-vs-last')).toHaveText('−0.8 s /500 m');
  await app.tap('editor-history');
  await expect(app.at('history-row')).toHaveCount(1);
  await app.tap('nav-back');
  await app.save();

  await app.tap('log-row');
  await expect(app.at('detail-history')).toContainText('Best of 2 attempts');
  expect(await app.download('detail-share')).toContain('1. 500 m · 1:44.6');
  await app.tap('detail-history');
  await expect(app.at('history-row')).toContainText([/Best/, /\+0\.8 s/]);
});

test('Save and add another keeps the date', async ({ app }) => {
  await app.open({ path: '/editor' });
  await app.keys('2k>9:');
  await app.tap('editor-date', 'date-yesterday', 'editor-save-another');
  await expect(app.at('editor-distance')).toHaveValue('');
  await app.keys('5k>20:');
  await app.tap('editor-add-drag');
  await app.keys('120');
  await app.save();
  await expect(app.at('log-row')).toContainText([/5,000 m.*Yesterday/, /2,000 m.*Yesterday/]);
  await app.tap('log-row');
  await expect(app.at('detail-drag')).toHaveText('120');
});

test('a run of past days is typed in with one tap for each date', async ({ app, page }) => {
  await app.open({ path: '/editor' });
  await app.tap('editor-date');
  await app.at('date-picker').fill('2027-01-06T18:00');
  await app.tap('date-done');
  for (const title of ['Wed 6 Jan', 'Yesterday']) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await app.keys('5k>20:');
    await app.tap('editor-save-another');
    await expect(app.at('editor-distance')).toHaveValue('');
    await app.tap('editor-next-day');
  }
  await expect(app.at('editor-date')).toContainText('Now');
});

test('a half-typed piece survives the app being killed', async ({ app }) => {
  await app.open({ path: '/editor' });
  await app.keys('6k>241');
  await app.visit('/');
  await app.tap('log-draft');
  await expect(app.at('editor-distance')).toHaveValue('6,000');
  await app.tap('editor-start-over');
  await expect(app.at('editor-distance')).toHaveValue('');
  await app.keys('6k>24:');
  await app.save();
  await expect(app.at('log-draft')).toHaveCount(0);
});

test('search gives the count and meters of what matches', async ({ app }) => {
  await app.open({
    records: [
      piece(2000, '7:00'),
      piece(2000, '8:10'),
      piece(7214, '30:00', { notes: 'Sore back' }),
    ],
  });
  await app.tap('log-search');
  await app.at('log-search-input').fill('2k');
  await expect(app.at('log-search-summary')).toHaveText('2 pieces · 4,000 m');
  await app.at('log-search-input').fill('sore');
  await expect(app.at('log-row')).toContainText(['7,214 m']);
});
