import { VERSES_IN_BIBLE, type VerseId, type VerseRange } from '../verse-id';
import { numberAt, pack, type StoredWording } from './packed';

/** One translation's words in order, for phrases and word order, without loading its books. */
export class Wording {
  private readonly words: string;
  private readonly starts = new Uint32Array(VERSES_IN_BIBLE + 1);

  constructor({ words, verseLengths }: StoredWording) {
    this.words = words;
    for (let id = 0; id < VERSES_IN_BIBLE; id++)
      this.starts[id + 1] = this.startOf(id) + numberAt(verseLengths, id);
  }

  startOf(verse: VerseId): number {
    return this.starts[verse] ?? this.words.length;
  }

  wordIdAt(position: number): number {
    return numberAt(this.words, position);
  }

  private verseAt(position: number): VerseId {
    let [low, high] = [0, VERSES_IN_BIBLE - 1];
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (this.startOf(middle) <= position) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  /** Where these words stand together, in the Bible's order. */
  findPhrase(wordIds: number[], within: VerseRange, limit: number): VerseRange[] {
    const phrase = pack(wordIds);
    // The highest id is the rarest word, which the scan stops at least often.
    const anchor = wordIds.indexOf(wordIds.reduce((highest, id) => Math.max(highest, id), 0));
    const rarest = phrase.charAt(anchor);
    const lastStart = this.startOf(within.last + 1) - phrase.length;
    const found: VerseRange[] = [];
    let start = this.startOf(within.first) - 1;
    while (anchor >= 0 && found.length < limit) {
      start = this.words.indexOf(rarest, start + anchor + 1) - anchor;
      if (start < 0 || start > lastStart) break;
      if (this.words.startsWith(phrase, start)) {
        found.push({ first: this.verseAt(start), last: this.verseAt(start + phrase.length - 1) });
      }
    }
    return found;
  }
}
