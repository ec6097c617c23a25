import type { LocalDate } from './day';

export const ACTIVITY_TYPES = ['scripture', 'devotional', 'prayer', 'lesson'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const XP: Record<ActivityType, number> = { scripture: 10, devotional: 15, prayer: 5, lesson: 20 };

/** What progress needs to know of an entry in the activity log. */
export interface Activity {
  type: ActivityType;
  localDate: LocalDate;
  timeZone: string;
  refId: string;
}

/** Two devices that log the same deed on the same date write the same id. */
export function activityId({ type, localDate, refId }: Omit<Activity, 'timeZone'>): string {
  return type === 'lesson' ? `lesson:${refId}:${localDate}` : `${type}:${localDate}`;
}
