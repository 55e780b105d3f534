import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { run } from './run';

const CONFIG_INPUTS = ['app.config.js', 'package.json', 'assets', 'modules', 'plugins'];

const MODULES = {
  apple: ['StoreBillingModule'],
  android: ['app.per500.billing.StoreBillingModule'],
};

export function checkAutolinking() {
  for (const [platform, modules] of Object.entries(MODULES)) {
    const linked = run('expo-modules-autolinking', ['resolve', '-p', platform, '--json']);
    for (const name of modules) assert.ok(linked.includes(`"${name}"`), `${name} is not linked.`);
  }
}

/** Generates both native projects in a copy of the app, and checks what the config put in them. */
export function checkPrebuild(scratch: string) {
  const root = join(scratch, 'app');
  for (const input of CONFIG_INPUTS) cpSync(input, join(root, input), { recursive: true });
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
  run('expo', ['prebuild', '--no-install'], root);
  const read = (path: string) => readFileSync(join(root, path), 'utf8');

  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
  assert.match(read('ios/Per500/Info.plist'), /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/);
}
