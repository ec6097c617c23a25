import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { rawRequest } from '../../../../tests/support/raw-request';
import { startServer, type TestServer } from '../../../../tests/support/server';

const SCRIPT = `_expo/static/js/web/index-${'0a'.repeat(16)}.js`;
const PAGE = { accept: 'text/html,*/*' };
const dist = mkdtempSync(join(tmpdir(), 'devotional-dist-'));
let server: TestServer;

beforeAll(async () => {
  const web = ['index.html', 'index.html.gz', 'sw.js', SCRIPT, `${SCRIPT}.br`, `${SCRIPT}.gz`, '.env'];
  for (const file of [
    ...web.map((name) => `web/${name}`),
    'editor/index.html',
    'editor/assets/index-Ab_12-cd.js',
    'private',
  ]) {
    mkdirSync(dirname(join(dist, file)), { recursive: true });
    writeFileSync(join(dist, file), file);
  }
  const folders = { WEB_DIR: join(dist, 'web'), EDITOR_DIR: join(dist, 'editor') };
  server = await startServer({ env: { ...folders, PRIVATE_ADDRESS: '192.168.1.20', RATE_LIMITS: 'on' } });
});
afterAll(async () => {
  await server.stop();
  rmSync(dist, { recursive: true });
});

const get = (path: string, headers = {}) => rawRequest(server.url, path, { headers });

test.each([
  { 'x-forwarded-for': '127.0.0.1' },
  { forwarded: 'for=127.0.0.1' },
  { host: 'example.org' },
  { host: '127.0.0.1.example.org' },
  { host: '192.168.1.21:8080' },
  { origin: 'https://localhost.example.org' },
  { origin: 'null' },
])('refuses %o', async (headers) => {
  for (const path of ['/health', '/', '/nothing']) {
    expect(await get(path, headers)).toMatchObject({
      status: 403,
      text: expect.stringContaining('local_only'),
    });
  }
});

test("accepts this machine's names, and lets its other ports call", async () => {
  for (const host of ['localhost:1', '[::1]:1', '192.168.1.20:1'])
    expect((await get('/health', { host })).status).toBe(200);
  const origin = 'http://localhost:8081';
  const allowed = { headers: { 'access-control-allow-origin': origin } };
  expect(
    await rawRequest(server.url, '/sync/push', { method: 'OPTIONS', headers: { origin } }),
  ).toMatchObject({ status: 204, ...allowed });
  expect(await get('/account', { origin })).toMatchObject({ status: 401, ...allowed });
});

test('serves the best precompressed file, and lets only hashed files be kept for ever', async () => {
  for (const [encodings, ending] of [
    ['br, gzip', '.br'],
    ['gzip', '.gz'],
    ['identity', ''],
  ]) {
    expect(await get(`/${SCRIPT}`, { 'accept-encoding': encodings })).toMatchObject({
      text: `web/${SCRIPT}${ending}`,
      headers: {
        'cache-control': expect.stringContaining('immutable'),
        'content-type': expect.stringContaining('javascript'),
        vary: expect.stringContaining('accept-encoding'),
      },
    });
  }
  expect((await get('/editor/assets/index-Ab_12-cd.js')).headers['cache-control']).toContain('immutable');
  const worker = await get('/sw.js', { 'accept-encoding': 'br, gzip' });
  expect(worker).toMatchObject({ text: 'web/sw.js', headers: { 'cache-control': 'no-cache' } });
  expect((await get('/sw.js', { 'if-none-match': worker.headers.etag })).status).toBe(304);
});

test("a screen's address gives its app's page, under a strict policy", async () => {
  for (const path of ['/', '/prayer/12', '/lesson/a.b?step=2', '/chat', '/editorial']) {
    expect(await get(path, { ...PAGE, 'accept-encoding': 'br, gzip' }), path).toMatchObject({
      status: 200,
      text: 'web/index.html.gz',
      headers: {
        'cache-control': 'no-cache',
        'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
      },
    });
  }
  expect((await get('/editor', PAGE)).headers.location).toBe('/editor/');
  for (const path of ['/editor/', '/editor/paths/2'])
    expect((await get(path, PAGE)).text).toBe('editor/index.html');
  expect((await get('/account', PAGE)).status).toBe(401);
});

test.each([
  '/missing.js',
  '/.env',
  '/../private',
  '/%2e%2e/private',
  '/editor/../private',
  '/%00',
  '/%',
  `/${'a'.repeat(5000)}`,
])('a file that is not served is refused (%#)', async (path) => {
  const { status, text } = await get(path);
  expect([Math.floor(status / 100), Object.keys(JSON.parse(text))]).toEqual([4, ['error', 'message']]);
});

test('one address that passes a rate limit is told how long to wait', async () => {
  const member = await server.signUp();
  for (let count = 0; count < 60; count++)
    expect((await member.call('GET', '/account/export')).status).toBe(200);
  const refused = await member.call('GET', '/account/export');
  expect([refused.status, refused.body.error, refused.headers.has('retry-after')]).toEqual([
    429,
    'rate_limited',
    true,
  ]);
  expect((await member.call('GET', '/account')).status).toBe(200);
});
