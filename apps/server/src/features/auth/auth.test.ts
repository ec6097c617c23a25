import { DAY_MS, HOUR_MS } from '@devotional/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { PASSWORD, signIn } from '../../../../../tests/support/api';
import { databases, startServer, type TestServer } from '../../../../../tests/support/server';

describe.each(databases)('accounts on %s', (database) => {
  let time = Date.parse('2027-05-01T12:00:00Z');
  let server: TestServer;
  beforeAll(async () => {
    server = await startServer({ database, now: () => time, env: { RATE_LIMITS: 'on' } });
  });
  afterAll(() => server.stop());

  const login = (email: string, password: string) => server.call('POST', '/auth/login', { email, password });
  const refresh = (refreshToken: string) => server.call('POST', '/auth/refresh', { refreshToken });
  async function resetLink(email: string) {
    await server.call('POST', '/auth/forgot-password', { email });
    return new URL(/http\S+/.exec(server.mail.at(-1)!.text)![0]);
  }

  test('an email ignores case and spaces, and a password how its accents are spelt', async () => {
    const { userId } = await server.signUp('  Ruth@Example.com ', 'caf\u00e9 au lait');
    expect((await login('ruth@example.COM', 'cafe\u0301 au lait')).body.userId).toBe(userId);
    const again = await server.call('POST', '/auth/register', {
      email: 'RUTH@example.com',
      password: PASSWORD,
    });
    expect([again.status, again.body.error]).toEqual([409, 'email_taken']);
  });

  test('stores an argon2id hash and the time of consent, and no token', async () => {
    const { userId, refreshToken } = await server.signUp();
    const account = await server.db.selectFrom('account').selectAll().where('user_id', '=', userId).execute();
    expect(account).toMatchObject([
      { consented_at: time, password_hash: expect.stringMatching(/^\$argon2id\$/) },
    ]);
    const sessions = JSON.stringify(await server.db.selectFrom('session').selectAll().execute());
    expect(sessions).not.toContain(refreshToken.split('.')[1]);
    const refusal = { email: 'no@example.com', password: PASSWORD, consent: false };
    expect((await server.call('POST', '/auth/register', refusal)).status).toBe(400);
  });

  test('of simultaneous sign-ups with one email, one succeeds', async () => {
    const body = { email: 'race@example.com', password: PASSWORD };
    const answers = await Promise.all([1, 2, 3].map(() => server.call('POST', '/auth/register', body)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const { email } = await server.signUp();
    const wrong = await login(email, 'x');
    expect([wrong.status, wrong.body]).toEqual([
      401,
      { error: 'invalid_credentials', message: 'Wrong email or password' },
    ]);
    expect((await login('nobody@example.com', PASSWORD)).body).toEqual(wrong.body);
  });

  test('an access token expires, even where a token is optional', async () => {
    const member = await server.signUp();
    expect((await member.call('GET', '/account')).status).toBe(200);
    time += 15 * 60_000;
    expect((await member.call('GET', '/account')).status).toBe(401);
    expect((await member.call('GET', '/content/paths')).status).toBe(401);
    await member.refresh();
    expect((await member.call('GET', '/account')).status).toBe(200);
  });

  test("a token altered to name another member's session is refused", async () => {
    const [one, other] = [await server.signUp(), await server.signUp()];
    const [header, , signature] = one.accessToken.split('.');
    one.accessToken = [header, other.accessToken.split('.')[1], signature].join('.');
    expect((await one.call('GET', '/account')).status).toBe(401);
  });

  test('a refresh token rotates, and survives a lost reply', async () => {
    const { refreshToken: first } = await server.signUp();
    const lost = await refresh(first);
    const second = (await refresh(first)).body.refreshToken;
    expect(second).toBe(lost.body.refreshToken);
    expect(second).not.toBe(first);
    const third = await refresh(second);
    expect([third.status, (await refresh(first)).status]).toEqual([200, 401]);
    time += 180 * DAY_MS;
    expect((await refresh(third.body.refreshToken)).status).toBe(401);
  });

  test('signing out ends that session at once, and no other', async () => {
    const phone = await server.signUp();
    const tablet = await signIn(server.url, phone.email);
    expect((await phone.call('GET', '/account')).status).toBe(200);
    expect((await server.call('POST', '/auth/logout', { refreshToken: phone.refreshToken })).status).toBe(
      204,
    );
    expect((await phone.call('GET', '/account')).status).toBe(401);
    expect((await phone.refresh()).status).toBe(401);
    expect((await tablet.call('GET', '/account')).status).toBe(200);
  });

  test('changing the password ends the other sessions', async () => {
    const phone = await server.signUp();
    const tablet = await signIn(server.url, phone.email);
    const change = (currentPassword: string) =>
      phone.call('POST', '/auth/change-password', { currentPassword, password: 'a new password' });
    expect((await change('not it')).status).toBe(403);
    expect((await change(PASSWORD)).status).toBe(204);
    expect((await phone.call('GET', '/account')).status).toBe(200);
    expect((await tablet.call('GET', '/account')).status).toBe(401);
    expect((await login(phone.email, PASSWORD)).status).toBe(401);
    expect((await login(phone.email, 'a new password')).status).toBe(200);
  });

  test('a reset link works once, for an hour, and ends every session', async () => {
    const member = await server.signUp();
    const reset = (link: URL) =>
      server.call('POST', '/auth/reset-password', {
        token: link.searchParams.get('token'),
        password: 'a new password',
      });
    const stale = await resetLink(member.email);
    time += HOUR_MS;
    await member.refresh();
    expect((await reset(stale)).body.error).toBe('invalid_token');
    const link = await resetLink(member.email);
    expect([(await reset(link)).status, (await reset(link)).status]).toEqual([204, 400]);
    expect((await member.call('GET', '/account')).status).toBe(401);
    expect((await login(member.email, 'a new password')).status).toBe(200);
  });

  test("the link's page sets the password", async () => {
    const { email } = await server.signUp();
    const link = await resetLink(email);
    expect(await (await fetch(link)).text()).toContain('New password');
    const post = async (password: string) =>
      (await fetch(link, { method: 'POST', body: new URLSearchParams({ password }) })).text();
    expect(await post('short')).toContain('<p role="alert">Use at least 8 characters.');
    expect(await post('a new password')).toContain('Your password is set');
    expect((await login(email, 'a new password')).status).toBe(200);
  });

  test('forgot-password answers alike for every address, and mails one at most five times an hour', async () => {
    const { email } = await server.signUp();
    server.mail.length = 0;
    for (const address of ['stranger@example.com', ...Array<string>(7).fill(email)]) {
      expect(await server.call('POST', '/auth/forgot-password', { email: address })).toMatchObject({
        status: 202,
        body: '',
      });
    }
    expect(server.mail.map(({ to }) => to)).toEqual(Array(5).fill(email));
  });

  test('ten wrong passwords stop that email for a while, across a restart, and nobody else', async () => {
    const [guessed, neighbour] = [await server.signUp(), await server.signUp()];
    const answers = await Promise.all(Array.from({ length: 12 }, () => login(guessed.email, 'a guess')));
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
    await server.restart();
    const stopped = await login(guessed.email, PASSWORD);
    expect([stopped.status, stopped.headers.get('retry-after')]).toEqual([429, '900']);
    expect((await login(neighbour.email, PASSWORD)).status).toBe(200);
    expect((await guessed.call('GET', '/account')).status).toBe(200);
    time += 15 * 60_000;
    expect((await login(guessed.email, PASSWORD)).status).toBe(200);
  });
});
