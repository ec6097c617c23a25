import './piece.css';
import { localDateSchema } from '@devotional/domain';
import { Button, Group, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Link, NavLink, useBeforeUnload, useBlocker, useParams, useSearchParams } from 'react-router';
import { DevotionalForm } from '../forms/devotional-form';
import { EditingContext } from '../forms/fields';
import { LessonForm } from '../forms/lesson-form';
import { BookNotesForm, StudyNoteForm } from '../forms/note-forms';
import { PathForm } from '../forms/path-form';
import type { Kind, Piece, Writing } from '../server/contract';
import { pieceRoute } from '../server/queries';
import { call } from '../server/session';
import { Confirm } from '../ui/confirm';
import { Loaded, Page } from '../ui/page';
import { pieceAddress } from '../ui/piece-row';
import { describePlace } from '../ui/wording';
import { PieceActions } from './piece-actions';
import { Preview } from './preview';
import { PublishingBar } from './publishing-bar';
import { usePiece } from './use-piece';

const KIND_NAMES = { path: 'path', lesson: 'lesson', studyNote: 'study note', bookNotes: 'notes' };

function titleOf({ kind, key, title, published, revision }: Piece): string {
  if (kind === 'devotional') return describePlace(key);
  return published || revision > 0 ? title : `New ${KIND_NAMES[kind]}`;
}

/** The date that a devotional was opened for, if it was. */
function useDate({ key }: Piece): string | undefined {
  const [search] = useSearchParams();
  return localDateSchema.safeParse(key.startsWith('date:') ? key.slice('date:'.length) : search.get('on'))
    .data;
}

function BackLink({ piece }: { piece: Piece }): ReactElement {
  const { section } = useParams();
  const date = useDate(piece);
  const places: Record<string, [string, string]> = {
    calendar: ['Calendar', date ? `/calendar?month=${date.slice(0, 7)}` : '/calendar'],
    paths:
      piece.kind === 'lesson'
        ? ['Back to its path', pieceAddress({ kind: 'path', key: piece.key.split('.')[0] ?? '' })]
        : ['Learning paths', '/paths'],
    reports: ['Reported replies', '/reports'],
  };
  const [name, to] = places[section ?? ''] ?? ['Library', `/library?kind=${piece.kind}`];
  return (
    <Link to={to} style={{ alignSelf: 'flex-start', paddingBlock: 4, textDecoration: 'none' }}>
      ‹ {name}
    </Link>
  );
}

function Recurrence({ piece }: { piece: Piece }): ReactNode {
  const date = useDate(piece);
  if (!date) return null;
  const address = (key: string): string => `${pieceAddress({ kind: 'devotional', key })}?on=${date}`;
  return (
    <nav className="tabs" aria-label="When it is read">
      <NavLink to={address(`date:${date}`)}>This date only</NavLink>
      <NavLink to={address(piece.beneath ?? piece.key)}>Every year</NavLink>
    </nav>
  );
}

function PieceForm({ piece, writing: { kind, fields } }: { piece: Piece; writing: Writing }): ReactElement {
  switch (kind) {
    case 'devotional':
      return <DevotionalForm />;
    case 'path':
      return <PathForm piece={piece} fields={fields} />;
    case 'lesson':
      return <LessonForm fields={fields} />;
    case 'studyNote':
      return <StudyNoteForm fields={fields} explainsPassage={piece.key.startsWith('passages.')} />;
    case 'bookNotes':
      return <BookNotesForm fields={fields} />;
  }
}

function Workbench({ opened }: { opened: Piece }): ReactElement {
  const open = usePiece(opened);
  const { piece, form, isUnsaved } = open;
  const writing = { kind: piece.kind, fields: form.values } as Writing;
  const [clearing, setClearing] = useState(false);
  function clear(): void {
    form.setValues(Object.fromEntries(Object.keys(form.values).map((name) => [name, ''])));
    setClearing(false);
  }
  const leaving = useBlocker(isUnsaved);
  useBeforeUnload((event) => isUnsaved && event.preventDefault());
  return (
    <Page title={titleOf(piece)} above={<BackLink piece={piece} />} actions={<PieceActions open={open} />}>
      <div className="workbench">
        <Stack gap="lg">
          {piece.kind === 'devotional' && (
            <Group gap={4}>
              <Recurrence piece={piece} />
              <Button variant="subtle" size="sm" px="sm" ml="auto" onClick={() => setClearing(true)}>
                Start afresh
              </Button>
            </Group>
          )}
          <EditingContext value={open}>
            <PieceForm piece={piece} writing={writing} />
          </EditingContext>
          <PublishingBar open={open} />
        </Stack>
        <aside aria-label="Preview">
          <div className="phone" tabIndex={0} role="group" aria-label="As members will see it">
            <Preview pieceKey={piece.key} writing={writing} />
          </div>
        </aside>
      </div>
      {clearing && (
        <Confirm
          title="Empty every field?"
          detail="Members see no change until you publish, and saved versions stay in the history."
          yes="Empty them"
          onYes={clear}
          onNo={() => setClearing(false)}
        />
      )}
      {leaving.state === 'blocked' && (
        <Confirm
          title="Leave without saving?"
          detail="Your latest changes will be lost. To keep them, cancel and save a draft."
          yes="Leave"
          onYes={leaving.proceed}
          onNo={leaving.reset}
        />
      )}
    </Page>
  );
}

export function PieceScreen(): ReactElement {
  const { kind, key = '' } = useParams();
  const route = pieceRoute({ kind: kind as Kind, key });
  // Never from a cache: the form must begin from the latest revision.
  const piece = useQuery({
    queryKey: ['piece', route],
    queryFn: () => call<Piece>(route),
    gcTime: 0,
    staleTime: Infinity,
  });
  return <Loaded query={piece}>{(opened) => <Workbench key={route} opened={opened} />}</Loaded>;
}
