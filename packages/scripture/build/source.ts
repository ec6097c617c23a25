import { createRequire } from 'node:module';
import { marks } from '../src/stored-verse';

/** A verse on its way to being stored. Each part begins with its mark, unless it carries on a paragraph. */
export interface SourceVerse {
  heading?: string;
  parts: string[];
}

export type SourceBook = SourceVerse[][];

export const requireSource = createRequire(import.meta.url);

export function isPoetry(part: string): boolean {
  return part.startsWith(marks.line) || part.startsWith(marks.stanza);
}

export function storeVerse({ heading, parts }: SourceVerse): string {
  return (heading ? `{${heading}}` : '') + parts.join(' ');
}
