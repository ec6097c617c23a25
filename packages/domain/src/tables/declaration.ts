import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';

/** How a synced table behaves. The server and every device work from the same declaration. */
export interface TableDeclaration {
  schema: z.ZodType;
  /**
   * `latest`: the latest `updatedAt` wins. `earliest`: the first entry wins, in a set that only grows.
   * `final-deletion`: as `latest`, but nothing outlives a deletion.
   */
  merge: 'latest' | 'earliest' | 'final-deletion';
  /** What a device may push. The server writes the rest. */
  pushes: 'records' | 'records-and-deletions' | 'deletions' | 'nothing';
  /** Fields that hold a member's own words, which a merge must not lose. */
  writing?: readonly string[];
  /** A device lists the table in this field's order... */
  orderBy?: string;
  /** ...and can narrow the list to one value of this field. */
  groupBy?: string;
  /** Deleting the record that `groupBy` names, in this table, deletes these rows too. */
  parent?: string;
}

const scalar = z.union([z.string(), z.number(), z.boolean(), z.null()]);
const unknownField = z.union([scalar, z.array(scalar), z.record(z.string(), scalar)], {
  error: 'An extra field may hold a value, or one flat list or object of values.',
});

/** A record keeps the fields that a newer app added, though its type names only the known ones. */
export function recordSchema<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.object(shape).catchall(unknownField) as unknown as z.ZodObject<Shape>;
}

export const versioned = { id: idSchema, updatedAt: instantSchema };

/** A deletion is a marker without the text: any other field is dropped. */
export const deletionSchema = z.object({ ...versioned, deleted: z.literal(true) });
export type Deletion = z.infer<typeof deletionSchema>;
