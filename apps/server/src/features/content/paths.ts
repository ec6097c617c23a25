import { isLessonOpen, type LearningPath } from '@devotional/domain';
import type { PieceBodies } from './tables';

function inOrder<Piece extends { id: string; order: number }>(pieces: Piece[]): Piece[] {
  return pieces.toSorted((one, other) => one.order - other.order || one.id.localeCompare(other.id, 'en'));
}

/** The paths as one member may see them: a locked lesson has no sections. */
export function pathsFor(
  paths: PieceBodies['path'][],
  allLessons: PieceBodies['lesson'][],
  isPremium: boolean,
): LearningPath[] {
  return inOrder(paths).map(({ id, title, description, level, order }) => {
    const lessons = inOrder(allLessons.filter((lesson) => lesson.pathId === id)).map((lesson) => ({
      id: lesson.id,
      pathId: id,
      order: lesson.order,
      title: lesson.title,
      isIntro: lesson.isIntro,
      sections: isLessonOpen(lesson, isPremium) ? lesson.sections : null,
    }));
    return { id, title, description, level, order, lessonCount: lessons.length, lessons };
  });
}
