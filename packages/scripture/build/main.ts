import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { bookNames, bookSlug, translations, type Translation } from '../src/canon';
import type { StoredBook } from '../src/stored-verse';
import { readKjv } from './kjv';
import { buildSearchIndex } from './search-index';
import { storeVerse, type SourceBook } from './source';
import { readWeb } from './web';

const folder = new URL('../generated/', import.meta.url);

function write(path: string, text: string): void {
  const file = new URL(path, folder);
  mkdirSync(new URL('.', file), { recursive: true });
  writeFileSync(file, text);
}

const store = (book: SourceBook): StoredBook => book.map((chapter) => chapter.map(storeVerse));

const bible = bookNames.map((name) => {
  const web = readWeb(name);
  return { name, web: store(web), kjv: store(readKjv(name, web)) };
});

function writeTranslation(translation: Translation): string {
  const loaders = bible.map((book) => {
    const path = `./${translation}/${bookSlug(book.name)}.json`;
    write(path, JSON.stringify(book[translation]));
    return `    '${book.name}': () => import('${path}'),\n`;
  });
  return `  ${translation}: {\n${loaders.join('')}  },\n`;
}

rmSync(folder, { recursive: true, force: true });

const verseCounts = Object.fromEntries(
  bible.map(({ name, kjv }) => [name, kjv.map((verses) => verses.length)]),
);

// Bundlers follow only literal import() calls. The declarations keep tsc from reading the JSON.
write(
  'bible.js',
  `export const verseCounts = ${JSON.stringify(verseCounts)};
export const bookLoaders = {\n${translations.map(writeTranslation).join('')}};
`,
);
write(
  'bible.d.ts',
  `import type { BookName, Translation } from '../src/canon';
import type { StoredBook } from '../src/stored-verse';
export const verseCounts: Record<BookName, number[]>;
export const bookLoaders: Record<Translation, Record<BookName, () => Promise<{ default: StoredBook }>>>;
`,
);

const versesOf = (translation: Translation): string[] => bible.flatMap((book) => book[translation].flat());
const searchParts = Object.entries(buildSearchIndex({ kjv: versesOf('kjv'), web: versesOf('web') }));
for (const [name, part] of searchParts) write(`search/${name}-index.json`, JSON.stringify(part));
write(
  'search.js',
  `export const searchLoaders = {
${searchParts.map(([name]) => `  ${name}: () => import('./search/${name}-index.json'),\n`).join('')}};
`,
);
write(
  'search.d.ts',
  `import type { StoredIndex } from '../src/search/packed';
export const searchLoaders: { [Part in keyof StoredIndex]: () => Promise<{ default: StoredIndex[Part] }> };
`,
);
