import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { run } from './run';

const LANGUAGES = { swift: 'swift', kotlin: 'kt' };

/** A parse error, or a token that the parser had to make up. */
const ruleFor = (language: string) =>
  JSON.stringify({
    id: 'syntax',
    language,
    rule: {
      any: [{ kind: 'ERROR' }, { kind: 'source_file', has: { regex: '^$', stopBy: 'end' } }],
    },
  });

/** Syntax only: nothing here compiles. A planted error shows that the check still finds one. */
export function checkNativeSyntax(scratch: string) {
  for (const [language, extension] of Object.entries(LANGUAGES)) {
    const planted = join(scratch, `Planted.${extension}`);
    writeFileSync(planted, 'class Planted { call(1, }');
    const found = run('ast-grep', [
      'scan',
      '--json',
      '--inline-rules',
      ruleFor(language),
      '.',
      planted,
    ]);
    const files = new Set(JSON.parse(found).map(({ file }: { file: string }) => file));
    assert.deepEqual([...files], [planted]);
  }
}
