import { HELP_MESSAGE, HELP_POINTER, type ReplyKind } from '@devotional/domain';
import { checkReply } from './check-reply';
import type { Library } from './local/library';
import { retrieve } from './local/retrieve';
import type { Answer, IChatModel, ModelRequest, Verdict } from './model';
import { isDistressed, screen } from './safety/screen';

export type Reply = Answer & { kind: ReplyKind };

const OUT_OF_SCOPE =
  "I can only help with the Bible, prayer and faith, so I'll leave that one. This hasn't used a question.";
const DECLINED = {
  medical:
    "I can't give medical advice. A doctor, nurse or pharmacist is the right person to ask, and please don't change any treatment without them. I'm glad to look at what the Bible says about illness or fear. This hasn't used a question.",
  legal:
    "I can't give legal advice. A lawyer or a free advice service is the right place to ask. I'm glad to look at what the Bible says about justice or conflict. This hasn't used a question.",
};
const NOT_KNOWN = "I don't have a good answer to that, and I'd rather not guess.";
const SUGGESTION =
  "You could ask about a passage (What does Psalm 23 mean?), a person (Who was Ruth?) or a subject (What does the Bible say about worry?). This hasn't used a question.";

/** Our own fixed words, never a model's. Each points to help. */
function fixedReply({ kind, reason }: Exclude<Verdict, { kind: 'answer' }>): Reply {
  const paragraphs = {
    crisis: [HELP_MESSAGE],
    declined: [reason ?? OUT_OF_SCOPE, HELP_POINTER],
    unknown: [reason ?? NOT_KNOWN, SUGGESTION, HELP_POINTER],
  };
  return { kind, text: paragraphs[kind].join('\n\n'), citations: [], notes: [] };
}

/** The reply to a message that must not reach a model or the quota, if it is one. */
export function safetyReply(question: string): Reply | null {
  const concern = screen(question);
  if (!concern) return null;
  return fixedReply(
    concern === 'crisis' ? { kind: 'crisis' } : { kind: 'declined', reason: DECLINED[concern] },
  );
}

/** Retrieves, asks the model, and checks what it says. */
export async function modelReply(
  model: IChatModel,
  library: Library,
  request: Omit<ModelRequest, 'retrieved'>,
): Promise<Reply> {
  const verdict = await model.reply({
    ...request,
    retrieved: await retrieve(library, request.question, request.history),
  });
  if (verdict.kind !== 'answer') return fixedReply(verdict);
  const answer = await checkReply(verdict, request.translation);
  if (answer.text === '') return fixedReply({ kind: 'unknown' });
  return {
    ...answer,
    kind: 'answer',
    text: isDistressed(request.question) ? `${answer.text}\n\n${HELP_POINTER}` : answer.text,
  };
}
