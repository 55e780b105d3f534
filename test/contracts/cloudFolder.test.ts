import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { standInFolder } from '../../dev/standins/cloud';
import { cloudKitFolder } from '../../platform/cloud/cloudKit';
import { driveFolder } from '../../platform/cloud/drive';
import { driveServer } from '../support/driveServer';

function standIn() {
  const folder = standInFolder();
  const set = (changes) => () => folder.state.setState(changes);
  return {
    folder,
    offline: set({ network: 'offline' }),
    signedOut: set({ account: 'none' }),
    full: set({ space: 'full' }),
    switchAccount: set({ account: 'second' }),
  };
}

async function drive(timeoutMs = 30_000) {
  const server = await driveServer();
  onTestFinished(server.close);
  let [account, token, issued] = ['first', null, 0];
  // Like Play services, it hands out the token that it holds until that is cleared.
  const auth = {
    authorize: vi.fn(async () => {
      if (account && !token) server.tokens.set((token = `token${++issued}`), account);
      return token;
    }),
    clearToken: vi.fn(async () => void (token = null)),
  };
  const become = (next) => () => {
    account = next;
    server.tokens.clear();
  };
  const folder = driveFolder(auth, { url: server.url, timeoutMs, backoffMs: 1 });
  await folder.id(false);
  return {
    folder,
    server,
    auth,
    offline: server.close,
    signedOut: become(null),
    full: () => (server.full = true),
    switchAccount: become('second'),
  };
}

/** The TypeScript half of CloudKit, over a zone that fails with CKError's names. */
function cloudKit() {
  const zone = { account: 'first', records: new Map(), fault: null };
  const fail = (code) => Promise.reject(Object.assign(new Error('retryAfter=2.5'), { code }));
  const call =
    (work) =>
    async (...given) =>
      zone.fault ? fail(zone.fault) : work(...given);
  const folder = cloudKitFolder({
    account: async () => zone.account,
    createZone: async () => void (zone.fault = null),
    list: call(() => [...zone.records.keys()]),
    read: call((name) => zone.records.get(name) ?? fail('unknownItem')),
    create: call((name, text) =>
      zone.records.has(name) ? fail('serverRecordChanged') : void zone.records.set(name, text),
    ),
    remove: call((name) => zone.records.delete(name) || fail('unknownItem')),
  });
  const set = (fault) => () => (zone.fault = fault);
  return {
    folder,
    zone,
    offline: set('networkFailure'),
    signedOut: set('notAuthenticated'),
    full: set('quotaExceeded'),
    switchAccount: () => Object.assign(zone, { account: 'second', records: new Map() }),
  };
}

describe.each([
  ['the stand-in', standIn],
  ['Drive', drive],
  ['CloudKit', cloudKit],
])('%s', (_, open) => {
  test('lists every text that was created, and reads it back whole', async () => {
    const { folder } = await open();
    const text = `très 🚣\r\n--\r\n${'x'.repeat(650_000)}`;
    for (const name of 'abcde') await folder.create(name, name + text);
    expect((await folder.list()).sort()).toEqual([...'abcde']);
    expect(await folder.read('e')).toBe(`e${text}`);
  });

  test('a name created twice is one text, and once removed it is gone', async () => {
    const { folder } = await open();
    for (const name of 'aab') await folder.create(name, name);
    expect((await folder.list()).sort()).toEqual(['a', 'b']);
    await folder.remove('a');
    await folder.remove('a');
    expect(await folder.read('a')).toBeNull();
    expect(await folder.list()).toEqual(['b']);
  });

  test('another account has another id and another folder', async () => {
    const { folder, switchAccount } = await open();
    const first = await folder.id(false);
    await folder.create('a', 'a');
    switchAccount();
    expect(await folder.id(false)).not.toBe(first);
    expect(await folder.list()).toEqual([]);
  });

  test.each(['offline', 'signedOut', 'full'])('says when it is %s', async (fault) => {
    const cloud = await open();
    cloud[fault]();
    await expect(cloud.folder.create('a', 'a')).rejects.toMatchObject({ fault });
  });
});

describe('the Drive client', () => {
  test('renews an expired token once, with no dialog', async () => {
    const { folder, server, auth } = await drive();
    server.tokens.clear();
    expect(await folder.list()).toEqual([]);
    expect(auth.clearToken.mock.calls).toEqual([['token1']]);
    expect(auth.authorize).not.toHaveBeenCalledWith(true);
    server.upsets = [{ status: 401 }, { status: 401 }];
    await expect(folder.list()).rejects.toMatchObject({ fault: 'signedOut' });
  });

  test("uploads nothing with another account's token", async () => {
    const { folder, server, switchAccount } = await drive();
    switchAccount();
    await expect(folder.create('a', 'a')).rejects.toMatchObject({ fault: 'busy' });
    expect(server.files).toEqual([]);
  });

  test('backs off through 429, 403 and 5xx, and removes the twin that a retry left', async () => {
    const { folder, server } = await drive();
    server.upsets = [
      { status: 429 },
      { status: 403, reason: 'userRateLimitExceeded' },
      { status: 503, after: true },
    ];
    await folder.create('a', 'a');
    expect(server.files).toHaveLength(2);
    await folder.remove('a');
    expect(server.files).toEqual([]);
  });

  test.each([
    [{ status: 500 }, 4, { fault: 'busy' }],
    [{ status: 429, headers: { 'Retry-After': '7' } }, 1, { fault: 'busy', retryAfterMs: 7000 }],
    [{ status: 403, reason: 'domainPolicy' }, 1, { fault: 'refused' }],
    [{ status: 404 }, 1, { fault: 'busy' }],
    [{ hang: true }, 1, { fault: 'offline' }],
  ])('gives up on %j after %i requests', async (upset, requests, error) => {
    const { folder, server } = await drive(upset.hang && 3000);
    Object.assign(server, { requests: 0, upsets: Array.from({ length: 9 }, () => upset) });
    await expect(folder.create('a', 'a')).rejects.toMatchObject(error);
    expect(server.requests).toBe(requests);
  });
});

test('CloudKit makes a missing zone, asks about a deleted one, and waits as long as it is told', async () => {
  const { folder, zone } = cloudKit();
  zone.fault = 'zoneNotFound';
  expect(await folder.list()).toEqual([]);
  zone.fault = 'userDeletedZone';
  await expect(folder.list()).rejects.toMatchObject({ fault: 'erased' });
  zone.fault = 'other';
  await expect(folder.list()).rejects.toMatchObject({ fault: 'busy', retryAfterMs: 2500 });
});
