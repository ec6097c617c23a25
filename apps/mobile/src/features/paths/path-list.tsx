import { suggestedPath } from '@devotional/client';
import { LEVELS, type Level } from '@devotional/domain';
import type { ReactElement } from 'react';
import { useRouter } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/notice';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { AwaitingLessons } from './awaiting-lessons';
import { PathProgress } from './path-progress';
import { usePaths } from './use-paths';

const LEVEL_HEADINGS: Record<Level, string> = {
  new: 'Starting out',
  growing: 'Growing',
  mature: 'Going deeper',
};

export function PathList(): ReactElement {
  const router = useRouter();
  const kept = usePaths();
  if (!kept?.paths)
    return (
      <Screen kind="tab" title="Paths">
        {kept && <AwaitingLessons isPremium={kept.standing.isPremium} />}
      </Screen>
    );

  const { paths, standing } = kept;
  const suggested = suggestedPath(paths, standing);
  const levels = [...new Set([standing.level, ...LEVELS])].filter((level) =>
    paths.some((path) => path.level === level),
  );
  return (
    <Screen kind="tab" title="Paths">
      {paths.length === 0 && (
        <EmptyState title="No paths yet" detail="They will appear here once they are published." />
      )}
      {levels.map((level) => (
        <Stack key={level}>
          <Text preset="strong" role="heading" aria-level={2}>
            {LEVEL_HEADINGS[level]}
          </Text>
          {paths
            .filter((path) => path.level === level)
            .map((path) => (
              <Card key={path.id} onPress={() => router.navigate('PathDetail', { pathId: path.id })}>
                {path === suggested && <Text preset="label">Suggested for you</Text>}
                <Text preset="name">{path.title}</Text>
                <Text colour="muted" numberOfLines={3}>
                  {path.description}
                </Text>
                <PathProgress path={path} standing={standing} />
              </Card>
            ))}
        </Stack>
      ))}
    </Screen>
  );
}
