import { z } from 'zod';
import { idSchema, instantSchema, textSchema } from '../fields';
import { recordSchema, versioned, type TableDeclaration } from './declaration';

export const replyKindSchema = z.enum(['answer', 'crisis', 'declined', 'unknown']);

const conversationSchema = recordSchema({ ...versioned, title: textSchema(60), createdAt: instantSchema });

const messageSchema = recordSchema({
  id: idSchema,
  conversationId: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  status: z.enum(['sending', 'sent', 'failed']),
  kind: replyKindSchema.optional(),
  citations: z.array(z.string()).optional(),
  /** The ids of the study notes behind a reply. */
  notes: z.array(z.string()).optional(),
  createdAt: instantSchema,
});

export const chatTables = {
  conversation: {
    schema: conversationSchema,
    merge: 'final-deletion',
    pushes: 'deletions',
    orderBy: 'updatedAt',
  },
  message: {
    schema: messageSchema,
    merge: 'earliest',
    pushes: 'nothing',
    orderBy: 'createdAt',
    groupBy: 'conversationId',
    parent: 'conversation',
  },
} as const satisfies Record<string, TableDeclaration>;
