import { Button, Checkbox, Group, NativeSelect, Progress, Stack, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useNavigate, useSearchParams } from 'react-router';
import type { Kind, PieceSummary } from '../server/contract';
import { useOverview, usePieces } from '../server/queries';
import { Empty, Loaded, Page } from '../ui/page';
import { newSlug, pieceAddress, PieceRow } from '../ui/piece-row';
import { count } from '../ui/wording';

const PAGE = 40;
const SHELVES: { value: Kind; label: string }[] = [
  { value: 'studyNote', label: 'Study notes' },
  { value: 'devotional', label: 'Devotionals' },
  { value: 'lesson', label: 'Lessons' },
  { value: 'path', label: 'Paths' },
  { value: 'bookNotes', label: 'Notes on books' },
];

function Shelf({ pieces }: { pieces: PieceSummary[] }): ReactElement {
  const [shown, setShown] = useState(PAGE);
  if (pieces.length === 0)
    return <Empty title="Nothing matches">Try fewer words, or another kind of piece.</Empty>;
  return (
    <Stack className="card" p="xs" gap="xs">
      <ul className="rows">
        {pieces.slice(0, shown).map((piece) => (
          <li key={piece.key}>
            <PieceRow piece={piece} section="library" />
          </li>
        ))}
      </ul>
      {pieces.length > shown && (
        <Button variant="subtle" onClick={() => setShown(shown + PAGE)}>
          Show more of the {pieces.length}
        </Button>
      )}
    </Stack>
  );
}

function ReviewProgress(): ReactElement | null {
  const { data } = useOverview();
  if (!data) return null;
  return (
    <Stack className="wash" gap="xs">
      <span>
        {data.unreviewed.toLocaleString('en-GB')} of {count(data.pieces, 'published piece')} came from an AI
        model and await review. The app’s About page tells members so.
      </span>
      <Progress
        aria-label="Share reviewed"
        value={100 * (1 - data.unreviewed / data.pieces)}
        size="sm"
        bg="var(--card)"
      />
    </Stack>
  );
}

export function Library(): ReactElement {
  const navigate = useNavigate();
  const [search, setSearch] = useSearchParams();
  const [words, setWords] = useState('');
  const kind = SHELVES.find(({ value }) => value === search.get('kind'))?.value ?? 'studyNote';
  const onlyUnreviewed = search.has('unreviewed');
  const show = (shelf: string, unreviewed: boolean): void =>
    setSearch({ kind: shelf, ...(unreviewed && { unreviewed: '' }) }, { replace: true });
  const matches = ({ title, detail, awaitsReview }: PieceSummary): boolean =>
    (awaitsReview || !onlyUnreviewed) &&
    words
      .toLowerCase()
      .split(' ')
      .every((word) => `${title} ${detail}`.toLowerCase().includes(word));
  const isTitled = ({ title }: PieceSummary): number =>
    Number(title.toLowerCase().includes(words.toLowerCase()));
  const titledFirst = (one: PieceSummary, other: PieceSummary): number => isTitled(other) - isTitled(one);
  return (
    <Page
      title="Library"
      lead="Everything that members read, and the notes from which the companion answers."
      actions={
        <Button
          onClick={() => void navigate(pieceAddress({ kind: 'studyNote', key: `questions.${newSlug()}` }))}
        >
          New study note
        </Button>
      }
    >
      <ReviewProgress />
      <Group align="flex-end">
        <NativeSelect
          label="Kind"
          data={SHELVES}
          value={kind}
          onChange={({ target }) => show(target.value, onlyUnreviewed)}
        />
        <TextInput
          label="Search"
          type="search"
          flex="1 1 160px"
          value={words}
          onChange={({ target }) => setWords(target.value)}
        />
        <Checkbox
          label="Awaiting review"
          py={10}
          checked={onlyUnreviewed}
          onChange={({ target }) => show(kind, target.checked)}
        />
      </Group>
      <Loaded query={usePieces(kind)}>
        {({ pieces }) => <Shelf key={kind} pieces={pieces.filter(matches).sort(titledFirst)} />}
      </Loaded>
    </Page>
  );
}
