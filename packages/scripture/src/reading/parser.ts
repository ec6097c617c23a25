import type { bcv_parser } from 'bible-passage-reference-parser';
import { bookNames, type BookName } from '../canon';

export interface ParsedPlace {
  book: BookName;
  chapter: number;
  verse: number;
}

export interface ParsedPassage {
  start: number;
  end: number;
  from: ParsedPlace;
  to: ParsedPlace;
  /** A chapter or verse past the end, in a range that was cut short to fit. */
  overrun: boolean;
}

interface Place {
  b: string;
  c?: number;
  v?: number;
}

interface Entity {
  indices: [number, number];
  start?: Place;
  end?: Place;
  entities: { valid?: { messages?: Record<string, unknown> } }[];
}

let parser: bcv_parser | undefined;

async function loadParser(): Promise<bcv_parser> {
  const [{ bcv_parser: Parser }, english] = await Promise.all([
    import('bible-passage-reference-parser'),
    import('bible-passage-reference-parser/esm/lang/en.js'),
  ]);
  return new Parser(english).set_options({
    versification_system: 'kjv',
    consecutive_combination_strategy: 'separate',
    invalid_passage_strategy: 'include',
    invalid_sequence_strategy: 'include',
  });
}

/** Each citation in the text, such as "John 3:16, 18; 4:1", as its passages. */
export async function parseCitations(text: string): Promise<ParsedPassage[][]> {
  parser ??= await loadParser();
  const osisBooks = parser.translation_info().books;
  const placeOf = (place: Place | undefined): ParsedPlace | undefined => {
    const book = bookNames[osisBooks.indexOf(place?.b ?? '')];
    return book && { book, chapter: place?.c ?? 1, verse: place?.v ?? 1 };
  };

  const citations = parser.parse(text).parsed_entities() as { entities: Entity[] }[];
  return citations.map(({ entities }) =>
    entities.flatMap(({ indices: [start, end], entities: details, ...places }) => {
      const [from, to] = [placeOf(places.start), placeOf(places.end)];
      const notes = details.flatMap((detail) => Object.keys(detail.valid?.messages ?? {}));
      const overrun = notes.includes('end_verse_not_exist') || notes.includes('end_chapter_not_exist');
      return from && to ? { start, end, from, to, overrun } : [];
    }),
  );
}
