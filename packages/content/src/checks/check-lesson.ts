import type { LessonSection } from '@devotional/domain';
import { z } from 'zod';
import { lessonSectionSchema, lessonTextSchema, pathTextSchema } from '../schemas/lesson';
import { readDraft } from './draft';
import { advice, type Finding } from './finding';
import { checkProse, countWords, outsideRange, proseIn, type Prose } from './prose';

const SECTION_TYPES = ['text', 'verse', 'question', 'quiz'] as const;
/** A choice this many times as long as another stands out, unless all are only a few words. */
const UNEVEN_CHOICES = 1.6;
const SHORT_CHOICE = 25;

const validSectionsSchema = z
  .object({ sections: z.array(lessonSectionSchema.optional().catch(undefined)) })
  .catch({ sections: [] });

export function sectionsProse(sections: (LessonSection | undefined)[]): Prose[] {
  return sections.flatMap((section, index) => {
    if (!section || section.type === 'verse') return [];
    const at = ['sections', index];
    const choices =
      section.choices?.map((text, choice) => ({ path: [...at, 'choices', choice], text })) ?? [];
    return [...proseIn(section, ['content', 'explanation'], at), ...choices];
  });
}

function checkQuiz(section: LessonSection | undefined, index: number): Finding[] {
  if (!section?.choices) return [];
  const findings: Finding[] = [];
  const lengths = section.choices.map((choice) => choice.length);
  if (Math.max(...lengths) > Math.max(SHORT_CHOICE, UNEVEN_CHOICES * Math.min(...lengths))) {
    findings.push(
      advice(['sections', index, 'choices'], 'The choices differ enough in length to be guessed.'),
    );
  }
  if (section.explanation === null) {
    findings.push(advice(['sections', index, 'explanation'], 'Explain why that is the answer.'));
  }
  return findings;
}

function checkShape(sections: LessonSection[]): Finding[] {
  const text = sections.flatMap(({ content, choices, explanation }) => [
    content,
    ...(choices ?? []),
    explanation,
  ]);
  const missing = SECTION_TYPES.filter((type) => !sections.some((section) => section.type === type));
  const quizzes = sections.filter((section) => section.type === 'quiz').length;
  return [
    ...outsideRange(['sections'], sections.length, 'sections', [7, 12]),
    ...outsideRange(['sections'], countWords(text.join(' ')), 'words', [450, 750]),
    ...missing.map((type) => advice(['sections'], `Add a ${type} section.`)),
    ...(quizzes === 1 ? [advice(['sections'], 'Add a second quiz.')] : []),
  ];
}

export async function checkLesson(input: unknown): Promise<Finding[]> {
  const { fields, findings } = readDraft(lessonTextSchema, input);
  const { sections } = validSectionsSchema.parse(input);
  return [
    ...findings,
    ...(fields.sections ? checkShape(fields.sections) : []),
    ...sections.flatMap(checkQuiz),
    ...(await checkProse([...proseIn(fields, ['title']), ...sectionsProse(sections)])),
  ];
}

export async function checkPath(input: unknown): Promise<Finding[]> {
  const { fields, findings } = readDraft(pathTextSchema, input);
  return [...findings, ...(await checkProse(proseIn(fields, ['title', 'description'])))];
}
