export { bundledPassageRef, calendarDay, entryForDate, feastOffset, type Calendar } from './calendar';
export { curlQuotes } from './curl-quotes';
export { loadBookNotes, loadGlossary, loadPlans, loadTopics } from './notes';
export * from './schemas/devotional';
export * from './schemas/lesson';
export * from './schemas/notes';
export type { ReadingPlan } from './schemas/plan';
