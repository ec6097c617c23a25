import { localDateSchema, type LocalDate, type RecordOf } from '@devotional/domain';

export const WRITTEN_KINDS = ['note', 'reflection', 'verseNote'] as const;
export type WrittenKind = (typeof WRITTEN_KINDS)[number];
export type Entry = RecordOf<WrittenKind>;

/** What an entry was written about. */
export interface Subject {
  title: string;
  question?: string;
  reference?: string;
  lessonId?: string;
  /** The date of its devotional. */
  date?: LocalDate;
}

export function subjectOf(kind: WrittenKind, entry: Entry): Subject {
  if (kind === 'verseNote') return { title: entry.id.replace('-', '–'), reference: entry.id };
  if (kind === 'reflection') {
    const { lessonTitle, question, lessonId } = entry as RecordOf<'reflection'>;
    return { title: lessonTitle, question, lessonId };
  }
  const { title = 'Devotional', passageRef, id } = entry as RecordOf<'note'>;
  return { title, reference: passageRef, date: localDateSchema.safeParse(id.slice(0, 10)).data };
}
