import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundles } from './bundles';

const scratch = mkdtempSync(join(tmpdir(), 'per500-'));
try {
  for (const check of [checkBundles]) {
    check(scratch);
    console.log(`${check.name}: ok`);
  }
} finally {
  rmSync(scratch, { recursive: true });
}
