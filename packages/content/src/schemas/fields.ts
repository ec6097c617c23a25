import { BadReferenceError, formatReference, parseReference } from '@devotional/scripture';
import { z } from 'zod';

const REQUIRED = 'This is required.';

export const proseSchema = z
  .string({ error: ({ input }) => (input === undefined || input === null ? REQUIRED : 'This must be text.') })
  .trim()
  .min(1, { error: REQUIRED, abort: true });

export const slugSchema = proseSchema.regex(
  /^[a-z0-9]+(-[a-z0-9]+)*$/,
  'Use small letters, digits and single hyphens.',
);

/** A reference that resolves, rewritten in its canonical form. */
export const referenceSchema = proseSchema.transform((text, context) => {
  try {
    return formatReference(parseReference(text));
  } catch (error) {
    if (!(error instanceof BadReferenceError)) throw error;
    context.addIssue({ code: 'custom', message: error.message });
    return z.NEVER;
  }
});

export const referencesSchema = z.array(referenceSchema, REQUIRED).min(1, 'Give at least one reference.');

/** YAML reads a name such as 666 as a number. */
export const nameSchema = z.preprocess(
  (name) => (typeof name === 'number' ? String(name) : name),
  proseSchema,
);

export const namesSchema = z.array(nameSchema).default([]);

/** A field that may be missing or blank, and is then null. */
export function optional<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null> {
  const blankToNull = (value: unknown): unknown =>
    typeof value === 'string' && !value.trim() ? null : value;
  return z.preprocess(blankToNull, schema.nullable()).default(null);
}
