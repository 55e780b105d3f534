import * as v from 'valibot';
import { parseJson } from '@/storage/decode';
import { CloudError, type CloudFolder } from '@/sync/cloudFolder';
import type { DriveAuth } from '../../modules/drive-auth';
import { driveRequest } from './driveRequest';

const GOOGLE = { url: 'https://www.googleapis.com', timeoutMs: 90_000, backoffMs: 1000 };
const ABOUT = '/drive/v3/about?fields=user(permissionId)';
const LIST =
  '/drive/v3/files?spaces=appDataFolder&pageSize=1000&fields=nextPageToken,files(id,name)';

const aboutBody = v.object({ user: v.object({ permissionId: v.string() }) });
const listBody = v.object({
  nextPageToken: v.optional(v.string()),
  files: v.array(v.object({ id: v.string(), name: v.string() })),
});

function bodyOf<Body>(schema: v.GenericSchema<unknown, Body>, text: string | null): Body {
  const body = v.safeParse(schema, parseJson(text ?? ''));
  if (!body.success) throw new CloudError('busy');
  return body.output;
}

/** Null for a file that is not there. */
function textOf({ status, text }: { status: number; text: string }): string | null {
  if (status === 401) throw new CloudError('signedOut');
  return status === 404 ? null : text;
}

const whose = (about: string | null) => bodyOf(aboutBody, about).user.permissionId;

interface Call {
  method?: string;
  headers?: Record<string, string>;
  body?: string;
}

function uploadOf(name: string, text: string): Call {
  const boundary = `batch-${name}`;
  const part = (content: string) =>
    `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n${content}\r\n`;
  return {
    method: 'POST',
    headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
    body: `${part(JSON.stringify({ name, parents: ['appDataFolder'] }))}${part(text)}--${boundary}--`,
  };
}

/** The hidden app folder of the Google account on this phone. */
export function driveFolder(auth: DriveAuth, server = GOOGLE): CloudFolder {
  let token: string | null = null;
  let account: string | undefined;
  let files: v.InferOutput<typeof listBody>['files'] | null = null;

  function send(path: string, { headers, ...init }: Call = {}) {
    if (token === null) throw new CloudError('signedOut');
    return driveRequest(
      server.url + path,
      { ...init, headers: { ...headers, Authorization: `Bearer ${token}` } },
      server,
    );
  }

  async function call(path: string, init?: Call): Promise<string | null> {
    let answer = await send(path, init);
    if (answer.status === 401) {
      await auth.clearToken(token ?? '');
      token = await auth.authorize(false);
      // A new token can belong to another account, which the next round will notice and ask about.
      if (path !== ABOUT && whose(textOf(await send(ABOUT))) !== account)
        throw new CloudError('busy');
      answer = await send(path, init);
    }
    return textOf(answer);
  }

  async function listFiles() {
    const found = [];
    let next: string | undefined;
    do {
      const page = bodyOf(
        listBody,
        await call(next ? `${LIST}&pageToken=${encodeURIComponent(next)}` : LIST),
      );
      found.push(...page.files);
      next = page.nextPageToken;
    } while (next);
    files = found;
    return found;
  }

  /** Names are not unique in Drive: a retried upload can leave twins. */
  async function pathsOf(name: string) {
    const named = (files ?? (await listFiles())).filter((file) => file.name === name);
    return named.map(({ id }) => `/drive/v3/files/${encodeURIComponent(id)}`);
  }

  return {
    name: 'Google Drive',
    takesBodyData: true,
    async id(mayAsk) {
      token = await auth.authorize(mayAsk);
      account = whose(await call(ABOUT));
      return account;
    },
    // The app folder always exists, and Android does not announce a change of account.
    reopen: async () => {},
    onChange: () => () => {},
    list: async () => [...new Set((await listFiles()).map(({ name }) => name))],
    async read(name) {
      const [path] = await pathsOf(name);
      return path ? call(`${path}?alt=media`) : null;
    },
    async create(name, text) {
      files = null;
      bodyOf(
        v.object({ id: v.string() }),
        await call('/upload/drive/v3/files?uploadType=multipart', uploadOf(name, text)),
      );
    },
    async remove(name) {
      for (const path of await pathsOf(name)) await call(path, { method: 'DELETE' });
    },
  };
}
