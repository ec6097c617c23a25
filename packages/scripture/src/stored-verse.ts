/*
 * A verse is stored as one string, which is small and quick to load:
 *   {A Psalm of David.}%The LORD [is] my shepherd; /I shall not want.
 * Braces hold a heading, brackets hold italics, and a mark begins each part.
 */
export const marks = { paragraph: '#', stanza: '%', line: '/' } as const;

/** A book's chapters, each a list of stored verses. */
export type StoredBook = string[][];

/** Words in one style. */
export interface Run {
  text: string;
  /** Words that the KJV's translators supplied. */
  italic: boolean;
  /** The divine name. Its text is in capitals: set all but the first letter smaller. */
  smallCaps: boolean;
}

export interface VersePart {
  /** Poetry takes a line of its own; prose runs on from the part before. */
  kind: 'prose' | 'poetry';
  /** Whether it begins a paragraph or a stanza. */
  opens: boolean;
  runs: Run[];
}

const HEADING = /^\{(.*?)\}/;
const DIVINE_NAME = /\b((?:LORD|GOD|JEHOVAH|JAH)(?:’S)?)\b/;

function readRuns(stored: string): Run[] {
  const typeset = stored.replaceAll("'", '’').replace(/([’”]) (?=[’”])/g, '$1\u00a0');
  return typeset
    .split(/[[\]]/)
    .flatMap((stretch, bracket) =>
      stretch
        .split(DIVINE_NAME)
        .map((text, name) => ({ text, italic: bracket % 2 === 1, smallCaps: name % 2 === 1 })),
    )
    .filter((run) => run.text !== '');
}

export function readText(stored: string): string {
  return stored.replace(HEADING, '').replace(/[#%/[\]]/g, '');
}

export function readHeading(stored: string): Run[] | null {
  const heading = HEADING.exec(stored)?.[1];
  return heading ? readRuns(heading) : null;
}

export function readParts(stored: string): VersePart[] {
  const parts = stored.replace(HEADING, '').match(/[#%/]?[^#%/]+/g) ?? [];
  return parts.map((part) => ({
    kind: part.startsWith(marks.stanza) || part.startsWith(marks.line) ? 'poetry' : 'prose',
    opens: part.startsWith(marks.stanza) || part.startsWith(marks.paragraph),
    runs: readRuns(part.replace(/^[#%/]/, '').trim()),
  }));
}
