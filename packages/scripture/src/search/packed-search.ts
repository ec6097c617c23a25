import MiniSearch from 'minisearch';
import { numberAt } from './packed';

const POSTINGS_KEPT = 150_000;

/**
 * MiniSearch over packed postings. Its own `loadJSON` unpacks every term before the first search, which
 * takes seconds on a phone and tens of megabytes, so this unpacks a term when a query first has it.
 */
export class PackedSearch extends MiniSearch {
  private unpacked = 0;

  constructor(packedLengths: string) {
    super({ fields: ['terms'], tokenize: (text) => text.split(' '), processTerm: (term) => term });
    const sharedLengths: number[][] = [];
    let total = 0;
    for (let id = 0; id < packedLengths.length; id++) {
      const length = numberAt(packedLengths, id);
      this._documentIds.set(id, id);
      this._fieldLength.set(id, (sharedLengths[length] ??= [length]));
      total += length;
    }
    this._documentCount = packedLengths.length;
    this._avgFieldLength = [total / packedLengths.length];
  }

  /** Makes these terms ready for the next search. */
  unpack(terms: Iterable<string>, gapsOf: (term: string) => string): void {
    if (this.unpacked > POSTINGS_KEPT) {
      this._index.clear();
      this.unpacked = 0;
    }
    for (const term of terms) {
      const gaps = gapsOf(term);
      if (gaps === '' || this._index.has(term)) continue;
      const frequencies = new Map<number, number>();
      for (let index = 0, id = 0; index < gaps.length; index++) {
        id += numberAt(gaps, index);
        frequencies.set(id, (frequencies.get(id) ?? 0) + 1);
      }
      this._index.set(term, new Map([[0, frequencies]]));
      this.unpacked += frequencies.size;
    }
  }
}
