import { createHash, createHmac, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../../settings';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function keyedHash(key: string, ...parts: string[]): string {
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');
}

/** Refresh and reset tokens begin with the user id, so that their rows are found by it like all others. */
export function userIdIn(token: string): string {
  return /^[0-9a-f-]{36}(?=\.)/.exec(token)?.[0] ?? '';
}

/** Local mode makes its own key, once. */
export function loadSigningKey({ SIGNING_KEY, DATA_DIR }: Settings): string {
  if (SIGNING_KEY) return SIGNING_KEY;
  const file = join(DATA_DIR, 'signing-key');
  if (!existsSync(file)) {
    mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
    const draft = `${file}.${process.pid}`;
    writeFileSync(draft, newSecret(), { mode: 0o600, flush: true });
    renameSync(draft, file);
  }
  return readFileSync(file, 'utf8');
}
