import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { run } from './run';

const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Exports the release entry for both phones and checks what went into each bundle. */
export function checkBundles(scratch: string) {
  const out = join(scratch, 'export');
  run('expo', [
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    out,
  ]);

  for (const platform of ['ios', 'android']) {
    const folder = join(out, '_expo/static/js', platform);
    const sources = readdirSync(folder)
      .filter((file) => file.endsWith('.map'))
      .flatMap((file): string[] => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources)
      .filter((source) => !source.includes('node_modules'));
    assert.ok(
      sources.includes(`/platform/phone.${platform}.ts`),
      `${platform} lacks its real services.`,
    );
    const unshipped = sources.filter((source) => /^\/(dev|test)\/|\.test\./.test(source));
    assert.deepEqual(unshipped, [], `The ${platform} bundle holds ${unshipped.join(', ')}.`);
  }
}
