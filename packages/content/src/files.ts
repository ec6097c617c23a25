// For Node alone.
export { checkLibrary } from './files/check-library';
export { describeFinding, type LibraryFinding } from './files/source-file';
