import { z } from 'zod';
import { PLANT_STAGES } from '../plant';
import { LEVELS } from '../tables/practice';

const activeDaySchema = z.object({ date: z.string(), zones: z.array(z.string()), run: z.int() }).nullable();

export const accountSchema = z.object({
  userId: z.uuid(),
  email: z.string(),
  displayName: z.string().nullable(),
  level: z.enum(LEVELS).nullable(),
  timeZone: z.string().nullable(),
  reminderTime: z.string().nullable(),
  xpTotal: z.int(),
  currentStreak: z.int(),
  longestStreak: z.int(),
  lastActiveDate: z.string().nullable(),
  plantStage: z.enum(PLANT_STAGES),
  isPremium: z.boolean(),
  createdAt: z.string(),
  deletionRequestedAt: z.string().nullable(),
  // With these two, a new device shows Today before a long history has finished arriving.
  profileRecord: z.looseObject({ id: z.string() }).nullable(),
  progress: z.object({
    xpTotal: z.int(),
    longestStreak: z.int(),
    lastDay: activeDaySchema,
    dayBefore: activeDaySchema,
    lessonsDone: z.array(z.string()),
  }),
});
export type Account = z.infer<typeof accountSchema>;
