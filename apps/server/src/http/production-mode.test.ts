import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { caller, PASSWORD, prayer, type Call } from '../../../../tests/support/api';
import { freePort } from '../../../../tests/support/free-port';
import { rawRequest } from '../../../../tests/support/raw-request';
import { startServer } from '../../../../tests/support/server';
import { spawnCappedServer } from '../../../../tests/support/capped-server';
import { createStorage } from '../../../../tests/support/storage';

const FORWARDED = { 'x-forwarded-proto': 'https', 'x-forwarded-for': '203.0.113.7' };

async function production() {
  const storage = await createStorage('sqlite');
  onTestFinished(storage.remove);
  const inbox: ParsedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: (stream, _session, done) => void simpleParser(stream).then((mail) => (inbox.push(mail), done())),
  });
  const port = await freePort();
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const env = {
    ...storage.env,
    PUBLIC_URL: 'https://example.org',
    SIGNING_KEY: 'k'.repeat(32),
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MAIL_FROM: 'hello@example.org',
  };
  return { env, inbox };
}

test('with a certificate it speaks only TLS, and believes no forwarding header', async () => {
  const { env } = await production();
  const [cert, key] = [join(env.DATA_DIR, 'cert.pem'), join(env.DATA_DIR, 'key.pem')];
  const tls = { ...env, TLS_CERT_FILE: cert, TLS_KEY_FILE: key };
  await expect(startServer({ env: tls })).rejects.toThrow('TLS_CERT_FILE and TLS_KEY_FILE cannot be used');
  const make = 'req -x509 -nodes -newkey rsa:2048 -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(
    ' ',
  );
  execFileSync('openssl', [...make, '-out', cert, '-keyout', key], { stdio: 'ignore' });
  const server = await startServer({ env: tls });
  onTestFinished(server.stop);

  const headers = { 'x-forwarded-proto': 'http' };
  expect(await rawRequest(server.url, '/content/status', { ca: readFileSync(cert), headers })).toMatchObject({
    status: 200,
    headers: { 'strict-transport-security': 'max-age=31536000' },
  });
  await expect(rawRequest(server.url.replace('https', 'http'), '/health')).rejects.toThrow();
});

test('only a declared proxy can say that a request was encrypted', async () => {
  const server = await startServer({ env: { ...(await production()).env, TRUSTED_PROXIES: '10.0.0.1' } });
  onTestFinished(server.stop);
  expect((await server.call('GET', '/content/status', undefined, FORWARDED)).body.error).toBe(
    'https_required',
  );
  expect((await server.call('GET', '/ready')).status).toBe(200);
});

test('behind a proxy it mails, logs nothing personal, keeps metrics apart and stops gracefully', async () => {
  const { env, inbox } = await production();
  const METRICS_PORT = String(await freePort());
  const server = await spawnCappedServer({ ...env, TRUSTED_PROXIES: '127.0.0.1', METRICS_PORT });
  const call: Call = (method, path, body, headers) =>
    caller(server.url)(method, path, body, { ...FORWARDED, ...headers });
  const email = 'ruth@example.com';
  expect((await caller(server.url)('POST', '/auth/register', { email, password: PASSWORD })).status).toBe(
    403,
  );
  const { body: tokens } = await call('POST', '/auth/register', { email, password: PASSWORD });
  const authorization = `Bearer ${tokens.accessToken}`;

  await call('POST', '/auth/forgot-password', { email }, { 'x-forwarded-host': 'elsewhere.example' });
  await vi.waitFor(
    () => expect(inbox).toMatchObject([{ to: { text: email }, from: { text: env.MAIL_FROM } }]),
    30_000,
  );
  const link = new URL(/http\S+/.exec(inbox[0]!.text!)![0]);
  expect(link.origin).toBe(env.PUBLIC_URL);
  expect((await call('GET', link.pathname + link.search)).status).toBe(200);

  expect((await call('GET', '/metrics')).status).toBe(404);
  expect((await rawRequest(`http://127.0.0.1:${METRICS_PORT}`, '/metrics')).text).toContain(
    'http_request_duration_seconds_count{method="POST",route="/auth/register",status="200"} 1',
  );

  // One connection never asks anything, and one is in the middle of a push.
  const idle = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => undefined);
  await once(idle, 'connect');
  const headers = { ...FORWARDED, authorization, 'content-type': 'application/json', expect: '100-continue' };
  const push = request(`${server.url}/sync/push`, { method: 'POST', headers });
  await once(push, 'continue');
  const exited = server.signal('SIGTERM');
  await vi.waitFor(() => expect(server.output()).toContain('stopping'), 30_000);
  push.end(JSON.stringify({ changes: [prayer('a', { body: 'a private word' })] }));
  expect((await once(push, 'response'))[0].statusCode).toBe(200);
  expect(await exited).toBe(0);

  const lines = server
    .output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ level: 'info', route: '/sync/push', status: 200 }));
  const secrets = [
    email,
    PASSWORD,
    'private word',
    '203.0.113.7',
    tokens.userId,
    tokens.accessToken,
    link.search,
  ];
  expect(secrets.filter((secret) => server.output().includes(secret))).toEqual([]);
});
