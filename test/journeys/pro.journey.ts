import { weeklyGoal } from '@/rowing/goals';
import { piece } from '../support/pieces';
import { expect, test } from './app';

test('Trends is locked until the purchase, which lands there', async ({ app, page }) => {
  await app.open();
  await app.tap('tab-trends');
  await expect(app.at('unlock-buy')).toContainText('$9.99');
  await app.expectAccessible();
  await app.tap('unlock-buy');
  await expect(app.at('trends-empty')).toContainText('Log pieces to see trends');
  await app.dev('dev-store-unreachable');
  await page.reload();
  await app.tap('tab-settings', 'settings-restore-purchase');
  await expect(app.at('settings-restore-purchase')).toContainText('try again');
  await expect(app.at('settings-unlocked')).toBeVisible();
});

test('the gate holds for a deep link', async ({ app }) => {
  await app.open();
  for (const path of ['/goals', '/goals/weekly', '/goals/benchmark', '/profile']) {
    await app.visit(path);
    await expect(app.at('unlock-sheet')).toBeVisible();
  }
  await app.tap('unlock-buy');
  await expect(app.at('profile-class')).toContainText('—');
});

test('a cancelled purchase says nothing, and a store out of reach says so', async ({ app }) => {
  await app.open({ path: '/trends' });
  await app.dev('dev-store-unreachable');
  await app.tap('unlock-buy');
  await expect(app.at('unlock-message')).toContainText('could not be reached');
  await app.dev('dev-store-cancels');
  await app.tap('unlock-buy');
  await expect(app.at('unlock-message')).toHaveCount(0);
  await expect(app.at('unlock-sheet')).toBeVisible();
});

test('a pending purchase unlocks when it completes', async ({ app }) => {
  await app.open({ path: '/trends' });
  await app.dev('dev-store-pends');
  await app.tap('unlock-buy');
  await expect(app.at('unlock-pending')).toBeVisible();
  await app.dev('dev-purchase-owned');
  await expect(app.at('trends-empty')).toBeVisible();
});

test('Restore finds nothing, then the purchase after a reinstall', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await app.tap('settings-unlock', 'unlock-restore');
  await expect(app.at('unlock-message')).toContainText('no purchase');
  await app.tap('unlock-buy');
  await expect(app.at('settings-unlocked')).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('per500/v1/settings'));
  await page.reload();
  await expect(app.at('settings-unlocked')).toBeVisible();
  await app.tap('settings-restore-purchase');
  await expect(app.at('settings-restore-purchase')).toContainText('confirmed');
});

test('a refund locks Pro and loses nothing', async ({ app }) => {
  await app.open({ records: [piece(15_000, '1:00:00'), weeklyGoal(30_000)] });
  await app.dev('dev-purchase-owned');
  await expect(app.at('log-ring')).toHaveText('50%');
  await app.dev('dev-purchase-revoked');
  await expect(app.at('log-ring')).toHaveCount(0);
  await app.tap('tab-trends', 'unlock-buy', 'tab-log');
  await expect(app.at('log-ring')).toHaveText('50%');
});
