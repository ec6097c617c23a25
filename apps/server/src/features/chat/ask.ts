import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import {
  isDeletion,
  PROFILE_ID,
  questionsLeft,
  stampEdit,
  type Change,
  type ChatReply,
  type ChatRequest,
  type RecordOf,
} from '@devotional/domain';
import type { Context } from '../../context';
import { lockAccount, readLastChildren, readRecord, readVersion, writeRecords } from '../../db/records';
import type { Database } from '../../db/schema';
import { HttpError } from '../../http/errors';
import { readUsage, reserve, settle, type Asker } from './quota';
import { modelReply, safetyReply, type Reply } from './respond';

const HISTORY = 20;
const TITLE_LIMIT = 60;
const POLL_MS = 200;

type Question = Required<ChatRequest>;

function replyId(messageId: string): string {
  return `${messageId}:reply`;
}

function titleOf(text: string): string {
  const line = text.trim().replace(/\s+/g, ' ');
  return line.length <= TITLE_LIMIT
    ? line
    : `${line.slice(0, TITLE_LIMIT - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** The exchange as it was stored, if this message has been answered. */
async function storedExchange(db: Database, userId: string, messageId: string): Promise<Change[] | null> {
  const reply = await readRecord(db, userId, 'message', replyId(messageId));
  const question = reply && (await readRecord(db, userId, 'message', messageId));
  const conversation = reply && (await readRecord(db, userId, 'conversation', reply.conversationId));
  if (!reply || !question || !conversation) return null;
  return [
    { table: 'conversation', record: conversation },
    ...[question, reply].map((record) => ({ table: 'message', record })),
  ];
}

async function openConversation(
  db: Database,
  userId: string,
  id: string,
): Promise<RecordOf<'conversation'> | undefined> {
  const version = await readVersion(db, userId, 'conversation', id);
  if (version && isDeletion(version))
    throw new HttpError(404, 'conversation_deleted', 'That conversation was deleted. Start a new one.');
  return version as RecordOf<'conversation'> | undefined;
}

async function store(
  transaction: Database,
  { userId, now }: Asker,
  question: Question,
  reply: Reply,
): Promise<Change[]> {
  const { conversationId, messageId, text } = question;
  await lockAccount(transaction, userId);
  const held = await openConversation(transaction, userId, conversationId);
  // Each message is stamped after the last, so that their order never depends on a clock.
  const askedAt = stampEdit(now, held);
  const repliedAt = stampEdit(now, { id: conversationId, updatedAt: askedAt });
  const message = { conversationId, status: 'sent' };
  const changes = [
    {
      table: 'conversation',
      record: { id: conversationId, title: titleOf(text), createdAt: askedAt, ...held, updatedAt: repliedAt },
    },
    { table: 'message', record: { ...message, id: messageId, role: 'user', text, createdAt: askedAt } },
    {
      table: 'message',
      record: { ...message, ...reply, id: replyId(messageId), role: 'assistant', createdAt: repliedAt },
    },
  ];
  await writeRecords(transaction, userId, changes);
  return changes;
}

async function consultModel(
  context: Context,
  userId: string,
  { conversationId, text }: Question,
): Promise<Reply> {
  const { db, companion } = context;
  const profile = await readRecord(db, userId, 'profile', PROFILE_ID);
  const messages = await readLastChildren(db, userId, 'message', conversationId, HISTORY);
  // A message that was met with fixed words, such as a cry for help, never goes to a model later either.
  const history = messages.filter(
    (message, place) => (message.kind ?? messages[place + 1]?.kind) === 'answer',
  );
  const library = await companion.library();
  const request = {
    question: text,
    history,
    level: profile?.level ?? 'new',
    translation: profile?.translation ?? 'kjv',
  };
  return modelReply(companion.model, library, {
    ...request,
    signal: AbortSignal.timeout(companion.timeoutMs),
  }).catch((error: Error) => {
    // A provider's error can repeat the question, so only its kind is logged.
    context.log.warn({ kind: error.name }, 'The chat model failed');
    throw new HttpError(
      503,
      'ai_unavailable',
      "The companion isn't available just now. This hasn't used a question.",
    );
  });
}

async function exchangeFor(context: Context, asker: Asker, question: Question): Promise<Change[]> {
  const { db, companion } = context;
  const { userId } = asker;
  const { messageId } = question;
  await openConversation(db, userId, question.conversationId);
  const fixed = safetyReply(question.text);

  const begun = await db.transaction().execute(async (transaction) => {
    await lockAccount(transaction, userId);
    const repeated = await storedExchange(transaction, userId, messageId);
    return (
      repeated ??
      (fixed
        ? store(transaction, asker, question, fixed)
        : reserve(transaction, asker, messageId, companion.model.provider !== null))
    );
  });
  if (Array.isArray(begun)) return begun;
  if (begun === 'in progress')
    return setTimeout(POLL_MS).then(() => exchangeFor(context, { ...asker, now: context.now() }, question));

  try {
    const reply = await consultModel(context, userId, question);
    return await db.transaction().execute(async (transaction) => {
      await settle(transaction, asker, messageId, reply.kind === 'answer');
      return store(transaction, asker, question, reply);
    });
  } catch (error) {
    await db.transaction().execute((transaction) => settle(transaction, asker, messageId, false));
    throw error;
  }
}

export async function askerFor(context: Context, userId: string): Promise<Asker> {
  return { userId, isPremium: await context.isPremium(userId), now: context.now() };
}

export async function remainingFor({ db }: Context, asker: Asker): Promise<number | null> {
  return questionsLeft((await readUsage(db, asker)).used, asker.isPremium);
}

/** Validates, checks for safety, reserves a question, retrieves, asks the model, checks its reply and stores it. */
export async function ask(context: Context, userId: string, request: ChatRequest): Promise<ChatReply> {
  const asker = await askerFor(context, userId);
  const changes = await exchangeFor(context, asker, {
    ...request,
    messageId: request.messageId ?? randomUUID(),
  });
  const { text, kind = 'answer', citations = [] } = changes.at(-1)?.record as RecordOf<'message'>;
  return { reply: text, kind, citations, remaining: await remainingFor(context, asker), changes };
}
