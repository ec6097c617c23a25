import { findQuotation, findReferences } from '@devotional/scripture/search';
import { advice, type FieldPath, type Finding } from './finding';

/** A field of an author's own words. */
export interface Prose {
  path: FieldPath;
  text: string;
}

const QUOTATION = /["“]([^"“”]*)["”]/g;
const MARKUP = /\*\w|\w\*|`|^#+ |^> |\]\(|<\/?[a-z]+>/im;

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

/** The text with each quotation replaced by a lone quotation mark. */
export function maskQuotations(text: string): string {
  return text.replace(QUOTATION, (_, words: string) => `"${/[.?!]$/.exec(words)?.[0] ?? ''}`);
}

export function outsideRange(
  path: FieldPath,
  count: number,
  unit: string,
  [least, most]: [number, number],
): Finding[] {
  const fits = count >= least && count <= most;
  return fits ? [] : [advice(path, `The number of ${unit} is ${count}; aim for ${least} to ${most}.`)];
}

async function isKjv(quotation: string): Promise<boolean> {
  const stretches = quotation.split(/…|\.{3}/).filter((stretch) => /\w/.test(stretch));
  const found = await Promise.all(stretches.map((stretch) => findQuotation(stretch, ['kjv'])));
  return found.every((place) => place !== undefined);
}

async function proseFaults(text: string): Promise<string[]> {
  const faults: string[] = [];
  for (const [, words = ''] of text.matchAll(QUOTATION)) {
    if (!(await isKjv(words))) faults.push(`“${words}” is not the wording of the KJV.`);
  }
  const ownWords = text.replace(QUOTATION, '');
  if (/["“”]/.test(ownWords)) faults.push('A double quotation mark has no partner.');
  if (MARKUP.test(text)) faults.push('This is shown as plain text, so its markup would be seen.');
  for (const { start, end, problem } of await findReferences(text)) {
    const written = text.slice(start, end);
    if (problem !== null && written.includes(':')) faults.push(`${written} does not exist. ${problem}`);
  }
  return faults;
}

export async function checkProse(fields: Prose[]): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const { path, text } of fields)
    findings.push(...(await proseFaults(text)).map((fault) => advice(path, fault)));
  return findings;
}

/** The fields with these names that hold text. */
export function proseIn<Fields>(
  fields: Fields,
  names: (keyof Fields & string)[],
  at: FieldPath = [],
): Prose[] {
  return names.flatMap((name) => {
    const text = fields[name];
    return typeof text === 'string' ? { path: [...at, name], text } : [];
  });
}
