import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSourceResolver } from './sourceResolver';

const source = {
  repository: 'owner/name',
  commit: 'abc',
  directory: 'data',
  files: ['a.txt', 'b.txt'],
  sha256: createHash('sha256').update('AB').digest('hex'),
};

let directory, server, requestedUrls, respond;

function createResolver(options) {
  return createSourceResolver({
    cacheDirectory: path.join(directory, 'cache'),
    mirrorDirectory: path.join(directory, 'mirror'),
    downloadBaseUrl: `http://127.0.0.1:${server.address().port}`,
    responseTimeoutMs: 30_000,
    ...options,
  });
}

function writeFiles(root, texts) {
  const sourceDirectory = path.join(directory, root, 'owner/name/abc/data');
  mkdirSync(sourceDirectory, { recursive: true });
  source.files.forEach((file, index) =>
    writeFileSync(path.join(sourceDirectory, file), texts[index]),
  );
}

const readFiles = sourceDirectory =>
  source.files.map(file => readFileSync(path.join(sourceDirectory, file), 'utf8'));

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'sources-'));
  requestedUrls = [];
  respond = (request, response) => response.end(request.url.endsWith('a.txt') ? 'A' : 'B');
  server = createServer((request, response) => {
    requestedUrls.push(request.url);
    respond(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
  rmSync(directory, { recursive: true });
});

test('downloads a source once, then uses the cache', async () => {
  await createResolver()(source);
  expect(readFiles(await createResolver()(source))).toEqual(['A', 'B']);
  expect(requestedUrls).toEqual(['/owner/name/abc/data/a.txt', '/owner/name/abc/data/b.txt']);
});

test('prefers the mirror to a download', async () => {
  writeFiles('mirror', ['A', 'B']);
  expect(readFiles(await createResolver()(source))).toEqual(['A', 'B']);
  expect(requestedUrls).toEqual([]);
});

test('replaces a damaged cache entry', async () => {
  writeFiles('cache', ['A', '']);
  expect(readFiles(await createResolver()(source))).toEqual(['A', 'B']);
});

test('rejects a checksum mismatch and caches nothing', async () => {
  respond = (_request, response) => response.end('<html>');
  await expect(createResolver()(source)).rejects.toThrow(
    'Checksum mismatch for owner/name/abc/data',
  );
  expect(existsSync(path.join(directory, 'cache'))).toBe(false);
});

test('still tries other sources after an HTTP error', async () => {
  respond = (_request, response) => response.writeHead(404).end();
  const resolveSource = createResolver();
  expect([await resolveSource(source), await resolveSource(source)]).toEqual([null, null]);
  expect(requestedUrls).toHaveLength(2);
});

test('sends no request after a connection failure', async () => {
  respond = request => request.destroy();
  const resolveSource = createResolver();
  expect([await resolveSource(source), await resolveSource(source)]).toEqual([null, null]);
  expect(requestedUrls).toHaveLength(1);
});

test('reports a source as missing after the response timeout', async () => {
  respond = () => {};
  expect(await createResolver({ responseTimeoutMs: 20 })(source)).toBeNull();
});
