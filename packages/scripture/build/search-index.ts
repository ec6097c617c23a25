import type { Translation } from '../src/canon';
import { pack, type StoredIndex, type StoredWording } from '../src/search/packed';
import { foldWord, isStopTerm, resolveHyphens, splitWords } from '../src/search/words';
import { readText } from '../src/stored-verse';

/** The translations hyphenate names differently, so a name is indexed as one word. */
function wordsOf(storedVerse: string): string[] {
  const text = readText(storedVerse).replace(/\b[A-Z][a-z]*(?:-[A-Za-z]+)+/g, (name) =>
    /^(God|Self|[A-Z][a-z]+ty)-|-in-/.test(name) ? name : name.replaceAll('-', ''),
  );
  return splitWords(text);
}

function tally<Item>(items: Item[]): Map<Item, number> {
  const counts = new Map<Item, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return counts;
}

export function buildSearchIndex(storedVerses: Record<Translation, string[]>): StoredIndex {
  const hyphenated = [storedVerses.kjv.map(wordsOf), storedVerses.web.map(wordsOf)];
  const spellings = new Set(hyphenated.flat(2));
  const [kjv = [], web = []] = hyphenated.map((verses) =>
    verses.map((verse) => resolveHyphens(verse, (word) => spellings.has(word))),
  );
  const words = [...tally([...kjv, ...web].flat())]
    .sort((one, other) => other[1] - one[1])
    .map(([word]) => word);
  const termOf = new Map(words.map((word) => [word, foldWord(word)]));
  const postings = new Map(
    [...termOf.values()].map((term) => [term, { verses: 0, last: 0, gaps: [] as number[] }]),
  );
  const terms = [...postings.keys()];
  const termIds = new Map(terms.map((term, id) => [term, id]));
  const wordIds = new Map(words.map((word, id) => [word, id]));

  const verseLengths = kjv.map((kjvWords, id) => {
    const [counts = new Map<string, number>(), webCounts = []] = [kjvWords, web[id] ?? []].map((verse) =>
      tally(verse.map((word) => termOf.get(word) ?? word)),
    );
    for (const [term, count] of webCounts) counts.set(term, Math.max(count, counts.get(term) ?? 0));
    for (const [term, count] of counts) {
      const posting = postings.get(term);
      if (!posting) continue;
      posting.verses += 1;
      if (!isStopTerm(term)) posting.gaps.push(id - posting.last, ...Array<number>(count - 1).fill(0));
      posting.last = id;
    }
    return [...counts.keys()].filter((term) => !isStopTerm(term)).length;
  });

  const wording = (verses: string[][]): StoredWording => ({
    words: pack(verses.flat().map((word) => wordIds.get(word) ?? 0)),
    verseLengths: pack(verses.map((verse) => verse.length)),
  });
  return {
    lexicon: {
      words: words.join(' '),
      terms: terms.join(' '),
      termOfWord: pack([...termOf.values()].map((term) => termIds.get(term) ?? 0)),
      versesWithTerm: pack([...postings.values()].map(({ verses }) => verses)),
    },
    postings: {
      gaps: [...postings.values()].map(({ gaps }) => pack(gaps)),
      verseLengths: pack(verseLengths),
    },
    kjv: wording(kjv),
    web: wording(web),
  };
}
