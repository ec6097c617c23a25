import type { BookName } from '../src/canon';
import { marks } from '../src/stored-verse';
import { requireSource, type SourceBook, type SourceVerse } from './source';
import { isAllPoetry } from './web';

const texts = requireSource('kjv/json/verses-1769.json') as Record<string, string>;
const layout = requireSource('kjv/json/layout-1769.json') as [kind: string, value: string][];

const psalmHeadings = new Map(
  layout.flatMap(([kind, value], index) => {
    const [nextKind, next = ''] = layout[index + 1] ?? [];
    return kind === 'TXT' && nextKind === 'VERSE' && next.startsWith('Psalms') ? [[next, value]] : [];
  }),
);

const PILCROW = '# ';
const SHORTEST_LINE = 12;

/** The KJV divides a verse of poetry at its strong punctuation, much where the Hebrew line breaks. */
function poetryLines(text: string): string[] {
  const lines: string[] = [];
  for (const clause of text.split(/(?<=[:;?!.]) (?![^[]*\])/)) {
    const last = lines.at(-1);
    if (last !== undefined && last.length < SHORTEST_LINE) lines[lines.length - 1] = `${last} ${clause}`;
    else lines.push(clause);
  }
  return lines;
}

/** The 1769 text marks no poetry, and no paragraphs after Acts 20, so it takes those from the WEB. */
function setChapter(prefix: string, webChapter: SourceVerse[]): SourceVerse[] {
  const sources = webChapter.map((_, index) => texts[`${prefix}:${index + 1}`] ?? '');
  const hasPilcrows = sources.some((source) => source.startsWith(PILCROW));
  const poetry = webChapter.map(isAllPoetry);

  return sources.map((source, index) => {
    const heading = psalmHeadings.get(`${prefix}:${index + 1}`);
    const text = source.replace(PILCROW, '');
    const webOpens = [marks.paragraph, marks.stanza].some((mark) =>
      webChapter[index]?.parts[0]?.startsWith(mark),
    );
    const sentenceEnded = /[.?!][)\]]*$/.test(sources[index - 1] ?? '');
    const opens =
      poetry[index] !== poetry[index - 1] ||
      (hasPilcrows ? source.startsWith(PILCROW) : webOpens && sentenceEnded);

    if (!poetry[index]) return { heading, parts: [(opens ? marks.paragraph : '') + text] };
    const parts = poetryLines(text).map((line, at) => (at === 0 && opens ? marks.stanza : marks.line) + line);
    return { heading, parts };
  });
}

export function readKjv(name: BookName, web: SourceBook): SourceBook {
  const sourceName = name === 'Song of Solomon' ? "Solomon's Song" : name;
  return web.map((chapter, index) => setChapter(`${sourceName} ${index + 1}`, chapter));
}
