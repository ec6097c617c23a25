import { chatReplySchema, quotaSchema, type ChatRequest, type Quota } from '@devotional/domain';
import { assign, fromPromise, setup } from 'xstate';
import { DRAFT_PREFIX } from '../account';
import type { Client } from '../client';
import { ApiError } from '../session/http';
import { applyChanges } from '../sync/apply';

// A little longer than the server waits for its model.
const TIMEOUT_MS = 40_000;
const CONSENT_KEY = 'chat-consent';

type Question = Required<ChatRequest>;

interface ChatContext extends Quota {
  client: Client;
  conversationId: string;
  /** Where a question is kept until it is answered, so that a failed one outlives the screen. */
  draftKey: string;
  question: Question | null;
  /** The provider that the member has agreed to. */
  consentedTo: string | null;
  failure: string | null;
}

type ChatEvent = { type: 'ask'; text: string } | { type: 'retry' | 'withdraw' | 'consent' | 'refresh' };

const open = fromPromise(async ({ input: { client, draftKey } }: { input: ChatContext }) => ({
  ...(await client.session.call('/chat/quota', { reply: quotaSchema })),
  question: await client.store.value<Question>(draftKey),
  consentedTo: await client.store.value<string>(CONSENT_KEY),
}));

const send = fromPromise(
  async ({ input: { client, draftKey, question, consentedTo } }: { input: ChatContext }) => {
    await client.store.write(async (transaction) => {
      await transaction.setValue(draftKey, question);
      await transaction.setValue(CONSENT_KEY, consentedTo);
    });
    const { changes, remaining } = await client.session.call('/chat', {
      body: { ...question },
      reply: chatReplySchema,
      timeoutMs: TIMEOUT_MS,
    });
    await client.store.write(async (transaction) => {
      await applyChanges(transaction, changes);
      await transaction.setValue(draftKey, null);
    });
    return remaining;
  },
);

const forget = fromPromise(({ input: { client, draftKey } }: { input: ChatContext }) =>
  client.store.setValue(draftKey, null),
);

const draftKeyFor = (conversationId = 'new'): string => `${DRAFT_PREFIX}question:${conversationId}`;
const messageOf = (error: unknown): string => (error as Error).message;

/** One conversation's sending, retrying and quota. A retry repeats the message's id, so it is never charged twice. */
export const chatMachine = setup({
  types: {
    context: {} as ChatContext,
    events: {} as ChatEvent,
    input: {} as { client: Client; conversationId?: string },
  },
  actors: { open, send, forget },
}).createMachine({
  id: 'chat',
  context: ({ input: { client, conversationId } }) => ({
    client,
    conversationId: conversationId ?? client.newId(),
    draftKey: draftKeyFor(conversationId),
    question: null,
    remaining: null,
    provider: null,
    consentedTo: null,
    failure: null,
  }),
  initial: 'opening',
  states: {
    opening: {
      invoke: {
        src: 'open',
        input: ({ context }) => context,
        onDone: {
          target: 'settling',
          actions: assign(({ context, event: { output } }) => ({
            ...output,
            conversationId: output.question?.conversationId ?? context.conversationId,
          })),
        },
        onError: {
          target: 'unreachable',
          actions: assign({ failure: ({ event }) => messageOf(event.error) }),
        },
      },
    },
    unreachable: { on: { refresh: 'opening' } },
    settling: {
      always: [
        { target: 'failed', guard: ({ context }) => context.question !== null },
        { target: 'spent', guard: ({ context }) => context.remaining === 0 },
        { target: 'ready' },
      ],
    },
    ready: {
      on: {
        refresh: 'opening',
        ask: {
          target: 'consenting',
          actions: assign({
            question: ({ context: { client, conversationId }, event: { text } }) => ({
              conversationId,
              text,
              messageId: client.newId(),
            }),
          }),
        },
      },
    },
    consenting: {
      always: {
        target: 'sending',
        guard: ({ context: { provider, consentedTo } }) => provider === null || provider === consentedTo,
      },
      on: {
        consent: { actions: assign({ consentedTo: ({ context }) => context.provider }) },
        withdraw: 'withdrawing',
      },
    },
    sending: {
      invoke: {
        src: 'send',
        input: ({ context }) => context,
        onDone: {
          target: 'settling',
          actions: assign({
            remaining: ({ event }) => event.output,
            question: null,
            failure: null,
            draftKey: ({ context }) => draftKeyFor(context.conversationId),
          }),
        },
        onError: {
          target: 'failed',
          actions: assign(({ context: { remaining }, event: { error } }) => ({
            failure: messageOf(error),
            remaining:
              error instanceof ApiError && error.code === 'quota_exceeded' && remaining !== null
                ? 0
                : remaining,
          })),
        },
      },
    },
    failed: { on: { retry: 'consenting', withdraw: 'withdrawing', refresh: 'opening' } },
    withdrawing: {
      entry: assign({ question: null, failure: null }),
      invoke: { src: 'forget', input: ({ context }) => context, onDone: 'settling', onError: 'settling' },
    },
    spent: { on: { refresh: 'opening' } },
  },
});
