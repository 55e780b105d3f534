/** `npm run screenshots` takes the README's pictures again. */

import { chromium } from '@playwright/test';
import { EMPTY_PROFILE } from '@/rowing/athlete';
import { weeklyGoal } from '@/rowing/goals';
import { fillStorage, findChromium, serveApp } from './browser';
import { sampleLog } from './sampleLog';
import { PRO, storedValues } from './standins/headless';

const NOW = new Date(2027, 0, 8, 12).getTime();

async function main() {
  const { url, close } = await serveApp();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
  });
  await page.clock.setFixedTime(NOW);
  const log = sampleLog({ count: 500, days: 730 }, NOW, 7);
  await fillStorage(
    page,
    url,
    await storedValues([...log, weeklyGoal(45_000), { ...EMPTY_PROFILE, weightKg: 78 }], PRO),
  );

  async function take(name: string, path: string, keys = '') {
    await page.goto(url + path);
    await page.getByRole('heading').first().waitFor();
    await page.waitForTimeout(500);
    await page.keyboard.type(keys);
    await page.screenshot({
      path: `docs/screens/${name}.png`,
      style: '[data-testid=dev-open] { display: none }',
    });
  }

  await take('log', '/');
  await take('piece', `/piece/${log.find(({ reps }) => reps.length === 4)?.id}`);
  await take('trends', '/trends');
  await take('editor', '/editor', '10000\n41274');
  await browser.close();
  close();
}

void main();
