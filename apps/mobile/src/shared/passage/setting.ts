import type { Passage, Run, Verse } from '@devotional/scripture';
import type { ExplainedRun, Explain } from './old-words';

export interface Piece {
  verse: number;
  numbered: boolean;
  runs: ExplainedRun[];
}

/** A paragraph of prose, a line of poetry, or one verse in two translations. */
export interface Block {
  poetry: boolean;
  opens: boolean;
  section?: string;
  /** A Psalm's title. */
  title?: Run[] | null;
  pieces: Piece[];
  beside?: Piece;
}

export type Sections = { verse: number; title: string }[];

const SPACE = { text: ' ', italic: false, smallCaps: false };
const LEFT_OUT = [{ text: 'Not in this translation.', italic: true, smallCaps: false }];

export function runsOf(verses: Verse[]): Run[] {
  return verses.flatMap(({ parts }) => parts.flatMap(({ runs }) => [SPACE, ...runs])).slice(1);
}

function headingsOf({ verse, heading }: Verse, sections: Sections): Pick<Block, 'section' | 'title'> {
  return { section: sections.find((section) => section.verse === verse)?.title, title: heading };
}

/** Sets a passage as a printed Bible does. */
export function setPassage({ verses }: Passage, sections: Sections, explain: Explain): Block[] {
  const blocks: Block[] = [];
  for (const verse of verses) {
    const parts = verse.text === '' ? [{ kind: 'prose', opens: false, runs: LEFT_OUT }] : verse.parts;
    parts.forEach(({ kind, opens, runs }, index) => {
      const piece = {
        verse: verse.verse,
        numbered: index === 0 && verses.length > 1,
        runs: explain(verse, runs),
      };
      const { section, title } = index === 0 ? headingsOf(verse, sections) : {};
      const last = blocks.at(-1);
      if (last && !last.poetry && kind === 'prose' && !opens && !section && !title) last.pieces.push(piece);
      else blocks.push({ poetry: kind === 'poetry', opens, section, title, pieces: [piece] });
    });
  }
  return blocks;
}

/** Sets two translations verse by verse. Both are stored in the same numbering. */
export function setSideBySide(
  passage: Passage,
  other: Passage,
  sections: Sections,
  explain: Explain,
): Block[] {
  return passage.verses.map((verse, index) => {
    const twin = other.verses[index];
    return {
      poetry: false,
      opens: true,
      ...headingsOf(verse, sections),
      pieces: [{ verse: verse.verse, numbered: true, runs: explain(verse, runsOf([verse])) }],
      beside: { verse: verse.verse, numbered: false, runs: twin?.text ? runsOf([twin]) : LEFT_OUT },
    };
  });
}
