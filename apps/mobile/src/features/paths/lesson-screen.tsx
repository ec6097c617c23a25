import { PATHS_KEY, readSections } from '@devotional/client';
import { isLessonOpen } from '@devotional/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useStored } from '../../shared/data/queries';
import { useRecord } from '../../shared/data/records';
import { useRouter, type ScreenProps } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/notice';
import { AwaitingLessons } from './awaiting-lessons';
import { LessonPlayer } from './lesson-player';
import { usePaths } from './use-paths';

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactElement {
  const { lessonId } = route.params;
  const router = useRouter();
  const kept = usePaths();
  const place = useRecord('lessonPlace', lessonId);
  const sections = useStored({
    key: ['sections', lessonId],
    topics: [PATHS_KEY],
    read: ({ store }) => readSections(store, lessonId),
  });
  if (!kept || place === undefined || sections === undefined) return <Screen title="Lesson" />;

  const { paths, standing } = kept;
  const lessons = paths?.find((path) => path.lessons.some(({ id }) => id === lessonId))?.lessons ?? [];
  const index = lessons.findIndex(({ id }) => id === lessonId);
  const lesson = lessons[index];
  const locked = lesson && !isLessonOpen(lesson, standing.isPremium);
  if (lesson && sections && !locked) {
    return (
      <LessonPlayer
        key={lessonId}
        lesson={lesson}
        sections={sections}
        firstStep={place?.step ?? 0}
        next={lessons[index + 1]}
        standing={standing}
      />
    );
  }
  return (
    <Screen title={lesson?.title ?? 'Lesson'}>
      {locked ? (
        <EmptyState
          icon={Lock}
          title="This lesson comes with Premium"
          detail="Your progress and answers are kept either way."
        >
          <Button label="See Premium" onPress={() => router.replace('Paywall', { lessonId })} />
        </EmptyState>
      ) : paths && !lesson ? (
        <EmptyState title="This lesson isn't available" detail="Your progress and answers are kept." />
      ) : (
        <AwaitingLessons isPremium={standing.isPremium} />
      )}
    </Screen>
  );
}
