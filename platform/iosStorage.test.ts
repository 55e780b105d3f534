import { describe, expect, test } from 'vitest';
import { savePiece } from '@/state/pieces';
import { idsIn, openPhone } from '../test/support/phone';
import { piece } from '../test/support/pieces';
import { iosStorage } from './iosStorage';

/** AsyncStorage's iOS half: a manifest, held in memory, of short values and of keys that have a file. */
function launch(disk) {
  const manifest = new Map(disk.manifest);
  return {
    getAllKeys: async () => [...manifest.keys()],
    async multiGet(keys) {
      if (disk.failing !== 'reads')
        return keys.map((key) => [
          key,
          manifest.has(key) ? (manifest.get(key) ?? disk.files.get(key)) : null,
        ]);
      for (const key of keys) if (manifest.get(key) === null) manifest.delete(key);
      throw new Error('unreadable');
    },
    async multiSet(pairs) {
      let changed = false;
      for (const [key, value] of pairs) {
        const inline = value.length <= 1024;
        changed ||= inline || manifest.get(key) !== null;
        manifest.set(key, inline ? value : null);
        disk.files.set(key, inline ? null : value);
      }
      if (!changed) return;
      if (disk.failing === 'manifest') throw new Error('full');
      disk.manifest = new Map(manifest);
    },
  };
}

const long = piece(2000, '7:00', { id: 'a', notes: 'x'.repeat(1000) });

describe.each([
  ['keeps the piece', iosStorage, ['a']],
  ['would lose it unwrapped', (bare) => bare, []],
])('storage on iOS %s', (_, wrap, ids) => {
  const newDisk = () => ({ manifest: new Map(), files: new Map(), failing: null });
  const open = (disk) => openPhone({ storage: wrap(launch(disk)) });
  const survivors = (disk) => open({ ...disk, failing: null }).then(idsIn, () => []);

  test('when a value shrinks and the manifest is not stored', async () => {
    const disk = newDisk();
    const book = await open(disk);
    await savePiece(book, long);
    disk.failing = 'manifest';
    await savePiece(book, { ...long, notes: '' });
    expect(await survivors(disk)).toEqual(ids);
  });

  test('when a save is retried after the manifest failed', async () => {
    const disk = { ...newDisk(), failing: 'manifest' };
    const book = await open(disk);
    await savePiece(book, long);
    disk.failing = null;
    expect(await book.flush()).toBe(true);
    expect(await survivors(disk)).toEqual(ids);
  });

  test('when the rower taps Retry after a failed read', async () => {
    const disk = newDisk();
    await savePiece(await open(disk), long);
    const storage = wrap(launch(disk));
    disk.failing = 'reads';
    await expect(openPhone({ storage })).rejects.toThrow('unreadable');
    disk.failing = null;
    await openPhone({ storage }).then(
      (book) => savePiece(book, piece(5000, '20:00', { id: 'b' })),
      String,
    );
    expect((await survivors(disk)).filter((id) => id === 'a')).toEqual(ids);
  });
});
