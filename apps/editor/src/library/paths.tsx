import { Button, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';
import type { PieceSummary } from '../server/contract';
import { usePieces } from '../server/queries';
import { Loaded, Page } from '../ui/page';
import { newSlug, pieceAddress, PieceTags } from '../ui/piece-row';
import { count } from '../ui/wording';

function PathCard({ path, allLessons }: { path: PieceSummary; allLessons?: PieceSummary[] }): ReactElement {
  const lessons = allLessons?.filter(({ key, published }) => published && key.startsWith(`${path.key}.`));
  const free = lessons?.filter(({ isIntro }) => isIntro).length;
  return (
    <Link className="card" to={pieceAddress(path)}>
      <Stack gap={6}>
        <span className="label">
          {lessons ? `${count(lessons.length, 'lesson')} · ${free} introductory` : 'Path'}
        </span>
        <Title order={2}>{path.title}</Title>
        <Text c="dimmed" size="sm">
          {path.detail}
        </Text>
        <PieceTags piece={path} />
      </Stack>
    </Link>
  );
}

export function Paths(): ReactElement {
  const navigate = useNavigate();
  const lessons = usePieces('lesson').data?.pieces;
  return (
    <Page
      title="Learning paths"
      lead="Introductory lessons are open to everyone. The rest are for premium members."
      actions={
        <Button onClick={() => void navigate(pieceAddress({ kind: 'path', key: newSlug() }))}>
          New path
        </Button>
      }
    >
      <Loaded query={usePieces('path')}>
        {({ pieces }) => (
          <SimpleGrid cols={{ base: 1, xs: 2, md: 3 }}>
            {pieces.map((path) => (
              <PathCard key={path.key} path={path} allLessons={lessons} />
            ))}
          </SimpleGrid>
        )}
      </Loaded>
    </Page>
  );
}
