import { isLessonOpen, type LearningPath } from '@devotional/domain';
import type { PieceBodies } from './tables';

function inOrder<Piece extends { id: string; order: number }>(pieces: Piece[]): Piece[] {
  return pieces.toSorted((one, other) => one.order - other.order || one.id.localeCompare(other.id, 'en'));
}

function lessonsOf(
  { id, lessonOrder = [] }: PieceBodies['path'],
  allLessons: PieceBodies['lesson'][],
): PieceBodies['lesson'][] {
  const lessons = inOrder(allLessons.filter((lesson) => lesson.pathId === id));
  const place = (lesson: { id: string }): number =>
    lessonOrder.includes(lesson.id) ? lessonOrder.indexOf(lesson.id) : lessonOrder.length;
  return lessons.toSorted((one, other) => place(one) - place(other));
}

/** The paths as one member may see them: a locked lesson has no sections, and an empty path is left out. */
export function pathsFor(
  paths: PieceBodies['path'][],
  allLessons: PieceBodies['lesson'][],
  isPremium: boolean,
): LearningPath[] {
  return inOrder(paths).flatMap((path) => {
    const { id, title, description, level, order } = path;
    const lessons = lessonsOf(path, allLessons).map((lesson, index) => ({
      id: lesson.id,
      pathId: id,
      order: index + 1,
      title: lesson.title,
      isIntro: lesson.isIntro,
      sections: isLessonOpen(lesson, isPremium) ? lesson.sections : null,
    }));
    if (lessons.length === 0) return [];
    return { id, title, description, level, order, lessonCount: lessons.length, lessons };
  });
}
