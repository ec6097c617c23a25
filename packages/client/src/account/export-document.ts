import { localDateAt, type SyncRecord } from '@devotional/domain';
import { escape } from 'html-escaper';
import type { MemberExport } from './export';

/** A heading, and the paragraphs beneath it. */
type Entry = unknown[];

const SECTIONS: Record<string, { title: string; entryOf(record: SyncRecord): Entry }> = {
  prayer: {
    title: 'Prayers',
    entryOf: ({ title, category, body, status, answer }) => [
      `${String(title)} (${String(category)})`,
      body,
      status === 'answered' && 'Answered.',
      answer,
    ],
  },
  note: {
    title: 'Devotional notes',
    entryOf: ({ title, id, passageRef, text }) => [title ?? id, passageRef, text],
  },
  reflection: {
    title: 'Lesson answers',
    entryOf: ({ lessonTitle, question, text }) => [lessonTitle, question, text],
  },
  verseNote: { title: 'Notes on verses', entryOf: ({ id, text }) => [id, text] },
  highlight: { title: 'Highlights', entryOf: ({ id, colour }) => [`${id} (${String(colour)})`] },
  memoryVerse: { title: 'Verses being learned', entryOf: ({ id }) => [id] },
  plan: { title: 'Reading plans', entryOf: ({ planId }) => [planId] },
  message: {
    title: 'Conversations',
    entryOf: ({ role, text }) => [role === 'user' ? 'You' : 'The companion', text],
  },
};

const STYLE = `body { font: 17px/1.6 Georgia, serif; max-width: 40em; margin: 2em auto; padding: 0 1em; }
  h2 { border-bottom: 1px solid #ccc; margin-top: 2em; } h3, p { margin: .3em 0; } article { margin: 1.5em 0; }
  p { white-space: pre-wrap; overflow-wrap: anywhere; }`;

function tag(name: string, words: unknown): string {
  return words ? `<${name} dir="auto">${escape(String(words))}</${name}>` : '';
}

function section(title: string, entries: Entry[]): string {
  const articles = entries.map(
    ([heading, ...paragraphs]) =>
      `<article>${tag('h3', heading)}${paragraphs.map((words) => tag('p', words)).join('')}</article>`,
  );
  return entries.length > 0 ? `${tag('h2', title)}\n${articles.join('\n')}\n` : '';
}

/** The export as a page to read or print. */
export function exportDocument({
  exportedAt,
  progress,
  records,
  earlierVersions,
  drafts,
}: MemberExport): string {
  const profile = records.profile?.[0];
  const dateOf = (instant: unknown): string =>
    localDateAt(Date.parse(String(instant)), String(profile?.timeZone ?? 'UTC'));
  const writtenAt = (record: SyncRecord): number => Date.parse(String(record.createdAt ?? record.updatedAt));
  const entriesOf = (table: string, source: MemberExport['records']): Entry[] =>
    [...(source[table] ?? [])]
      .sort((a, b) => writtenAt(a) - writtenAt(b))
      .map((record) => {
        const [heading, ...paragraphs] = SECTIONS[table]?.entryOf(record) ?? [];
        return [`${dateOf(record.createdAt ?? record.updatedAt)} · ${String(heading)}`, ...paragraphs];
      });
  const activeDates = [...new Set(records.activity?.map((entry) => String(entry.localDate)))].sort();
  const title = `${String(profile?.displayName ?? 'Your')}: prayers and notes`;
  return [
    `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">`,
    `<title>${escape(title)}</title><style>${STYLE}</style>`,
    tag('h1', title),
    tag(
      'p',
      `Exported on ${dateOf(exportedAt)}. Total XP: ${progress.xpTotal}. Longest streak: ${progress.longestStreak}.`,
    ),
    ...Object.entries(SECTIONS).map(([table, kind]) => section(kind.title, entriesOf(table, records))),
    section(
      'Earlier versions',
      Object.keys(SECTIONS).flatMap((table) => entriesOf(table, earlierVersions)),
    ),
    section(
      'Drafts',
      Object.values(drafts).map((draft) => [
        'Not yet saved',
        ...Object.values(typeof draft === 'object' ? { ...draft } : [draft]),
      ]),
    ),
    section('Active days', activeDates.length > 0 ? [['', activeDates.join(', ')]] : []),
    '</html>',
  ].join('\n');
}
