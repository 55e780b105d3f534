import { piece } from '../support/pieces';
import { expect, test } from './app';

test('a rendering error shows a screen that offers export', async ({ app, page }) => {
  await app.open({ records: [piece(2000, '7:00.3')], path: '/prs' });
  await page.evaluate(() => {
    // The pace guide takes this logarithm to estimate a 10k from a 2k.
    const { log2 } = Math;
    window.mend = () => (Math.log2 = log2);
    Math.log2 = (ratio) => {
      if (ratio === 5) throw new Error('Planted');
      return log2(ratio);
    };
  });
  await app.tap('prs-pace');
  expect(await app.download('export-pieces')).toContain('2000,420.3');
  await app.expectAccessible();
  expect(app.errors.splice(0)).toEqual([expect.stringContaining('Planted')]);

  await page.evaluate(() => void window.mend());
  await app.tap('crashed-retry');
  await expect(app.at('crashed')).toHaveCount(0);
});

test('with sync off the app makes no request and never touches the cloud', async ({
  app,
  page,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url().replace(process.env.APP_URL, '')));
  page.on('websocket', (socket) => requests.push(socket.url()));
  await app.open();
  await app.tap('tab-trends', 'unlock-buy', 'tab-settings', 'settings-health', 'tab-log');
  await app.log('2000', '7:00');
  await app.tap('log-row', 'nav-back', 'tab-prs', 'prs-timer', 'timer-start');
  await page.clock.fastForward('25:00:00');
  const ownFiles = /^\/(?:_expo\/static\/.*\.js|assets\/.*\.ttf)?$/;
  expect(requests.length).toBeGreaterThan(2);
  expect(requests.filter((path) => !ownFiles.test(path))).toEqual([]);
  expect(await page.evaluate(() => caches.keys())).toEqual([]);
});

test('the keyboard alone logs a piece, buys Pro, opens a chart point and deletes it', async ({
  app,
  page,
}) => {
  async function press(...ids) {
    for (const id of ids) {
      const target = app.at(id).first();
      for (
        let tabs = 0;
        tabs < 60 && !(await target.evaluate((node) => node.matches(':focus')));
        tabs++
      ) {
        await page.keyboard.press('Tab');
        expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
      }
      await expect(target).toBeFocused();
      await page.keyboard.press('Enter');
    }
  }
  await app.open();
  await press('log-add');
  await expect(app.at('editor-distance')).toBeFocused();
  await page.keyboard.type('2000\n7003\n');
  await press(
    'editor-save',
    'tab-trends',
    'unlock-buy',
    'trends-period-month',
    'trends-point',
    'detail-delete',
  );
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await press('detail-delete', 'confirm-yes');
  await expect(app.at('trends-empty')).toBeVisible();
});
