export { books, chaptersInBook, findBook, versesInChapter, type Book, type Testament } from './books';
export {
  bookNames,
  bookSlug,
  translationNames,
  translations,
  type BookName,
  type Translation,
} from './canon';
export { loadPassage, passageText, type Passage, type Verse } from './passage';
export {
  BadReferenceError,
  displayReference,
  formatReference,
  isWholeChapters,
  makeReference,
  parseReference,
  type Reference,
} from './reference';
export type { Run, VersePart } from './stored-verse';
export {
  countVerses,
  referenceAt,
  referencesOverlap,
  verseRange,
  VERSES_IN_BIBLE,
  type VerseId,
  type VerseRange,
} from './verse-id';
