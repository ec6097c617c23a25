import { nextLesson } from '@devotional/client';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { ContinueRow } from '../../shared/continue-row';
import { useRouter } from '../../shared/routes';
import { usePaths } from './use-paths';

export function NextLessonRow({ children }: { children: ReactNode }): ReactNode {
  const router = useRouter();
  const kept = usePaths();
  if (!kept) return null;
  const next = nextLesson(kept.paths ?? [], kept.standing);
  if (!next) return children;
  const { path, lesson } = next;
  return (
    <ContinueRow
      icon={Route}
      title={lesson.title}
      from={path.title}
      onPress={() => router.navigate('Lesson', { lessonId: lesson.id })}
    />
  );
}
