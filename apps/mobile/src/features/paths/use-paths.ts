import {
  CONTENT_STATUS_KEY,
  PATHS_KEY,
  refreshPaths,
  type KeptPaths,
  type LessonOutline,
  type PathOutline,
  type Standing,
} from '@devotional/client';
import { isLessonOpen, type ContentStatus } from '@devotional/domain';
import { useCallback } from 'react';
import { useClient } from '../../shared/data/client';
import { useMember } from '../../shared/data/member';
import { useIsPremium } from '../../shared/data/premium';
import { useStored } from '../../shared/data/queries';
import { useWhenReachable } from '../../shared/data/reconnection';
import { useValue } from '../../shared/data/records';
import { useProgress } from '../../shared/data/today';

/** Undefined while loading. `paths` is null until they have first been fetched. */
export function usePaths(): { paths: PathOutline[] | null; standing: Standing } | undefined {
  const kept = useValue<KeptPaths>(PATHS_KEY);
  const level = useMember().profile?.level ?? 'new';
  const isPremium = useIsPremium();
  const lessonsDone = useProgress()?.lessonsDone;
  const places = useStored({
    key: ['last-lesson'],
    topics: ['lessonPlace'],
    read: ({ store }) => store.list('lessonPlace', { limit: 1 }),
  });
  if (kept === undefined || isPremium === undefined || !lessonsDone || !places) return undefined;
  return {
    paths: kept?.paths ?? null,
    standing: { level, isPremium, lessonsDone, lastLessonId: places[0]?.id },
  };
}

export function lessonRoute(lesson: LessonOutline, { isPremium }: Standing): 'Lesson' | 'Paywall' {
  return isLessonOpen(lesson, isPremium) ? 'Lesson' : 'Paywall';
}

/** Keeps the lessons on the device in step with the content and the member's access. */
export function PathsKeeper(): null {
  const client = useClient();
  const isPremium = useIsPremium();
  const version = useValue<ContentStatus>(CONTENT_STATUS_KEY)?.version;
  useWhenReachable(
    useCallback(async () => {
      if (isPremium !== undefined && version) await refreshPaths(client, isPremium);
    }, [client, isPremium, version]),
  );
  return null;
}
