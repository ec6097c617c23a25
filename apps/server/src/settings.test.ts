import { expect, test } from 'vitest';
import { readSettings } from './settings';

const production = {
  PUBLIC_URL: 'https://example.org/',
  SIGNING_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Hello <hello@example.org>',
  TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8',
};

test('with nothing set, or only blanks, it is local mode on loopback', () => {
  expect(readSettings({ PUBLIC_URL: ' ', PORT: '', HOST: '0.0.0.0' })).toMatchObject({
    mode: 'local',
    HOST: '127.0.0.1',
    PORT: 8080,
    RATE_LIMITS: true,
  });
});

test('production names all that is missing', () => {
  expect(() => readSettings({ PUBLIC_URL: 'https://example.org' })).toThrow(
    /SIGNING_KEY.*\n.*SMTP_URL.*\n.*MAIL_FROM.*\n.*TLS_CERT_FILE.*TRUSTED_PROXIES/,
  );
});

test('production ignores the switches of local mode', () => {
  expect(readSettings({ ...production, RATE_LIMITS: 'off', LOG_ERROR_MESSAGES: 'on' })).toMatchObject({
    mode: 'production',
    PUBLIC_URL: 'https://example.org',
    RATE_LIMITS: true,
    LOG_ERROR_MESSAGES: false,
  });
});

test.each([
  ['PORT', { PORT: 'eighty' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://127.0.0.1/app' }],
  ['PUBLIC_URL', { ...production, PUBLIC_URL: 'http://example.org' }],
  ['PUBLIC_URL', { ...production, PUBLIC_URL: 'example.org' }],
  ['PUBLIC_URL', { ...production, PUBLIC_URL: 'https://example.org/app' }],
  ['PUBLIC_URL', { TRUSTED_PROXIES: '127.0.0.1' }],
  ['SIGNING_KEY', { ...production, SIGNING_KEY: 'secret' }],
  ['TLS_KEY_FILE', { ...production, TLS_CERT_FILE: 'cert.pem' }],
  ['TRUSTED_PROXIES', { ...production, TRUSTED_PROXIES: '0.0.0.0/0' }],
  ['TRUSTED_PROXIES', { ...production, TRUSTED_PROXIES: '10.0.0.0/33' }],
  ['PRIVATE_ADDRESS', { PRIVATE_ADDRESS: '203.0.113.5' }],
])('a wrong %s is named (%#)', (name, env) => {
  expect(() => readSettings(env)).toThrow(`  ${name}: `);
});
