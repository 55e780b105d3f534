import { weeklyGoal } from '@/rowing/goals';
import { expect, test } from './app';

async function expectHeld(app, what, text) {
  await app.tap('dev-open');
  await expect(app.at(`dev-${what}-holds`)).toContainText(text);
  await app.tap('dev-close');
}

test('permission is asked by the toggle alone, and then pieces are written', async ({ app }) => {
  await app.open();
  await app.log('1000', '4:00');
  await expectHeld(app, 'health', '0 workouts · asked 0');
  await app.tap('tab-settings', 'settings-health', 'tab-log');
  await app.log('2000', '7:00');
  await expectHeld(app, 'health', /1 workout · asked 1.*2,000 m/s);
});

test('a denial, then or later, turns the toggle off and links to settings', async ({
  app,
  page,
}) => {
  await app.open({ path: '/settings' });
  await app.tap('settings-health');
  await expect(app.at('settings-health')).toBeChecked();
  await app.dev('dev-health-denied');
  await page.reload();
  await expect(app.at('settings-health')).not.toBeChecked();
  await app.tap('settings-health', 'health-open-settings');
  await expect(app.at('settings-health')).not.toBeChecked();
  await expectHeld(app, 'health', 'settings opened 1');

  await app.dev('dev-health-unavailable');
  await app.tap('settings-health');
  await expect(app.at('health-notice')).toContainText('not available');
});

test('a failed write is retried after a restart', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await app.dev('dev-health-fail');
  await app.tap('settings-health', 'tab-log');
  await app.log('2000', '7:00');
  await app.dev('dev-health-succeed');
  await expectHeld(app, 'health', '0 workouts');
  await page.reload();
  await expectHeld(app, 'health', '1 workout');
});

test('the widget follows the unlock and the log', async ({ app }) => {
  await app.open({ records: [weeklyGoal(30_000)] });
  await expectHeld(app, 'widget', 'Unlock to use');
  await app.tap('tab-settings', 'settings-widget', 'unlock-buy');
  await expect(app.at('widget-preview')).toContainText('This week0 m');
  await app.tap('nav-back', 'tab-log');
  await app.log('5000', '20:00');
  await expectHeld(app, 'widget', '5,000 m · 25,000 m to your goal');
});
