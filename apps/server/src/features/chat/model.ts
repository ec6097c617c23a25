import type { Level, ReplyKind } from '@devotional/domain';
import type { Translation } from '@devotional/scripture';

export interface Turn {
  role: 'user' | 'assistant';
  text: string;
  citations?: string[];
  /** The ids of the study notes behind a reply. */
  notes?: string[];
}

export interface Answer {
  text: string;
  /** Best first. */
  citations: string[];
  notes: string[];
}

export interface ModelRequest {
  question: string;
  /** The conversation's last messages, oldest first. */
  history: Turn[];
  level: Level;
  translation: Translation;
  /** What retrieval made of the question, from the study notes and Scripture. */
  retrieved: Verdict;
  signal: AbortSignal;
}

/** Only an answer carries a model's own words. `reason` is ours, such as that a chapter has no such verse. */
export type Verdict = ({ kind: 'answer' } & Answer) | { kind: Exclude<ReplyKind, 'answer'>; reason?: string };

export interface IChatModel {
  /** Who runs it, when that isn't us. */
  provider: string | null;
  /** Throws on a failure or a refusal. */
  reply(request: ModelRequest): Promise<Verdict>;
}

/** Answers with what retrieval found, and needs no key or download. */
export const localModel: IChatModel = { provider: null, reply: async ({ retrieved }) => retrieved };
