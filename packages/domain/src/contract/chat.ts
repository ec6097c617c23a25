import { z } from 'zod';
import { requiredTextSchema, textSchema } from '../fields';
import { QUESTION_LIMIT } from '../quota';
import { replyKindSchema } from '../tables/chat';

export const questionSchema = requiredTextSchema(QUESTION_LIMIT, 'Write a question.');

const chatIdSchema = z.string().regex(/^[\w-]{1,100}$/, 'Use a UUID.');

export const chatRequestSchema = z.object({
  conversationId: chatIdSchema,
  text: questionSchema,
  messageId: chatIdSchema.optional(),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export const chatReplySchema = z.object({
  reply: z.string(),
  remaining: z.int().nullable(),
  kind: replyKindSchema,
  citations: z.array(z.string()),
  /** The conversation and its two new messages as stored, so that a device need not wait for a pull. */
  changes: z.array(z.object({ table: z.string(), record: z.looseObject({ id: z.string() }) })),
});
export type ChatReply = z.infer<typeof chatReplySchema>;
export type ReplyKind = ChatReply['kind'];

export const quotaSchema = z.object({
  remaining: z.int().nullable(),
  /** Who runs the outside model, if there is one. The app asks for consent before it sends them anything. */
  provider: z.string().nullable(),
});
export type Quota = z.infer<typeof quotaSchema>;

export const REPORT_LIMIT = 500;
export const reportRequestSchema = z.object({
  messageId: z.string().regex(/^[\w:-]{1,120}$/),
  reason: textSchema(REPORT_LIMIT).optional(),
});
