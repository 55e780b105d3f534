/** What the journeys, the benchmark and the screenshots need to open the exported app. */

import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import sirv from 'sirv';
import which from 'which';

const BROWSERS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

export function findChromium(): string {
  const named = process.env.CHROMIUM_PATH;
  const found = (named ? [named] : BROWSERS)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (found) return found;
  console.error('No Chromium or Chrome found: put one on PATH, or name it in CHROMIUM_PATH.');
  process.exit(1);
}

/** Serves `npm run build:web`'s output on a free loopback port. */
export async function serveApp() {
  const server = createServer(sirv('dev/dist', { single: true, dotfiles: true }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}

/** Replaces what the app has stored in a page, without starting the app. */
export async function fillStorage(page: Page, url: string, values: Map<string, string>) {
  const blank = { contentType: 'text/html', body: '<link rel="icon" href="data:,">' };
  await page.route(`${url}/`, (route) => route.fulfill(blank), { times: 1 });
  await page.goto(url);
  await page.evaluate(
    (pairs) => {
      localStorage.clear();
      for (const [key, value] of pairs) localStorage.setItem(key, value);
    },
    [...values],
  );
}
