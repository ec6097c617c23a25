import type { Generated, Kysely } from 'kysely';

/**
 * A feature adds its tables from its own folder, by `declare module '../../db/schema'`. Purge, backup and
 * restore walk the schema, so every table keeps to these rules:
 * - a personal table has a `user_id` column, first in its primary key;
 * - columns are `text`, `integer` (0 or 1 for a flag) or `bigint` (milliseconds for a time);
 * - there are no foreign keys and no serial columns;
 * - text that a person typed is stored as JSON, since PostgreSQL refuses a NUL.
 */
export interface Tables {
  account: {
    user_id: string;
    email: string;
    password_hash: string;
    password_changed_at: number;
    created_at: number;
    /** When the member agreed to the storing of data that shows religious belief. */
    consented_at: number | null;
    deletion_requested_at: number | null;
    /** Changes when a restore makes devices' cursors meaningless. */
    sync_epoch: string;
    /** The last `seq` given to one of the member's records. */
    sync_counter: Generated<number>;
  };
  /** The winning version of every synced record, of every table. */
  record: {
    user_id: string;
    seq: number;
    table_name: string;
    id: string;
    parent_id: string | null;
    json: string;
  };
  /** Hashes of purged user ids, so that no restore brings those members back. */
  purged: { id_hash: string };
  server_state: { name: string; value: string };
}

/** The database or a transaction. Inside a transaction use only its handle: the outer one hangs SQLite. */
export type Database = Kysely<Tables>;
