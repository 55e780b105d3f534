import { PRO } from '../../dev/standins/headless';
import { piece } from '../support/pieces';
import { expect, test } from './app';

async function setNumber(app, row, text) {
  await app.tap(row);
  await app.at('number-input').fill(text);
  await app.tap('number-save');
}

test('a woman of 60 kg and 30 years gets her class, zones and adjusted split', async ({ app }) => {
  await app.open({ device: PRO, records: [piece(2000, '7:00', { avgHr: 166 })] });
  await app.tap('tab-settings', 'settings-profile', 'profile-sex-f');
  await setNumber(app, 'profile-weight', '60');
  await setNumber(app, 'profile-birth-year', '1997');
  await expect(app.at('profile-class')).toContainText('Lightweight');
  await expect(app.at('profile-max-heart-rate')).toContainText('187');
  await expect(app.at('profile-z2')).toContainText('112–131');
  await app.tap('nav-back', 'tab-log', 'log-row');
  await expect(app.at('detail-adjusted')).toContainText('1:29.6');
  await expect(app.at('detail-heart')).toHaveText('166 Z4');
  await app.tap('detail-edit');
  await expect(app.at('editor-adjusted')).toContainText('1:29.6');
  await expect(app.at('editor-heart')).toHaveText('166 Z4');
});

test('weight is free, and switching units never changes it', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await setNumber(app, 'settings-weight', '7');
  await expect(app.at('number-error')).toHaveText('Weight must be 20–250 kg.');
  await app.at('number-input').fill('74,96');
  await app.tap('number-save', 'settings-units-lb');
  await expect(app.at('settings-weight')).toContainText('165.3 lb');
  await app.tap('settings-weight', 'number-save', 'settings-units-kg');
  expect(await page.evaluate(() => Object.values(localStorage).join())).toContain(
    '"weightKg":74.96,',
  );
  await expect(app.at('settings-version')).toContainText(/\d+\.\d+\.\d+/);
});

test('a bar gives its total, and a point opens its piece', async ({ app }) => {
  const records = [
    piece(2000, '8:30'),
    piece(2000, '7:00', { type: 'test', day: '2026-12-29' }),
    piece(6000, '25:00', { day: '2027-01-02' }),
    piece(2000, '7:20', { type: 'test', day: '2026-09-01' }),
  ];
  await app.open({ device: PRO, records, path: '/trends' });
  await expect(app.at('trends-change')).toHaveText('−75%');
  await expect(app.at('trends-so-far')).toHaveText('±0% on last week up to Friday');
  await app.at('trends-bar').nth(-2).click();
  await expect(app.at('trends-picked')).toHaveText('8,000 mLast week');
  await app.tap('trends-earlier');
  await expect(app.at('trends-earlier')).toBeDisabled();
  await app.tap('trends-period-month');
  await expect(app.at('trends-change')).toHaveText('+300%');

  await expect(app.at('trends-point')).toHaveCount(3);
  await app.tap('trends-tests-only');
  await expect(app.at('trends-point')).toHaveCount(2);
  await app.tap('trends-point');
  await expect(app.at('detail-time')).toHaveText('7:20.0');
});

test('goals are set, changed and cleared', async ({ app }) => {
  await app.open({ device: PRO, records: [piece(2000, '7:00.3')], path: '/trends' });
  await app.tap('trends-goals', 'goals-weekly-set');
  await app.keys('20k');
  await app.tap('goal-save', 'goals-weekly-change');
  await app.keys('8k');
  await app.tap('goal-save');
  await expect(app.at('goals-weekly')).toContainText(/25%.*6,000 m to your goal/);
  await app.tap('goals-weekly-clear', 'goals-benchmark-set');
  await app.keys('655');
  await app.tap('goal-save', 'goal-target-suggestion', 'goal-save');
  await expect(app.at('goals-benchmark')).toContainText(/1:43\.7.*313.*5\.3 s to go/);
  await expect(app.at('goals-weekly-set')).toBeVisible();

  await app.visit('/timer');
  await app.tap('timer-start');
  await expect(app.at('timer-target')).toHaveText('Goal pace 1:43.7 /500 m');
});
