import { localDateSchema } from '@devotional/domain';
import { countVerses } from '@devotional/scripture';
import { libraryDevotionalSchema, type DevotionalText } from '../schemas/devotional';
import { optional, slugSchema } from '../schemas/fields';
import { readDraft } from './draft';
import { advice, type Finding } from './finding';
import { checkProse, countWords, outsideRange, proseIn, type Prose } from './prose';

const draftSchema = libraryDevotionalSchema.extend({
  slug: optional(slugSchema),
  date: optional(localDateSchema),
});

const EXPECTED = {
  context: 'Add a sentence or two of context for a newcomer.',
  prayer: 'Add a short prayer.',
  further: 'Add a reference for reading further.',
} as const;

export function devotionalProse(fields: Partial<DevotionalText>): Prose[] {
  return proseIn(fields, ['title', 'context', 'body', 'question', 'prayer']);
}

/** Checks a devotional's fields, and its `slug`, `date`, `day` or `daysFromEaster` where it has them. */
export async function checkDevotional(input: unknown): Promise<Finding[]> {
  const { fields, findings } = readDraft(draftSchema, input);
  const { passage, body } = fields;
  if (passage) findings.push(...outsideRange(['passage'], countVerses(passage), 'verses', [3, 12]));
  if (body) findings.push(...outsideRange(['body'], countWords(body), 'words', [200, 300]));
  for (const name of ['context', 'prayer', 'further'] as const) {
    if (fields[name] === null) findings.push(advice([name], EXPECTED[name]));
  }
  return [...findings, ...(await checkProse(devotionalProse(fields)))];
}
