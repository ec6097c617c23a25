import {
  chaptersInBook,
  loadPassage,
  passageText,
  versesInChapter,
  type BookName,
} from '@devotional/scripture';
import { findQuotation, splitWords } from '@devotional/scripture/search';
import { bookNotesSchema, glossaryEntrySchema, studyNoteTextSchema } from '../schemas/notes';
import type { BookNotes, ChapterNotes } from '../schemas/notes';
import { readDraft } from './draft';
import { advice, blocker, type Finding } from './finding';
import { checkProse, proseIn, type Prose } from './prose';

export async function checkStudyNote(input: unknown): Promise<Finding[]> {
  const { fields, findings } = readDraft(studyNoteTextSchema, input);
  return [...findings, ...(await checkProse(proseIn(fields, ['title', 'text'])))];
}

export function bookProse(fields: Partial<BookNotes>): Prose[] {
  const summaries = fields.chapters?.flatMap((chapter, index) =>
    proseIn(chapter, ['summary'], ['chapters', index]),
  );
  return [...proseIn(fields, ['introduction']), ...(summaries ?? [])];
}

function checkChapter(book: BookName, { chapter, sections }: ChapterNotes, index: number): Finding[] {
  if (chapter !== index + 1)
    return [blocker(['chapters', index, 'chapter'], `Chapter ${index + 1} comes next.`)];
  const last = versesInChapter(book, chapter);
  return sections.flatMap(({ verse }, place) => {
    const path = ['chapters', index, 'sections', place, 'verse'];
    if (place === 0 && verse !== 1) return blocker(path, 'The first section starts at verse 1.');
    if (verse <= (sections[place - 1]?.verse ?? 0))
      return blocker(path, 'A section starts after the one before it.');
    return verse > last ? blocker(path, `${book} ${chapter} has no verse ${verse}.`) : [];
  });
}

export async function checkBookNotes(input: unknown): Promise<Finding[]> {
  const { fields, findings } = readDraft(bookNotesSchema, input);
  const { book, chapters } = fields;
  if (book && chapters) {
    findings.push(...chapters.flatMap((chapter, index) => checkChapter(book, chapter, index)));
    if (chapters.length < chaptersInBook(book)) {
      findings.push(
        blocker(
          ['chapters'],
          `${book} has ${chaptersInBook(book)} chapters, and this has ${chapters.length}.`,
        ),
      );
    }
  }
  return [...findings, ...(await checkProse(bookProse(fields)))];
}

const spaced = (text: string): string => ` ${splitWords(text).join(' ')} `;

export async function checkGlossaryEntry(input: unknown): Promise<Finding[]> {
  const { fields, findings } = readDraft(glossaryEntrySchema, input);
  const { word, forms = [], only } = fields;
  if (word) {
    const spellings = [word, ...forms];
    const uses = await Promise.all(spellings.map((spelling) => findQuotation(spelling, ['kjv'])));
    if (!uses.some(Boolean))
      findings.push(advice(['word'], `The KJV never uses “${word}”, or any form given.`));
    for (const [index, reference] of only?.entries() ?? []) {
      const text = spaced(passageText(await loadPassage(reference, 'kjv')));
      if (spellings.some((spelling) => text.includes(spaced(spelling)))) continue;
      findings.push(advice(['only', index], `${reference} does not use “${word}”, or any form given.`));
    }
  }
  return [...findings, ...(await checkProse(proseIn(fields, ['meaning'])))];
}
