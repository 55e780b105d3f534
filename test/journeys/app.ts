import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { fillStorage } from '../../dev/browser';
import { storedValues } from '../../dev/standins/headless';
import { NOW } from '../support/pieces';

const KEYS = {
  ':': 'colon',
  '.': 'point',
  '>': 'next',
  '<': 'backspace',
  h: 'hundred',
  k: 'thousand',
};

/** Uses the app as a rower would, and counts the taps. */
function drive(page) {
  const app = {
    taps: 0,
    /** Screens behind the top one stay mounted, so only what shows is matched. */
    at: (id) => page.getByTestId(id).filter({ visible: true }),

    async open({ records = [], device = {}, path = '/', now = NOW } = {}) {
      await page.clock.install({ time: now });
      await fillStorage(page, process.env.APP_URL, await storedValues(records, device));
      await app.visit(path);
    },
    async visit(path) {
      await page.goto(process.env.APP_URL + path);
      await page.getByRole('heading').first().waitFor();
    },
    async tap(...ids) {
      for (const id of ids) {
        await app.at(id).first().click();
        app.taps++;
      }
    },
    /** Taps the keypad: `>` is Next, `<` is backspace, `h` is 00 and `k` is 000. */
    keys: (text) => app.tap(...[...text].map((key) => `keypad-${KEYS[key] ?? key}`)),
    async save() {
      await app.tap('editor-save');
      await expect(app.at('log-odometer')).toBeVisible();
    },
    async log(distance, time) {
      await app.tap('log-add');
      await app.at('editor-distance').fill(distance);
      await app.at('editor-time').fill(time);
      await app.save();
    },
    async choose(button, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(button)]);
      await chooser.setFiles(
        Object.entries(files).map(([name, text]) => ({
          name,
          mimeType: 'text/csv',
          buffer: Buffer.from(text),
        })),
      );
    },
    async download(button) {
      const [file] = await Promise.all([page.waitForEvent('download'), app.tap(button)]);
      return readFileSync(await file.path(), 'utf8');
    },
    async dev(...ids) {
      await app.tap('dev-open', ...ids, 'dev-close');
    },
    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      ).toEqual([]);
    },
  };
  return app;
}

/** Every journey ends with a clean console and no axe violation. */
export const test = base.extend({
  app: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    const app = Object.assign(drive(page), { errors });
    await use(app);
    await app.expectAccessible();
    expect(errors).toEqual([]);
  },
});

export { expect };
