import { findReferences } from '@devotional/scripture/search';
import type { Turn, Verdict } from '../model';
import { answerFrom, explainPassage, pointToPassages } from './answers';
import { findPassages } from './find-passages';
import { followUp } from './follow-up';
import type { Library } from './library';
import type { EntryKind, NameMatch } from './name-index';
import * as wording from './wording';

/** How much of a question a note's name must account for, to be taken as its answer. */
const CLOSE = 0.8;
const LOOSE = 0.3;
const LEAST_OF_NAME = 0.6;
/** How much of a question must be found in and around a verse, to point to it. */
const LEAST_FOUND = 0.5;
const LEAST_FOUND_WITHOUT_CUE = 0.72;

function preferences(question: string): Record<EntryKind, number> {
  const topical = wording.ASKS_FOR_TOPIC.test(question) || wording.PERSONAL.test(question);
  const defining = wording.ASKS_WHO_OR_WHAT.test(question);
  return {
    topics: topical ? 0.2 : 0.06,
    terms: defining && !topical ? 0.14 : 0.04,
    questions: 0.05,
    passages: wording.PERSONAL.test(question) && /^\W*(how|should|can)\b/i.test(question) ? -0.5 : 0.08,
    books: wording.ASKS_ABOUT_BOOK.test(question) ? 0.3 : 0,
    sections: -0.06,
    words: -0.1,
  };
}

function rankedNames(library: Library, question: string, terms: string[]): NameMatch[] {
  const preferred = preferences(question);
  const score = ({ entry, ofQuestion, ofName, wording: alike, isTitle }: NameMatch): number =>
    ofQuestion * ofName + preferred[entry.kind] + 0.15 * alike + 0.02 * Number(isTitle);
  return library.names.match(question, terms, LEAST_OF_NAME).sort((one, other) => score(other) - score(one));
}

/** "Who was his father?" is about whoever the last reply was. */
function withLastSubject(library: Library, question: string, history: Turn[]): string {
  const subject = library.entries.get(history.flatMap(({ notes = [] }) => notes).at(-1) ?? '');
  const namesNoOne =
    !/(?<!^)\b[A-Z][a-z]/.test(question) &&
    !wording.PERSONAL.test(question) &&
    wording.subjectTerms(question).length < 4;
  return subject?.kind === 'terms' && namesNoOne
    ? question.replace(wording.POINTS_BACK, subject.names[0] ?? '')
    : question;
}

function isForeign(library: Library, term: string): boolean {
  return library.verses.lexicon.versesWith(term) === 0 && !library.vocabulary.has(term);
}

/** Mends a misspelt word that neither the Bible nor the notes have. */
function spelt(library: Library, term: string): string {
  const { lexicon } = library.verses;
  const correction = isForeign(library, term) && term.length > 4 ? lexicon.correction(term) : undefined;
  return correction ? lexicon.fold(correction) : term;
}

function aboutSubject(library: Library, question: string): Verdict {
  const typed = wording.subjectTerms(question).slice(0, 24);
  const terms = typed.map((term) => spelt(library, term));
  const inScope = wording.NAMES_THE_BIBLE.test(question);
  const topical = wording.ASKS_FOR_TOPIC.test(question);
  const personal = wording.PERSONAL.test(question);
  if (wording.ANOTHER_WORLD.test(question) && !inScope) return { kind: 'declined' };

  const matches = rankedNames(library, question, terms);
  const bookTerms = wording.subjectTerms(question.replace(wording.BOOK_WORDS, ' '));
  const book = wording.ASKS_ABOUT_BOOK.test(question)
    ? library.names
        .match(question, bookTerms, 1)
        .find(({ entry, ofQuestion }) => entry.kind === 'books' && ofQuestion > 0.99)
    : undefined;
  const close = matches.slice(0, 3).find(({ ofQuestion, ofName }) => ofQuestion >= CLOSE && ofName >= CLOSE);
  const narrative =
    wording.ASKS_OF_THE_PAST.test(wording.withoutFrame(question)) &&
    !personal &&
    !/^\W*(who|what|where) (was|were) (\S+ ?){1,3}$/i.test(question);
  const note = close?.entry.kind === 'questions' ? close : (book ?? close);
  if (note && (!narrative || note.entry.kind === 'questions')) return answerFrom(note.entry);

  const passages = topical && close ? [] : findPassages(library, question, terms);
  const found = pointToPassages(library, passages, terms);
  if (note && (topical || !['sections', 'topics', 'words'].includes(note.entry.kind))) {
    // For a question about an event, the verses that tell it come before the note's general ones.
    const telling = found.kind === 'answer' ? found.citations.slice(0, 2) : [];
    return answerFrom({ ...note.entry, references: [...telling, ...note.entry.references] });
  }

  const general = topical || personal || !narrative;
  const loose = matches.find(({ entry, ofQuestion, ofName }) => {
    const fits =
      entry.kind === 'topics'
        ? topical || personal || ofQuestion >= 0.6
        : !['sections', 'words'].includes(entry.kind) && ofQuestion >= (topical ? LOOSE : 0.6);
    return (
      general &&
      fits &&
      ofName >= (ofQuestion > 0.9 ? LEAST_OF_NAME : 0.99) &&
      ofQuestion >= (personal ? LOOSE / 2 : LOOSE)
    );
  });
  const best = passages[0]?.found ?? 0;
  if (loose && (topical || personal || best < 0.9)) {
    return answerFrom(
      loose.entry,
      personal
        ? ''
        : `The nearest note I have is on this: ${loose.entry.names[0]?.replace(/(?<!\?)$/, '.')} `,
    );
  }

  // Without a sign that the Bible is meant, a word that it and the notes lack suggests another subject.
  const native = (term: string): boolean =>
    narrative ? !isForeign(library, term) : library.verses.lexicon.versesWith(term) > 0;
  const sure = inScope || topical || typed.every(native);
  if (personal && !inScope && !wording.ASKS_OF_THE_PAST.test(question)) return { kind: 'unknown' };
  return best >= (sure ? LEAST_FOUND : LEAST_FOUND_WITHOUT_CUE) ? found : { kind: 'unknown' };
}

/** Works out what is asked, and answers it from the study notes and the text, or says that it can't. */
export async function retrieve(library: Library, question: string, history: Turn[]): Promise<Verdict> {
  if (wording.SMALL_TALK.test(question))
    return {
      kind: 'unknown',
      reason: "I'm software that helps with Bible study, and I'm here whenever you have a question.",
    };
  const [mention] = await findReferences(question);
  const [reference] = mention?.references ?? [];
  if (reference) return explainPassage(library, reference);
  if (mention?.problem) return { kind: 'unknown', reason: mention.problem };
  return (
    followUp(library, question, history) ?? aboutSubject(library, withLastSubject(library, question, history))
  );
}
