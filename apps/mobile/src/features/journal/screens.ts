export { CatchUp } from './catch-up';
export { Journal } from './journal';
export { JournalEntry } from './journal-entry';
