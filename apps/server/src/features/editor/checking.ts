import type { FieldPath } from '@devotional/content/checks';
import { HttpError } from '../../http/errors';
import { fieldSchemas, type Finding, type Kind, type Writing } from './contract';
import { resolveReference } from './references';

export function parseWriting(kind: Kind, given: unknown): Writing {
  const { data, error } = fieldSchemas[kind].safeParse(given);
  const [issue] = error?.issues ?? [];
  if (issue)
    throw new HttpError(400, 'invalid_request', `${issue.path.join('.') || 'fields'}: ${issue.message}`);
  return { kind, fields: data } as Writing;
}

/** A copy with each reference in its canonical form and no blank aliases, and the references that fail. */
export async function tidy(given: Writing): Promise<{ writing: Writing; faults: Finding[] }> {
  const writing = structuredClone(given);
  const faults: Finding[] = [];
  async function resolve(typed: string, ...path: FieldPath): Promise<string> {
    if (!typed.trim()) return '';
    const resolved = await resolveReference(typed);
    if (resolved.problem === undefined) return resolved.reference;
    faults.push({ path, message: resolved.problem, blocking: true });
    return typed;
  }

  const { fields } = writing;
  if ('passage' in fields) fields.passage = await resolve(fields.passage, 'passage');
  if ('further' in fields) fields.further = await resolve(fields.further, 'further');
  if ('aliases' in fields) fields.aliases = fields.aliases.filter((alias) => alias.trim());
  if ('references' in fields) {
    for (const [index, typed] of fields.references.entries())
      fields.references[index] = await resolve(typed, 'references', index);
  }
  if ('sections' in fields) {
    for (const [index, section] of fields.sections.entries()) {
      if (section.type === 'verse')
        section.content = await resolve(section.content, 'sections', index, 'content');
    }
  }
  return { writing, faults };
}

/** Runs the checks of `content check` on a piece as it was typed, and gives it back tidied. */
export async function checkWriting(
  key: string,
  given: Writing,
): Promise<{ writing: Writing; findings: Finding[] }> {
  const checks = await import('@devotional/content/checks');
  const check = {
    devotional: checks.checkDevotional,
    path: checks.checkPath,
    lesson: checks.checkLesson,
    studyNote: checks.checkStudyNote,
    bookNotes: (fields: object) => checks.checkBookNotes({ ...fields, book: key }),
  }[given.kind];
  const { writing, faults } = await tidy(given);
  const explained = new Set(faults.map(({ path }) => path.join('.')));
  const others = (await check(writing.fields)).filter(({ path }) => !explained.has(path.join('.')));
  return { writing, findings: [...faults, ...others] };
}
