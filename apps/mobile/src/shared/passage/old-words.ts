import { loadGlossary, type GlossaryEntry } from '@devotional/content';
import { makeReference, referencesOverlap, type Passage, type Run, type Verse } from '@devotional/scripture';
import { useStored } from '../data/queries';

export interface ExplainedRun extends Run {
  oldWord?: GlossaryEntry;
}

type Glossary = Map<string, GlossaryEntry>;
export type Explain = (verse: Verse, runs: Run[]) => ExplainedRun[];

// Thee, thou and their kin are in nearly every line, so a word this short is marked once in a passage.
const SHORT_WORD = 5;

/** Null for the modern translation, which needs none. */
export function useGlossary(wanted: boolean): Glossary | null | undefined {
  return useStored({
    key: ['glossary', wanted],
    read: async () =>
      wanted
        ? new Map(
            (await loadGlossary()).flatMap((entry) =>
              [entry.word, ...entry.forms].map((form) => [form, entry]),
            ),
          )
        : null,
  });
}

/** Makes a function that splits a passage's runs, in their order, at each old word. */
export function explainer(
  { reference: { book }, translation }: Passage,
  glossary?: Glossary | null,
): Explain {
  const marked = new Set<string>();
  const entryFor = (word: string, { chapter, verse }: Verse): GlossaryEntry | undefined => {
    const entry = glossary?.get(word);
    if (!entry || marked.has(word)) return undefined;
    if (
      entry.only &&
      !entry.only.some((place) => referencesOverlap(place, makeReference({ book, chapter, verse })))
    )
      return undefined;
    if (word.length <= SHORT_WORD) marked.add(word);
    return entry;
  };
  return (verse, runs) =>
    translation !== 'kjv'
      ? runs
      : runs.flatMap((run) => {
          const pieces: ExplainedRun[] = [];
          let end = 0;
          for (const { 0: text, index } of run.text.matchAll(/[A-Za-z]+/g)) {
            const oldWord = entryFor(text.toLowerCase(), verse);
            if (!oldWord) continue;
            pieces.push({ ...run, text: run.text.slice(end, index) }, { ...run, text, oldWord });
            end = index + text.length;
          }
          return [...pieces, { ...run, text: run.text.slice(end) }].filter(({ text }) => text !== '');
        });
}
