import { z } from 'zod';
import { LEVELS } from '../tables/practice';

const sectionSchema = z.object({
  type: z.enum(['text', 'verse', 'question', 'quiz']),
  /** For a verse, its reference: the app inserts the stored words in the reader's translation. */
  content: z.string(),
  choices: z.array(z.string()).nullable(),
  answerIndex: z.int().nullable(),
  explanation: z.string().nullable(),
});
export type LessonSection = z.infer<typeof sectionSchema>;

const lessonSchema = z.object({
  id: z.string(),
  pathId: z.string(),
  order: z.int(),
  title: z.string(),
  isIntro: z.boolean(),
  /** Null when the lesson is locked. */
  sections: z.array(sectionSchema).nullable(),
});
export type Lesson = z.infer<typeof lessonSchema>;

const pathSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  level: z.enum(LEVELS),
  order: z.int(),
  lessonCount: z.int(),
  lessons: z.array(lessonSchema),
});
export type LearningPath = z.infer<typeof pathSchema>;

export const pathsReplySchema = z.object({ paths: z.array(pathSchema) });
export type PathsReply = z.infer<typeof pathsReplySchema>;
