import { useForm } from '@mantine/form';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import type { Form } from '../forms/fields';
import type { Action, Fields, Finding, Piece } from '../server/contract';
import { pieceRoute, queryClient, TYPING_PAUSE_MS } from '../server/queries';
import { call, statusOf } from '../server/session';

const OUTCOMES: Record<Action, string> = {
  draft: 'Draft saved. Members don’t see it.',
  publish: 'Published. Members have it after their next sync.',
  discard: 'Draft discarded.',
  unpublish: 'Unpublished.',
  review: 'Marked as reviewed.',
  unreview: 'Review mark removed.',
};

export interface OpenPiece {
  piece: Piece;
  form: Form;
  findings: Finding[];
  triedToPublish: boolean;
  isUnsaved: boolean;
  outcome: string | undefined;
  pending: Action | undefined;
  error: Error | null;
  /** What another editor saved while this one was writing. */
  theirs: Piece | null;
  act: (action: Action) => void;
  /** Carries on from the other editor's revision, with their words or with the form's. */
  settle: (words: 'theirs' | 'mine') => void;
}

export function usePiece(opened: Piece): OpenPiece {
  const route = pieceRoute(opened);
  const [piece, setPiece] = useState(opened);
  const [theirs, setTheirs] = useState<Piece | null>(null);
  const [triedToPublish, setTriedToPublish] = useState(false);
  const form = useForm<Record<string, unknown>>({ initialValues: opened.fields });
  const isSame = (one: object, other: object): boolean => JSON.stringify(one) === JSON.stringify(other);
  const isUnsaved = !isSame(form.values, piece.fields);

  const check = (fields: object): ReturnType<typeof queryOptions<{ findings: Finding[] }>> =>
    queryOptions<{ findings: Finding[] }>({
      queryKey: ['check', route, fields],
      queryFn: () => call<{ findings: Finding[] }>(`${route}/check`, { method: 'POST', body: { fields } }),
      staleTime: Infinity,
      gcTime: 10_000,
    });
  const [typed] = useDebouncedValue(form.values, TYPING_PAUSE_MS);
  const [submitted, setSubmitted] = useState<object>();
  const checked = useQuery({
    ...check(submitted === form.values ? submitted : typed),
    placeholderData: keepPreviousData,
  });

  async function refuseIfFaulty(fields: object): Promise<void> {
    const { findings } = await queryClient.fetchQuery(check(fields));
    if (!findings.some(({ blocking }) => blocking)) return;
    flushSync(() => setTriedToPublish(true));
    document.querySelector<HTMLElement>('main [aria-invalid=true], main [data-fault]')?.focus();
    throw new Error('Not published yet. Mend the fields that are marked.');
  }

  const change = useMutation({
    async mutationFn(action: Action) {
      const fields = form.getValues() as Fields;
      setSubmitted(fields);
      const takesWords = action === 'draft' || action === 'publish';
      if (action === 'publish') await refuseIfFaulty(fields);
      const body = { action, revision: piece.revision, fields: takesWords ? fields : undefined };
      const saved = await call<Piece>(route, { method: 'POST', body });
      setPiece(saved);
      setTriedToPublish(false);
      // Words that were not sent, or were typed while waiting, stay in the form.
      const replacesForm = takesWords || action === 'discard' || !isUnsaved;
      if (replacesForm && isSame(form.getValues(), fields)) form.setValues(saved.fields);
    },
    async onError(error) {
      if (statusOf(error) === 409) setTheirs(await call<Piece>(route).catch(() => null));
    },
  });

  return {
    piece,
    form,
    findings: checked.data?.findings ?? [],
    triedToPublish,
    isUnsaved,
    outcome: change.isSuccess ? OUTCOMES[change.variables] : undefined,
    pending: change.isPending ? change.variables : undefined,
    // A refusal is of the words that were sent, and goes once they change.
    error: (submitted === form.values ? change.error : null) ?? checked.error,
    theirs,
    act: (action) => void (change.isPending || change.mutate(action)),
    settle(words) {
      if (!theirs) return;
      setPiece(theirs);
      if (words === 'theirs') form.setValues(theirs.fields);
      setTheirs(null);
      change.reset();
    },
  };
}
