import { NOW, piece } from '../support/pieces';
import { expect, test } from './app';

/** In a browser the real haptics and keep-awake libraries end in these two calls. */
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.cues = [];
    navigator.vibrate = (pattern) => window.cues.push(pattern.length > 1 ? 'buzz' : 'tap');
    navigator.wakeLock.request = async () => {
      window.cues.push('awake');
      return { release: () => window.cues.push('released') };
    };
  }),
);

/** Holds the phone's clock at this many seconds after the countdown. */
const rowTo = (page, seconds) => page.clock.setFixedTime(NOW + 10_000 + seconds * 1000);
const cues = (page) => expect.poll(() => page.evaluate(() => window.cues));

async function start(app, page, benchmark, records = []) {
  await app.open({ records, path: '/prs' });
  await rowTo(page, -10);
  await app.tap('prs-timer', `timer-benchmark-${benchmark}`, 'timer-start');
  await expect(app.at('timer-clock')).toHaveText('10');
}

test('a 2,000 m test, from the countdown to the PR toast', async ({ app, page }) => {
  await start(app, page, '2000m', [piece(2000, '7:00.3')]);
  await rowTo(page, 103.8);
  await app.tap('timer-lap');
  await expect(app.at('timer-lap-row')).toHaveText('500 m−1.2 s1:43.8');
  await app.expectAccessible();
  await rowTo(page, 419.1);
  await app.tap('timer-finish');
  await expect(app.at('editor-time')).toHaveValue('6:59.1');
  await cues(page).toEqual(['awake', 'buzz', 'tap', 'buzz', 'released']);

  await app.tap('editor-save');
  await expect(app.at('editor-time-error')).toContainText('confirm this time');
  await app.keys('6587');
  await app.save();
  await expect(app.at('toast')).toContainText(/New PR: 2,000 m.*6:58\.7/);
  await app.tap('log-row');
  await expect(app.at('detail-source')).toHaveText('Rowed with the timer');
  await expect(app.at('detail-notes')).toHaveText('500 m: 1:43.8');
});

test('a 30 min test survives a kill and stops at exactly 30:00.0', async ({ app, page }) => {
  await start(app, page, '30min');
  await rowTo(page, 600);
  await app.visit('/');
  await expect(app.at('timer-clock')).toHaveText('20:00.0');
  await rowTo(page, 2500);
  await expect(app.at('editor-time')).toHaveValue('30:00.0');
  await app.keys('7214');
  await app.save();
  await expect(app.at('toast')).toContainText('New PR: 30 min');
  await app.tap('log-row');
  await expect(app.at('detail-time')).toHaveText('30:00.0');
  await expect(app.at('detail-source')).toHaveText('Rowed with the timer');
});

test("a Finish is taken back, and the monitor's split replaces the stopwatch", async ({
  app,
  page,
}) => {
  await start(app, page, '1000m');
  await rowTo(page, 100);
  await app.tap('timer-finish');
  await rowTo(page, 211);
  await app.tap('editor-resume');
  await expect(app.at('timer-clock')).toHaveText('3:31.0');
  await app.tap('timer-finish', 'editor-split');
  await app.keys('1450');
  await expect(app.at('editor-time')).toHaveValue('3:30.0');
});

test('the stopwatch is confirmed with one tap, even after a stray key', async ({ app, page }) => {
  await start(app, page, '500m');
  await rowTo(page, 95.5);
  await app.tap('timer-finish', 'keypad-8', 'editor-confirm-time');
  await app.save();
  await expect(app.at('log-row')).toContainText('500 m · 1:35.5');
});

test('leaving asks first, and discarding lets the screen sleep', async ({ app, page }) => {
  await start(app, page, '5000m');
  await page.goBack();
  await app.tap('confirm-no', 'nav-back', 'confirm-yes');
  await expect(app.at('pr-5000m')).toBeVisible();
  await cues(page).toEqual(['awake', 'released']);
});

test('the board switches to the season, and history marks old PRs', async ({ app }) => {
  const days = { '7:10': '2025-03-01', '7:00': '2026-04-30', '7:04.5': '2026-05-01' };
  await app.open({
    records: Object.entries(days).map(([time, day]) => piece(2000, time, { day })),
    path: '/prs',
  });
  await app.tap('prs-span-season');
  await expect(app.at('pr-2000m')).toContainText('7:04.5');
  await expect(app.at('prs-season')).toContainText('2,000 m');
  await app.tap('pr-2000m');
  await expect(app.at('history-row')).toContainText([/2026\+4\.5 s/, /2026PR/, /Was PR\+10\.0 s/]);
  await app.tap('history-start');
  await expect(app.at('timer-benchmark-2000m')).toBeChecked();
});

test('the pace guide converts, calculates and estimates', async ({ app }) => {
  await app.open({ records: [piece(2000, '8:00')], path: '/prs' });
  await app.tap('prs-pace', 'pace-convert-split');
  await app.keys('2:');
  await expect(app.at('pace-convert-watts')).toHaveValue('203');
  await app.tap('pace-distance');
  await app.keys('5k>20:');
  await expect(app.at('pace-split')).toHaveValue('2:00.0');
  await app.tap('pace-convert-watts');
  await app.keys('179');
  await expect(app.at('pace-convert-split')).toHaveValue('2:05.0');
  await expect(app.at('pace-plus-5')).toContainText('2:05.0179 W');
  await expect(app.at('pace-estimate-1000m')).toContainText('Estimate3:50.0');
});
