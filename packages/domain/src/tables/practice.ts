import { z } from 'zod';
import { ACTIVITY_TYPES, activityId } from '../activity';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  requiredTextSchema,
  textSchema,
  timeZoneSchema,
} from '../fields';
import { recordSchema, versioned, type TableDeclaration } from './declaration';

export const LEVELS = ['new', 'growing', 'mature'] as const;
export type Level = (typeof LEVELS)[number];

export const translationSchema = z.enum(['kjv', 'web']);

export const PROFILE_ID = 'profile';
export const NOTE_LIMIT = 2000;

export const profileSchema = recordSchema({
  id: z.literal(PROFILE_ID),
  displayName: requiredTextSchema(40, 'Tell us what to call you.'),
  level: z.enum(LEVELS),
  timeZone: timeZoneSchema,
  reminderTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 07:30.')
    .nullable(),
  translation: translationSchema.optional(),
  hideScores: z.boolean().optional(),
  updatedAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

const activitySchema = recordSchema({
  id: idSchema,
  type: z.enum(ACTIVITY_TYPES),
  localDate: localDateSchema,
  timeZone: timeZoneSchema,
  refId: textSchema(200),
  createdAt: instantSchema,
}).refine((entry) => entry.id === activityId(entry), {
  path: ['id'],
  error: 'The id must be TYPE:LOCALDATE, or lesson:LESSONID:LOCALDATE.',
});

/** One finished item, such as `scripture:DATE`, `devotional:DATE:SLUG` or `plan:RUN:DAY`. */
const completionSchema = recordSchema(versioned);

const noteSchema = recordSchema({
  ...versioned,
  devotionalId: idSchema,
  text: textSchema(NOTE_LIMIT),
  title: textSchema(200).optional(),
  passageRef: textSchema(200).optional(),
}).refine((note) => note.id === note.devotionalId, {
  path: ['id'],
  error: "A note's id is its devotional's id.",
});

export const practiceTables = {
  profile: { schema: profileSchema, merge: 'latest', pushes: 'records' },
  activity: { schema: activitySchema, merge: 'earliest', pushes: 'records', orderBy: 'localDate' },
  completion: {
    schema: completionSchema,
    merge: 'latest',
    pushes: 'records-and-deletions',
  },
  note: {
    schema: noteSchema,
    merge: 'latest',
    pushes: 'records-and-deletions',
    writing: ['text'],
    orderBy: 'updatedAt',
  },
} as const satisfies Record<string, TableDeclaration>;
