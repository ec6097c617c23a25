import { Socket } from 'node:net';
import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

const CONNECT_LIMIT_MS = 5000;
const IDLE_LIMIT_MS = 10_000;
const SILENCE_LIMIT_MS = 15_000;

const WIDE_NUMBERS: number[] = [pg.types.builtins.INT8, pg.types.builtins.NUMERIC];

/** A database that goes silent loses its connection, so that requests fail instead of piling up. */
function impatientSocket(): Socket {
  const socket = new Socket();
  const silence = (): Error => Object.assign(new Error('The database is silent.'), { code: 'ETIMEDOUT' });
  return socket.setTimeout(SILENCE_LIMIT_MS, () => socket.destroy(silence()));
}

export function postgresDialect(url: string, size: number | undefined, failFast: boolean): Dialect {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECT_LIMIT_MS,
    idleTimeoutMillis: IDLE_LIMIT_MS,
    // A server that vanishes in mid-transaction must not keep a member's row locked.
    ...(failFast && { stream: impatientSocket, idle_in_transaction_session_timeout: SILENCE_LIMIT_MS }),
    // Times and counters fit a JavaScript number, which is what SQLite gives.
    types: {
      getTypeParser: (oid: number) => (WIDE_NUMBERS.includes(oid) ? Number : pg.types.getTypeParser(oid)),
    },
  });
  // The query in hand reports a lost connection, and the pool replaces it. Unheard, the event would crash.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
