import { chaptersInBook, displayReference, formatReference, loadPassage } from '@devotional/scripture';
import type { TypedPassage } from './contract';

const REFERENCE_LENGTH = 100;
const VERSES_SHOWN = 40;

type Resolved = { reference: string; problem?: undefined } | { problem: string };

/** Reads a reference as an editor types it, and gives its canonical form, which is all that the app reads. */
export async function resolveReference(typed: string): Promise<Resolved> {
  const unknown = { problem: 'This is not a Bible reference. Write one such as John 3:16-18.' };
  if (typed.length > REFERENCE_LENGTH) return unknown;
  const { readReference } = await import('@devotional/scripture/search');
  const { references, problem, bookAlone } = await readReference(typed.trim());
  const [reference, another] = references;
  if (problem) return { problem };
  if (!reference) return unknown;
  if (another) return { problem: 'Give one unbroken passage, such as John 3:16-18.' };
  if (bookAlone && chaptersInBook(reference.book) > 1)
    return { problem: `Say which chapter of ${reference.book}.` };
  return { reference: formatReference(reference) };
}

export async function readTypedPassage(typed: string): Promise<TypedPassage | null> {
  const resolved = await resolveReference(typed);
  if (resolved.problem !== undefined) return null;
  const { verses } = await loadPassage(resolved.reference, 'kjv');
  return {
    reference: displayReference(resolved.reference),
    verses: verses.slice(0, VERSES_SHOWN).map(({ verse, text }) => ({ verse, text })),
    moreVerses: Math.max(0, verses.length - VERSES_SHOWN),
  };
}
