import { LEVELS, type LessonSection } from '@devotional/domain';
import { z } from 'zod';
import { nameSchema, optional, proseSchema, referenceSchema } from './fields';

const quizSchema = z
  .object({
    type: z.literal('quiz'),
    content: proseSchema,
    choices: z
      .array(nameSchema, 'A quiz needs choices.')
      .min(2, 'A quiz needs at least two choices.')
      .refine(
        (choices) => new Set(choices.map((choice) => choice.toLowerCase())).size === choices.length,
        'Two choices are the same.',
      ),
    answerIndex: z.int('Say which choice is right.'),
    explanation: optional(proseSchema),
  })
  .refine(({ choices, answerIndex }) => answerIndex >= 0 && answerIndex < choices.length, {
    path: ['answerIndex'],
    error: 'The answer is not one of the choices.',
  });

export const lessonSectionSchema = z
  .discriminatedUnion(
    'type',
    [
      z.object({ type: z.enum(['text', 'question']), content: proseSchema }),
      z.object({ type: z.literal('verse'), content: referenceSchema }),
      quizSchema,
    ],
    'A section is text, verse, question or quiz.',
  )
  .transform((section): LessonSection => ({
    choices: null,
    answerIndex: null,
    explanation: null,
    ...section,
  }));

export const lessonTextSchema = z.object({
  title: proseSchema,
  isIntro: z.boolean('Use true or false.').default(false),
  sections: z.array(lessonSectionSchema, 'A lesson needs sections.').min(1, 'A lesson needs sections.'),
});
export type LessonText = z.output<typeof lessonTextSchema>;

export const pathTextSchema = z.object({
  title: proseSchema,
  description: proseSchema,
  level: z.enum(LEVELS, 'Use new, growing or mature.'),
  order: z.int('Use a whole number.'),
});
export type PathText = z.output<typeof pathTextSchema>;

export interface LibraryLesson extends LessonText {
  /** `PATH.LESSON` */
  id: string;
  pathId: string;
  order: number;
}

export interface LibraryPath extends PathText {
  id: string;
  lessons: LibraryLesson[];
}
