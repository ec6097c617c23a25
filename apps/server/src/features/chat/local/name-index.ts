import type { StudyNoteKind } from '@devotional/content';
import { splitWords } from '@devotional/scripture/search';
import { subjectTerms } from './wording';

export type EntryKind = StudyNoteKind | 'books' | 'sections' | 'words';

/** Something that can be asked for by name. */
export interface Entry {
  id: string;
  kind: EntryKind;
  /** Its title first. */
  names: string[];
  text: string;
  references: string[];
}

export interface NameMatch {
  entry: Entry;
  /** The share of the question that the name accounts for, and of the name that the question has. */
  ofQuestion: number;
  ofName: number;
  /** How alike their very words are, the small ones included. */
  wording: number;
  isTitle: boolean;
}

interface Name {
  entry: Entry;
  text: string;
  terms: string[];
}

const UNKNOWN_TERM_WEIGHT = 7;

export class NameIndex {
  private readonly namesWith = new Map<string, Name[]>();
  private count = 0;

  constructor(entries: Entry[]) {
    for (const entry of entries) {
      for (const text of entry.names) {
        const name = { entry, text, terms: subjectTerms(text) };
        this.count++;
        for (const term of name.terms) {
          const names = this.namesWith.get(term);
          if (names) names.push(name);
          else this.namesWith.set(term, [name]);
        }
      }
    }
  }

  private weightOf(terms: string[]): number {
    return terms.reduce((sum, term) => {
      const names = this.namesWith.get(term)?.length;
      return (
        sum + (names ? Math.min(UNKNOWN_TERM_WEIGHT, Math.log(this.count / names)) : UNKNOWN_TERM_WEIGHT)
      );
    }, 0);
  }

  /** Every name that the question has at least `least` of. */
  match(question: string, terms: string[], least: number): NameMatch[] {
    const asked = this.weightOf(terms);
    const words = new Set(splitWords(question));
    return [...new Set(terms.flatMap((term) => this.namesWith.get(term) ?? []))].flatMap(
      ({ entry, text, terms: own }) => {
        const shared = this.weightOf(own.filter((term) => terms.includes(term)));
        const ofName = shared / this.weightOf(own);
        if (ofName < least) return [];
        const ownWords = splitWords(text);
        const wording =
          ownWords.filter((word) => words.has(word)).length / Math.max(words.size, ownWords.length);
        return { entry, ofQuestion: shared / asked, ofName, wording, isTitle: text === entry.names[0] };
      },
    );
  }
}
