import { distance } from 'fastest-levenshtein';
import { bookNames } from '../canon';

const names = [...new Set(bookNames.map((name) => name.replace(/^\d | of Solomon/, '').toLowerCase()))];

/** How a name sounds, roughly: people misspell the vowels and doubled letters of these names. */
function outline(name: string): string {
  const consonants = name
    .replaceAll('ph', 'f')
    .replace(/ch|ck|c/g, 'k')
    .replaceAll('z', 's');
  return (consonants.charAt(0) + consonants.slice(1).replace(/[aeiouyh]/g, ''))
    .replace(/(.)\1+/g, '$1')
    .replace(/s$/, '');
}

/** The book that a word of five letters or more is a misspelling of, without its number: `corinthians`. */
export function correctBookName(word: string): string | undefined {
  if (word.length < 5) return undefined;
  const near = names
    .map((name) => ({ name, edits: distance(word, name) }))
    .filter(({ name, edits }) => {
      if (name.length < 5) return false;
      if (outline(name) === outline(word)) return edits <= Math.ceil(name.length / 3);
      return name[0] === word[0] && edits <= Math.floor((name.length - 2) / 4);
    })
    .sort((one, other) => one.edits - other.edits);
  return near[0]?.name;
}

/** Whether a word could be a book's name, or the start of one. */
export function beginsBookName(word: string): boolean {
  return (
    word.length >= 3 && (names.some((name) => name.startsWith(word)) || correctBookName(word) !== undefined)
  );
}
