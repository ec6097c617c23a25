import type { z } from 'zod';

export type FieldPath = (string | number)[];

export interface Finding {
  /** The field at fault, such as `['sections', 2, 'choices']`; empty for the whole piece. */
  path: FieldPath;
  message: string;
  /** Whether members would meet something broken. Any other finding is advice on style. */
  blocking: boolean;
}

export function blocker(path: FieldPath, message: string): Finding {
  return { path, message, blocking: true };
}

export function advice(path: FieldPath, message: string): Finding {
  return { path, message, blocking: false };
}

export function schemaFindings(error: z.ZodError | undefined): Finding[] {
  return (error?.issues ?? []).map(({ path, message }) =>
    blocker(
      path.filter((key) => typeof key !== 'symbol'),
      message,
    ),
  );
}
