export function isLessonOpen(lesson: { isIntro: boolean }, isPremium: boolean): boolean {
  return lesson.isIntro || isPremium;
}
