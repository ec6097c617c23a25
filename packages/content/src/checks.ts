// Safe in a browser. Each check takes a piece as it was typed, however incomplete.
export { checkDevotional } from './checks/check-devotional';
export { checkLesson, checkPath } from './checks/check-lesson';
export { checkBookNotes, checkGlossaryEntry, checkStudyNote } from './checks/check-notes';
export type { FieldPath, Finding } from './checks/finding';
