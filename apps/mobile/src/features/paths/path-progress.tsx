import type { PathOutline, Standing } from '@devotional/client';
import { isLessonOpen } from '@devotional/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/icon';
import { ProgressBar } from '../../ui/progress-bar';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

export function PathProgress({
  path: { title, lessons },
  standing,
}: {
  path: PathOutline;
  standing: Standing;
}): ReactElement {
  const done = lessons.filter(({ id }) => standing.lessonsDone.includes(id)).length;
  const locked = lessons.filter((lesson) => !isLessonOpen(lesson, standing.isPremium)).length;
  return (
    <Stack gap="sm" style={{ paddingTop: space.xs }}>
      <ProgressBar label={`Progress in ${title}`} fraction={done / Math.max(1, lessons.length)} />
      <Inline spread wrap>
        <Text preset="caption">{`${done} of ${lessons.length} lessons`}</Text>
        {locked > 0 && (
          <Inline gap="xs">
            <Icon glyph={Lock} colour="muted" size={14} />
            <Text preset="caption">{`${locked} with Premium`}</Text>
          </Inline>
        )}
      </Inline>
    </Stack>
  );
}
