import type { z } from 'zod';

export type FieldErrors = Partial<Record<string, string>>;

/** The first complaint about each field, by the same schema that the server uses. Null if all is well. */
export function fieldErrors(schema: z.ZodType, values: unknown): FieldErrors | null {
  const issues = schema.safeParse(values).error?.issues;
  return issues
    ? Object.fromEntries(issues.map(({ path, message }) => [String(path[0]), message]).reverse())
    : null;
}
