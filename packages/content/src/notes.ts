import type { BookName } from '@devotional/scripture';
import { bookNotesLoaders, glossaryLoader, plansLoader, topicsLoader } from '../generated/app.js';
import type { BookNotes, GlossaryEntry, StudyNote } from './schemas/notes';
import type { ReadingPlan } from './schemas/plan';

export async function loadBookNotes(book: BookName): Promise<BookNotes | undefined> {
  return (await bookNotesLoaders[book]?.())?.default;
}

export async function loadGlossary(): Promise<GlossaryEntry[]> {
  return (await glossaryLoader()).default;
}

export async function loadTopics(): Promise<StudyNote[]> {
  return (await topicsLoader()).default;
}

export async function loadPlans(): Promise<ReadingPlan[]> {
  return (await plansLoader()).default;
}
