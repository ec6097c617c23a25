import { Button, Checkbox, Group } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import type { Action, Piece } from '../server/contract';
import { Confirm, type Question } from '../ui/confirm';
import { History } from './history';
import type { OpenPiece } from './use-piece';

function afterUnpublishing({ kind, key }: Piece): string {
  if (key.startsWith('day:')) return 'Members will read the starter library’s devotional instead.';
  if (kind === 'devotional') return 'Members will read the day’s yearly devotional instead.';
  if (kind === 'path') return 'Members will no longer see this path or its lessons.';
  return kind === 'lesson'
    ? 'Members will no longer see this lesson.'
    : 'The companion will stop answering from it.';
}

export function PieceActions({ open: { piece, form, act } }: { open: OpenPiece }): ReactElement {
  const [showsHistory, setShowsHistory] = useState(false);
  const [question, setQuestion] = useState<Omit<Question, 'onYes'> & { action: Action }>();
  const canUnpublish = piece.published && !(piece.key.startsWith('day:') && piece.fromLibrary);
  const button = { variant: 'subtle', size: 'sm', px: 'sm' };
  const unpublishing = {
    action: 'unpublish',
    title: 'Unpublish this?',
    detail: `${afterUnpublishing(piece)} Members keep their notes, progress and XP, and you can publish it again.`,
    yes: 'Unpublish',
  } as const;
  const discarding = {
    action: 'discard',
    title: 'Discard the draft?',
    detail: 'What was saved stays in the history.',
    yes: 'Discard',
  } as const;
  return (
    <Group gap={4}>
      {piece.published && (
        <Checkbox
          label="Reviewed"
          mr="sm"
          checked={piece.reviewed}
          onChange={({ target }) => act(target.checked ? 'review' : 'unreview')}
        />
      )}
      <Button {...button} onClick={() => setShowsHistory(true)}>
        History
      </Button>
      {piece.hasDraft && (
        <Button {...button} onClick={() => setQuestion(discarding)}>
          Discard draft
        </Button>
      )}
      {canUnpublish && (
        <Button {...button} onClick={() => setQuestion(unpublishing)}>
          Unpublish
        </Button>
      )}
      {showsHistory && (
        <History
          piece={piece}
          onClose={() => setShowsHistory(false)}
          onRestore={(fields) => {
            form.setValues(fields);
            setShowsHistory(false);
          }}
        />
      )}
      {question && (
        <Confirm
          {...question}
          onNo={() => setQuestion(undefined)}
          onYes={() => {
            act(question.action);
            setQuestion(undefined);
          }}
        />
      )}
    </Group>
  );
}
