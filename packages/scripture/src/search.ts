// Too heavy for the app's start-up: import this only from code that loads on demand.
export { findReferences, type ReferenceMention } from './reading/find-references';
export { readReference, type TypedReference } from './reading/read-reference';
export type { Excerpt } from './search/excerpt';
export { findQuotation, findRewording, type Quotation, type Rewording } from './search/quotation';
export { SEARCH_LENGTH_LIMIT, searchBible } from './search/search-bible';
export type { SearchOptions, SearchOutcome, SearchResult, SearchScope } from './search/search-bible';
export { loadVerseIndex, type RankOptions, type ScoredVerse, type VerseIndex } from './search/verse-index';
export { synonymsOf } from './search/query';
export { isWellKnown } from './search/well-known';
export { STOP_WORDS } from './search/word-tables';
export { foldText, foldWord, isStopTerm, splitWords } from './search/words';
