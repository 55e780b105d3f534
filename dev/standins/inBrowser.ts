/** The stand-ins that the dev entry hands in and the dev panel works. */

import { standInBilling } from './billing';
import { standInFolder, type Shelf } from './cloud';
import { standInHealth } from './health';
import { inBrowser } from './kept';
import { standInWidget } from './widget';

const CLOUD = 'dev-cloud';

/** In Cache Storage, because localStorage has no room for ten years twice. */
const shelf: Shelf = {
  keys: async () =>
    (await (await caches.open(CLOUD)).keys()).map(({ url }) => new URL(url).pathname),
  get: async (key) => (await caches.match(key))?.text(),
  set: async (key, text) => (await caches.open(CLOUD)).put(key, new Response(text)),
  delete: async (key) => (await caches.open(CLOUD)).delete(key),
};

export const billing = standInBilling(inBrowser);
export const folder = standInFolder(shelf, inBrowser);
export const health = standInHealth(inBrowser);
export const widget = standInWidget(inBrowser);

export async function clearBrowser() {
  await caches.delete(CLOUD);
  localStorage.clear();
}
