import { z } from 'zod';

export const PUSH_LIMIT_CHANGES = 500;

/** A device keeps a push under this many characters of records, well inside the server's limit in bytes. */
export const PUSH_BATCH_CHARACTERS = 1_000_000;

// Each record is checked on its own, so that a bad one is rejected alone.
export const pushRequestSchema = z.object({
  changes: z
    .array(z.object({ table: z.string().max(64), record: z.unknown() }))
    .max(PUSH_LIMIT_CHANGES, `A push holds at most ${PUSH_LIMIT_CHANGES} changes.`),
});

export const pushReplySchema = z.object({
  rejected: z.array(
    z.object({ table: z.string(), id: z.string().nullable(), error: z.string(), message: z.string() }),
  ),
});
export type PushReply = z.infer<typeof pushReplySchema>;

export const pullQuerySchema = z.object({ since: z.string().max(200).optional() });

export const pullReplySchema = z.object({
  changes: z.array(z.object({ table: z.string(), record: z.looseObject({ id: z.string() }) })),
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean(),
  /** Changes whenever published content does, so that a device knows to fetch it again. */
  contentVersion: z.string().optional(),
});
export type PullReply = z.infer<typeof pullReplySchema>;
