import { isLessonOpen, type Level } from '@devotional/domain';
import { logActivity } from '../practice/activity';
import type { Store } from '../store/store';
import type { LessonOutline, PathOutline } from './paths';

/** From the question's own words, so that an editor's new question never overwrites the answer to an old one. */
export function reflectionId(lessonId: string, question: string): string {
  return `${lessonId}:${encodeURIComponent(question.toLowerCase().replace(/[\s\ud800-\udfff]/g, ''))}`.slice(
    0,
    200,
  );
}

export function saveReflection(
  store: Store,
  lesson: LessonOutline,
  question: string,
  text: string,
): Promise<void> {
  const id = reflectionId(lesson.id, question);
  return store.write((transaction) =>
    text.trim() === ''
      ? transaction.remove('reflection', id)
      : transaction.put('reflection', { id, lessonId: lesson.id, lessonTitle: lesson.title, question, text }),
  );
}

export function saveLessonPlace(store: Store, lessonId: string, step: number): Promise<void> {
  return store.write((transaction) => transaction.put('lessonPlace', { id: lessonId, step }));
}

/** Returns the XP earned: none for a lesson done before. */
export function finishLesson(store: Store, lessonId: string, openedAt: number): Promise<number> {
  return store.write(async (transaction) => {
    await transaction.put('lessonPlace', { id: lessonId, step: 0 });
    return logActivity(transaction, { type: 'lesson', refId: lessonId, openedAt });
  });
}

export interface Standing {
  level: Level;
  isPremium: boolean;
  lessonsDone: string[];
  /** The lesson last worked on. */
  lastLessonId?: string;
}

export function suggestedPath(
  paths: PathOutline[],
  { level, lessonsDone }: Standing,
): PathOutline | undefined {
  return paths.find(
    (path) => path.level === level && path.lessons.some(({ id }) => !lessonsDone.includes(id)),
  );
}

/** The next lesson that the member can open: in the path last worked on, else one for their level, else any. */
export function nextLesson(
  paths: PathOutline[],
  standing: Standing,
): { path: PathOutline; lesson: LessonOutline } | undefined {
  const { level, isPremium, lessonsDone, lastLessonId } = standing;
  const current = paths.filter((path) => path.lessons.some(({ id }) => id === lastLessonId));
  const offers = [...current, ...paths.filter((path) => path.level === level), ...paths].flatMap((path) =>
    path.lessons
      .filter((lesson) => isLessonOpen(lesson, isPremium) && !lessonsDone.includes(lesson.id))
      .map((lesson) => ({ path, lesson })),
  );
  return offers.find(({ lesson }) => lesson.id === lastLessonId) ?? offers[0];
}
