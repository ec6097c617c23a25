import { loadGlossary, type BookNotes, type StudyNote } from '@devotional/content';
import {
  formatReference,
  makeReference,
  referenceAt,
  verseRange,
  versesInChapter,
  VERSES_IN_BIBLE,
  type VerseRange,
} from '@devotional/scripture';
import { foldText, loadVerseIndex, type VerseIndex } from '@devotional/scripture/search';
import { NameIndex, type Entry } from './name-index';

export interface Stretch extends VerseRange {
  /** A section's title, or a chapter's summary. */
  text: string;
}

/** All that the companion knows, arranged for asking. */
export interface Library {
  verses: VerseIndex;
  names: NameIndex;
  entries: Map<string, Entry>;
  passageNotes: (Entry & VerseRange)[];
  chapters: Stretch[];
  sections: Stretch[];
  /** By verse: its place in `chapters`, and in `sections`. */
  chapterOf: Uint16Array;
  sectionOf: Uint16Array;
  /** By folded term: the chapters whose summary has it, and the sections whose names do. */
  chaptersWith: Map<string, number[]>;
  sectionsWith: Map<string, number[]>;
  /** The chapters of each book whose title or introduction opens with the name, as Romans does with Paul. */
  chaptersBy: Map<string, number[]>;
  /** Every folded term in the notes, to tell a modern word from a foreign subject. */
  vocabulary: Set<string>;
}

function file(index: Map<string, number[]>, words: string, place: number): void {
  for (const term of new Set(foldText(words))) {
    const places = index.get(term);
    if (places) places.push(place);
    else index.set(term, [place]);
  }
}

/** A stretch's verses in threes, since a citation is short. */
export function inThrees({ first, last }: VerseRange, most = 3): string[] {
  const count = Math.min(most, Math.ceil((last - first + 1) / 3));
  return Array.from({ length: count }, (_, place) =>
    formatReference(referenceAt(first + 3 * place, Math.min(last, first + 3 * place + 2))),
  );
}

export async function buildLibrary(notes: StudyNote[], books: BookNotes[]): Promise<Library> {
  const entries: Entry[] = notes.map(({ id, kind, title, aliases, text, references }) => ({
    id,
    kind,
    names: [title, ...aliases],
    text,
    references,
  }));
  const passageNotes = notes.flatMap(({ passage }, place) =>
    passage ? [{ ...(entries[place] as Entry), ...verseRange(passage) }] : [],
  );
  const library = {
    chapters: [] as Stretch[],
    sections: [] as Stretch[],
    chapterOf: new Uint16Array(VERSES_IN_BIBLE),
    sectionOf: new Uint16Array(VERSES_IN_BIBLE),
    chaptersWith: new Map<string, number[]>(),
    sectionsWith: new Map<string, number[]>(),
    chaptersBy: new Map<string, number[]>(),
  };

  for (const { book, introduction, references, chapters } of books) {
    entries.push({ id: `books.${book}`, kind: 'books', names: [book], text: introduction, references });
    const people = [
      book,
      ...(introduction
        .split('. ')
        .slice(0, 2)
        .join(' ')
        .match(/\b[A-Z][a-z]+/g) ?? []),
    ].join(' ');
    for (const { chapter, summary, sections } of chapters) {
      const reference = makeReference({ book, chapter });
      const whole = verseRange(reference);
      file(library.chaptersBy, people, library.chapters.length);
      file(library.chaptersWith, summary, library.chapters.length);
      library.chapterOf.fill(
        library.chapters.push({ ...whole, text: summary }) - 1,
        whole.first,
        whole.last + 1,
      );
      sections.forEach(({ verse, title, aliases }, place) => {
        const end = sections[place + 1]?.verse ?? versesInChapter(book, chapter) + 1;
        const range = { first: whole.first + verse - 1, last: whole.first + end - 2 };
        const where = formatReference(referenceAt(range.first, range.last));
        file(library.sectionsWith, [title, ...aliases].join(' '), library.sections.length);
        library.sectionOf.fill(
          library.sections.push({ ...range, text: title }) - 1,
          range.first,
          range.last + 1,
        );
        entries.push({
          id: `sections.${where}`,
          kind: 'sections',
          names: [title, ...aliases],
          text: `Start at ${where}, which is headed: ${title}.\nIn that chapter: ${summary}`,
          references: inThrees(range),
        });
      });
    }
  }

  const verses = await loadVerseIndex();
  for (const { word, forms, meaning, only } of await loadGlossary()) {
    const [first] = verses.versesWith(verses.lexicon.fold(word));
    const references = only ?? (first === undefined ? [] : [formatReference(referenceAt(first))]);
    entries.push({
      id: `words.${word}`,
      kind: 'words',
      names: [word, ...forms],
      text: `In the King James Version, ${word} means: ${meaning}`,
      references,
    });
  }
  const vocabulary = new Set(
    foldText(
      [
        ...new Set(
          notes.flatMap(({ text, title, aliases }) => [text, title, ...aliases].join(' ').split(' ')),
        ),
      ].join(' '),
    ),
  );
  return {
    ...library,
    verses,
    passageNotes,
    vocabulary,
    names: new NameIndex(entries),
    entries: new Map(entries.map((entry) => [entry.id, entry])),
  };
}
