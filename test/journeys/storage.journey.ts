import { ONE_SEASON, sampleLog } from '../../dev/sampleLog';
import { NOW, piece } from '../support/pieces';
import { expect, test } from './app';

test('a failed write says so, keeps the piece and is retried', async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.mend = () => (Storage.prototype.setItem = setItem);
    Storage.prototype.setItem = () => {
      throw new Error('full');
    };
  });
  await app.log('2000', '7:00');
  await expect(app.at('toast')).toContainText('Could not save');
  await expect(app.at('log-row')).toHaveCount(1);
  await app.expectAccessible();
  await page.evaluate(() => void window.mend());
  await app.tap('storage-retry');
  await expect(app.at('storage-unsaved')).toHaveCount(0);
  await page.reload();
  await expect(app.at('log-row')).toHaveCount(1);
});

test('damaged data is reported and newer data is not opened', async ({ app, page }) => {
  await app.open({ records: [piece(2000, '7:00', { id: 'a' })] });
  await page.evaluate(() => {
    localStorage.setItem('per500/v1/log/00', '[{"rec');
    localStorage.setItem('per500/v99/log/00', '[]');
  });
  await page.reload();
  await expect(app.at('storage-failed')).toContainText('Update Per500');
  await app.expectAccessible();
  await page.evaluate(() => localStorage.removeItem('per500/v99/log/00'));
  await app.tap('storage-retry');
  await expect(app.at('storage-damaged')).toBeVisible();
  await expect(app.at('log-row')).toHaveCount(1);
});

test('the dev panel loads ten years, of which few rows are mounted, and clears them', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('dev-open', 'dev-ten-years');
  await expect(app.at('toast')).toContainText('Loaded 3,000 pieces');
  await expect(app.at('log-row').first()).toBeVisible();
  await app.tap(
    'log-add',
    'keypad-5',
    'keypad-backspace',
    'nav-back',
    'tab-prs',
    'pr-2000m',
    'history-row',
  );
  await expect(app.at('detail')).toBeVisible();
  expect(await page.getByTestId(/^(log|history)-row$/).count()).toBeLessThanOrEqual(60);
  await app.tap('dev-open', 'dev-clear');
  await expect(app.at('log-empty')).toBeVisible();
});

test('a long log scrolls to its oldest piece, keeps its place after a delete, and can then be searched', async ({
  app,
  page,
}) => {
  const oldest = piece(1234, '5:00', { day: '2020-01-01' });
  await app.open({
    records: [
      ...sampleLog(ONE_SEASON, NOW, 1),
      piece(4321, '20:00', { day: '2020-01-02' }),
      oldest,
    ],
  });
  const row = (text) => app.at('log-row').filter({ hasText: text });
  await app.at('log-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(row('1,234 m · 5:00.0')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await row('1,234 m · 5:00.0').click();
  await app.tap('detail-delete', 'confirm-yes');
  await expect(row('4,321 m · 20:00.0')).toBeInViewport();
  await app.tap('log-search');
  await app.at('log-search-input').fill('4321');
  await expect(app.at('log-row')).toHaveCount(1);
});
