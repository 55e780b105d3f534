/** The part of Drive v3 that the app uses, on loopback. It pages two files at a time. */

import { createServer } from 'node:http';
import { text as bodyText } from 'node:stream/consumers';

const failure = (code, reason) => [
  code,
  { error: { code, errors: [{ domain: 'global', reason }] } },
];

export async function driveServer() {
  const drive = {
    files: [],
    /** Whose each valid token is. */
    tokens: new Map(),
    full: false,
    /** Answers to give instead of the next ones; with `after`, the request takes effect first. */
    upsets: [],
    requests: 0,
  };
  let made = 0;

  function upload(owner, request, body) {
    const [, boundary] =
      /^multipart\/related; boundary=(.+)$/.exec(request.headers['content-type']) ?? [];
    const parts = `\r\n${body}`.split(`\r\n--${boundary}`);
    if (parts.length !== 4 || parts[3] !== '--') return failure(400, 'badContent');
    const [metadata, text] = parts
      .slice(1, 3)
      .map((part) => part.slice(part.indexOf('\r\n\r\n') + 4));
    const { name, parents } = JSON.parse(metadata);
    if (parents?.[0] !== 'appDataFolder') return failure(403, 'insufficientFilePermissions');
    if (drive.full) return failure(403, 'storageQuotaExceeded');
    drive.files.push({ id: `file${++made}`, name, text, owner });
    return [200, { kind: 'drive#file', id: `file${made}`, name }];
  }

  function answer(request, body) {
    const owner = drive.tokens.get(request.headers.authorization?.replace('Bearer ', ''));
    if (!owner) return failure(401, 'authError');
    const { pathname, searchParams: query } = new URL(request.url, 'http://127.0.0.1');
    const own = drive.files.filter((file) => file.owner === owner);
    const route = `${request.method} ${pathname}`;
    if (route === 'GET /drive/v3/about' && query.has('fields'))
      return [200, { user: { permissionId: owner } }];
    if (route === 'POST /upload/drive/v3/files' && query.get('uploadType') === 'multipart')
      return upload(owner, request, body);
    if (route === 'GET /drive/v3/files' && query.get('spaces') === 'appDataFolder') {
      const from = Number(query.get('pageToken')?.replace('~+&', '') ?? 0);
      const more = from + 2 < own.length && query.get('fields').includes('nextPageToken');
      return [
        200,
        {
          files: own.slice(from, from + 2).map(({ id, name }) => ({ id, name })),
          ...(more && { nextPageToken: `~+&${from + 2}` }),
        },
      ];
    }
    const file = own.find(({ id }) => pathname === `/drive/v3/files/${id}`);
    if (!file) return failure(404, 'notFound');
    if (request.method === 'GET')
      return [200, query.get('alt') === 'media' ? file.text : { id: file.id }];
    drive.files = drive.files.filter((each) => each !== file);
    return [204, ''];
  }

  const server = createServer(async (request, response) => {
    drive.requests++;
    const body = await bodyText(request);
    const upset = drive.upsets.shift();
    if (upset?.after) answer(request, body);
    if (upset?.hang) return;
    const [status, content] = upset ? failure(upset.status, upset.reason) : answer(request, body);
    response
      .writeHead(status, upset?.headers)
      .end(typeof content === 'string' ? content : JSON.stringify(content));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return Object.assign(drive, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
