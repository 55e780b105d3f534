/** The stand-ins that the dev entry hands in and the dev panel works. */

import { standInBilling } from './billing';
import { standInHealth } from './health';
import { inBrowser } from './kept';
import { standInWidget } from './widget';

export const billing = standInBilling(inBrowser);
export const health = standInHealth(inBrowser);
export const widget = standInWidget(inBrowser);
