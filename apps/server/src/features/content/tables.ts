import type { DevotionalText, BookNotes, LibraryLesson, LibraryPath, StudyNote } from '@devotional/content';
import type { Generated } from 'kysely';
import type { Migrations } from '../../db/migrate';

/** What a piece of each kind holds, and how it is keyed. */
export interface PieceBodies {
  /** By its place: `date:YYYY-MM-DD`, `feast:DAYS_FROM_EASTER` or `day:MM-DD`. */
  devotional: DevotionalText & { slug: string };
  /** This and the next two are keyed by id. */
  path: Omit<LibraryPath, 'lessons'> & {
    /** Lesson ids as an editor arranged them. Lessons that it leaves out follow, by their own `order`. */
    lessonOrder?: string[];
  };
  lesson: LibraryLesson;
  studyNote: StudyNote;
  /** By the book's name. */
  bookNotes: BookNotes;
}
export type PieceKind = keyof PieceBodies;

declare module '../../db/schema' {
  interface Tables {
    content_piece: {
      kind: PieceKind;
      key: string;
      /** The library's version, as JSON. An upgrade writes only this. Null for an editor's own piece. */
      shipped: string | null;
      /** 1 when members get `body` instead of `shipped`. */
      edited: Generated<number>;
      /** The editor's published version, as JSON. Null in an edited piece means that it is withdrawn. */
      body: string | null;
      reviewed: Generated<number>;
    };
  }
}

export const migrations: Migrations = {
  'content-001': {
    async up(db) {
      await db.schema
        .createTable('content_piece')
        .addColumn('kind', 'text', (column) => column.notNull())
        .addColumn('key', 'text', (column) => column.notNull())
        .addColumn('shipped', 'text')
        .addColumn('edited', 'integer', (column) => column.notNull().defaultTo(0))
        .addColumn('body', 'text')
        .addColumn('reviewed', 'integer', (column) => column.notNull().defaultTo(0))
        .addPrimaryKeyConstraint('content_piece_by_key', ['kind', 'key'])
        .execute();
    },
  },
};
