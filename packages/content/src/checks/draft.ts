import { z } from 'zod';
import { schemaFindings, type Finding } from './finding';

export interface Draft<Fields> {
  /** Those that are valid, so that a half-written piece still gets advice on them. */
  fields: Partial<Fields>;
  findings: Finding[];
}

export function readDraft<Schema extends z.ZodObject>(
  schema: Schema,
  input: unknown,
): Draft<z.output<Schema>> {
  const given = z.looseObject({}).catch({}).parse(input);
  const fields = Object.entries<z.ZodType>(schema.shape).map(([name, field]) => [
    name,
    field.safeParse(given[name]).data,
  ]);
  return {
    fields: Object.fromEntries(fields) as Partial<z.output<Schema>>,
    findings: schemaFindings(schema.safeParse(given).error),
  };
}
