import { PRO } from '../../dev/standins/headless';
import { piece } from '../support/pieces';
import { expect, test } from './app';

// Chromium reports offline on a machine with only loopback, so the journeys say what it reports.
test.beforeEach(({ page }) =>
  page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { get: () => !window.airplaneMode }),
  ),
);

async function setAirplaneMode(page, on) {
  await page.context().setOffline(on);
  await page.evaluate((offline) => {
    window.airplaneMode = offline;
    window.dispatchEvent(new Event(offline ? 'offline' : 'online'));
  }, on);
}

async function expectSynced(app) {
  await app.tap('tab-settings');
  await expect(app.at('sync-status')).toContainText('No changes waitingLast sync: Today');
  await app.tap('tab-log');
}

async function become(app, page, phone) {
  await Promise.all([page.waitForEvent('load'), app.tap('dev-open', `dev-phone-${phone}`)]);
}

test('in airplane mode a piece saves, the week updates and sync is paused', async ({
  app,
  page,
}) => {
  await app.open({ device: PRO });
  await app.tap('tab-settings', 'settings-sync');
  await expectSynced(app);
  await setAirplaneMode(page, true);
  await app.log('5000', '20:00');
  await expect(app.at('log-week')).toHaveText('5,000 m');
  await app.tap('tab-settings');
  await expect(app.at('sync-status')).toContainText(/Sync paused.*offline.*1 change waiting/s);
  await app.expectAccessible();
  await setAirplaneMode(page, false);
  await expectSynced(app);
});

test('two phones exchange a new piece, an edit and a delete', async ({ app, page }) => {
  await app.open({ records: [piece(2000, '7:00'), piece(6000, '24:00')], path: '/settings' });
  await app.tap('settings-sync', 'unlock-buy');
  await expectSynced(app);

  await app.at('log-row').last().click();
  await app.tap('detail-edit', 'editor-add-rate', 'keypad-3');

  await become(app, page, 'second');
  await expect(app.at('log-empty')).toBeVisible();
  await app.tap('tab-settings', 'settings-sync');
  await expectSynced(app);
  await app.tap('log-row', 'detail-delete', 'confirm-yes', 'log-row', 'detail-edit', 'editor-time');
  await app.keys('6590');
  await app.save();
  await app.log('5000', '20:00');
  await expectSynced(app);

  await become(app, page, 'first');
  await expect(app.at('log-row')).toContainText(['5,000 m', '2,000 m · 6:59.0']);
  await app.tap('log-draft');
  await expect(app.at('editor-stale')).toContainText('changed on another phone');
  await app.tap('editor-start-over');
  await expect(app.at('editor-time')).toHaveValue('6:59.0');
  await app.tap('nav-back', 'tab-settings', 'settings-sync', 'tab-log');
  await expect(app.at('log-odometer')).toHaveText('7,000 m');
});

test('each pause names its cause, and another account is asked about', async ({ app }) => {
  await app.open({ records: [piece(2000, '7:00')], device: PRO, path: '/settings' });
  await app.dev('dev-account-none', 'dev-space-full');
  await app.tap('settings-sync');
  await expect(app.at('sync-status')).toContainText('not signed in');
  await app.dev('dev-account-first');
  await expect(app.at('sync-status')).toContainText('is full');
  await app.dev('dev-network-offline', 'dev-space-free');
  await expect(app.at('sync-status')).toContainText('offline');
  await app.dev('dev-account-second', 'dev-network-online');
  await expect(app.at('sync-status')).toContainText('account has changed');
  await app.tap('sync-agree');
  await expectSynced(app);
});
