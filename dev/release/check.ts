import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundles } from './bundles';
import { checkNativeSyntax } from './nativeSyntax';
import { checkAutolinking, checkPrebuild } from './prebuild';

const scratch = mkdtempSync(join(tmpdir(), 'per500-'));
try {
  for (const check of [checkNativeSyntax, checkAutolinking, checkPrebuild, checkBundles]) {
    check(scratch);
    console.log(`${check.name}: ok`);
  }
} finally {
  rmSync(scratch, { recursive: true });
}
