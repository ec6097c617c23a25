import type { Migrations } from '../../db/migrate';
import type { Kind, Version } from './contract';

declare module '../../db/schema' {
  interface Tables {
    editor_role: { user_id: string };
    /** Where the work on a piece stands. Members never read this table. */
    content_edit: { kind: Kind; key: string; revision: number; draft: string | null };
    content_revision: {
      kind: Kind;
      key: string;
      revision: number;
      action: Version['action'];
      json: string | null;
      source: 'editor' | 'operator';
      created_at: number;
    };
    /** Apart from the revision, so that purging an editor removes their name and keeps their work. */
    content_author: { kind: Kind; key: string; revision: number; user_id: string };
  }
}

export const migrations: Migrations = {
  'editor-001': {
    async up(db) {
      await db.schema
        .createTable('editor_role')
        .addColumn('user_id', 'text', (column) => column.primaryKey())
        .execute();
      await db.schema
        .createTable('content_edit')
        .addColumn('kind', 'text', (column) => column.notNull())
        .addColumn('key', 'text', (column) => column.notNull())
        .addColumn('revision', 'integer', (column) => column.notNull())
        .addColumn('draft', 'text')
        .addPrimaryKeyConstraint('content_edit_by_key', ['kind', 'key'])
        .execute();
      await db.schema
        .createTable('content_revision')
        .addColumn('kind', 'text', (column) => column.notNull())
        .addColumn('key', 'text', (column) => column.notNull())
        .addColumn('revision', 'integer', (column) => column.notNull())
        .addColumn('action', 'text', (column) => column.notNull())
        .addColumn('json', 'text')
        .addColumn('source', 'text', (column) => column.notNull())
        .addColumn('created_at', 'bigint', (column) => column.notNull())
        .addPrimaryKeyConstraint('content_revision_by_key', ['kind', 'key', 'revision'])
        .execute();
      await db.schema
        .createTable('content_author')
        .addColumn('kind', 'text', (column) => column.notNull())
        .addColumn('key', 'text', (column) => column.notNull())
        .addColumn('revision', 'integer', (column) => column.notNull())
        .addColumn('user_id', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('content_author_by_key', ['kind', 'key', 'revision'])
        .execute();
    },
  },
};
