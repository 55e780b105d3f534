/** The stand-ins that the dev entry hands in and the dev panel works. */

import { standInBilling } from './billing';
import { inBrowser } from './kept';

export const billing = standInBilling(inBrowser);
