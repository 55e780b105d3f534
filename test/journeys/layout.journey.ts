/** Every screen, empty, full and in error, on the smallest phone. Pictures go to test-results/. */

import { EMPTY_PROFILE } from '@/rowing/athlete';
import { benchmarkGoal, weeklyGoal } from '@/rowing/goals';
import { ONE_SEASON, sampleLog } from '../../dev/sampleLog';
import { sampleLogbook } from '../../dev/sampleLogbook';
import { PRO } from '../../dev/standins/headless';
import { intervals, NOW, piece } from '../support/pieces';
import { expect, test } from './app';
import { layoutFaults, scaleText } from './layout';

const longest = piece(100_000, '10:04:56.7', {
  day: '2027-01-08',
  avgHr: 88,
  strokeRate: 20,
  dragFactor: 120,
  notes: 'Long day',
});
const longReps = intervals(
  [
    [15_000, '1:00:00'],
    [14_800, '1:00:00'],
  ],
  300,
  { id: 'set', day: '2027-01-07' },
);
const season = sampleLog(ONE_SEASON, NOW, 1);
const profile = { ...EMPTY_PROFILE, sex: 'f', birthYear: 1990, weightKg: 60 };
const FULL = {
  device: PRO,
  records: [
    ...season,
    longest,
    longReps,
    profile,
    weeklyGoal(250_000),
    benchmarkGoal('2000m', 4150),
  ],
};

/** `see` taps its way to a screen and checks it. */
const TOURS = {
  async 'a new phone'(app, see) {
    await app.open();
    await see();
    await see('log-add', 'editor-save');
    await see('editor-type-intervals');
    await see('nav-back', 'tab-prs');
    await see('pr-30min');
    await see('nav-back', 'prs-pace');
    await see('nav-back', 'tab-settings');
    await see('tab-trends');
    await see('unlock-buy');
    await see('trends-goals');
    for (const path of ['/profile', '/import', '/restore', '/privacy', '/piece/none'])
      await app.visit(path).then(() => see());
  },
  async 'the log and the editor'(app, see) {
    await app.open(FULL);
    await see();
    await see('log-row');
    await see('detail-delete');
    await see('confirm-no', 'detail-edit');
    await see('editor-date');
    await app.visit('/piece/set');
    await see();
    await see('detail-edit', 'editor-rep-1-options');
    await app.visit('/editor');
    await see('editor-type-test', 'editor-benchmark-2000m');
    await app.keys('700');
    await see('editor-save');
    await see('editor-time-suggestion', 'editor-history');
    await app.visit('/');
    await see('log-search');
  },
  async 'records and trends'(app, see, page) {
    await app.open(FULL);
    await see('tab-trends');
    await see('trends-period-month', 'trends-benchmark-10000m');
    await see('trends-goals');
    await see('goals-weekly-change');
    await see('nav-back', 'goals-benchmark-change');
    await see('nav-back', 'nav-back', 'tab-prs', 'prs-span-season');
    await see('prs-pace', 'pace-2k');
    await see('nav-back', 'pr-2000m');
    await see('history-start');
    await app.tap('timer-start');
    await page.clock.fastForward('01:54');
    await see('timer-lap');
    await see('timer-finish');
  },
  async settings(app, see) {
    await app.open({ ...FULL, path: '/settings' });
    await app.dev('dev-health-denied', 'dev-account-none');
    await see('settings-health');
    await see('settings-sync', 'sync-now');
    await see('settings-profile');
    await see('profile-weight');
    await see('number-save', 'nav-back', 'settings-widget');
    await see('nav-back', 'settings-export');
    await app.tap('nav-back', 'settings-import');
    await app.choose('import-pick', {
      'bank.csv': 'Date',
      'season.csv': sampleLogbook([
        longest,
        piece(2000, '6:30'),
        { ...longReps, startedAt: '2020-01-01T07:00:00' },
      ]),
    });
    await app.at('import-confirm').waitFor();
    await see();
    await app.tap('import-confirm');
    await app.at('import-result').waitFor();
    await see();
  },
};

for (const scale of [1, 2]) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`${name} at ${scale * 100}% text`, async ({ app, page }, { outputDir }) => {
      test.slow();
      await page.setViewportSize({ width: 320, height: 568 });
      await scaleText(page, scale);
      let step = 10;
      async function see(...taps) {
        await app.tap(...taps);
        await page.screenshot({ path: `${outputDir}/${step}.png` });
        expect.soft(await layoutFaults(page), `picture ${step++}`).toEqual([]);
        await app.expectAccessible();
      }
      await tour(app, see, page);
    });
  }
}
