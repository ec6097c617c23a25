import { bookNames } from '@devotional/scripture';
import { devotionalsLoader, hash, otherNotesLoader, pathsLoader } from '../generated/server.js';
import { loadBookNotes, loadTopics } from './notes';
import type { LibraryDevotional } from './schemas/devotional';
import type { LibraryPath } from './schemas/lesson';
import type { BookNotes, StudyNote } from './schemas/notes';

// For the server alone: importing this from the app would put locked lessons in its bundle.

export interface Library {
  /** Changes whenever any piece does. */
  hash: string;
  devotionals: LibraryDevotional[];
  paths: LibraryPath[];
  studyNotes: StudyNote[];
  bookNotes: BookNotes[];
}

/** The library's `hash`, without loading it. */
export const libraryHash: string = hash;

export async function loadLibrary(): Promise<Library> {
  const [devotionals, paths, topics, otherNotes, bookNotes] = await Promise.all([
    devotionalsLoader(),
    pathsLoader(),
    loadTopics(),
    otherNotesLoader(),
    Promise.all(bookNames.map(loadBookNotes)),
  ]);
  return {
    hash,
    devotionals: devotionals.default,
    paths: paths.default,
    studyNotes: [...topics, ...otherNotes.default],
    bookNotes: bookNotes.filter((notes) => notes !== undefined),
  };
}
