import { hash, verify } from '@node-rs/argon2';
import { Semaphore } from 'async-mutex';
import { HttpError } from '../../http/errors';

// The library's default algorithm is argon2id.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Each hash takes 19 MB and one of Node's four worker threads. Two leaves room for everything else.
const turns = new Semaphore(2);
const QUEUE_LIMIT = 500;
let queued = 0;

async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (queued >= QUEUE_LIMIT) {
    throw new HttpError(503, 'busy', 'Many people are signing in. Try again in a moment.', 5);
  }
  queued++;
  try {
    return await turns.runExclusive(work);
  } finally {
    queued--;
  }
}

// Keyboards differ in how they spell an accented letter.
function normalise(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(normalise(password), COST));
}

/** Takes as long when there is no account, and so no hash. */
export async function isPassword(password: string, stored: string | undefined): Promise<boolean> {
  if (stored !== undefined) return inTurn(() => verify(stored, normalise(password)));
  await hashPassword(password);
  return false;
}
