import {
  activityId,
  addDays,
  localDateAt,
  type ActivityType,
  type Change,
  type LocalDate,
} from '@devotional/domain';
import { signUp, type Member } from './api';

/** A zone where it is now about noon, so that a test on the real clock never meets midnight. */
export const MIDDAY_ZONE = ((hoursBehind) => `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`)(
  new Date().getUTCHours() - 12,
);

export function daysAgo(days: number): LocalDate {
  return addDays(localDateAt(Date.now(), MIDDAY_ZONE), -days);
}

export function entry(
  type: ActivityType,
  localDate: LocalDate,
  timeZone = MIDDAY_ZONE,
  refId = 'earlier',
): Change {
  const record = { type, localDate, timeZone, refId, createdAt: `${localDate}T12:00:00.000Z` };
  return { table: 'activity', record: { id: activityId(record), ...record } };
}

/** One entry a day, for the `length` days that end on `last`. */
export function streak(
  length: number,
  last: LocalDate,
  type: ActivityType = 'prayer',
  timeZone = MIDDAY_ZONE,
): Change[] {
  return Array.from({ length }, (_, back) => entry(type, addDays(last, -back), timeZone));
}

export function profile(fields: object = {}): Change {
  const record = {
    id: 'profile',
    displayName: 'Ruth',
    level: 'growing',
    timeZone: MIDDAY_ZONE,
    reminderTime: null,
  };
  return { table: 'profile', record: { ...record, updatedAt: '2026-01-01T00:00:00.000Z', ...fields } };
}

/** A member who has finished Onboarding, with these records on the server. */
export async function memberWith(url: string, ...changes: Change[]): Promise<Member> {
  const member = await signUp(url);
  const all = changes.some(({ table }) => table === 'profile') ? changes : [profile(), ...changes];
  for (let from = 0; from < all.length; from += 500) {
    const { body } = await member.push(...all.slice(from, from + 500));
    if (body.rejected?.length !== 0)
      throw new Error(`The server refused the history: ${JSON.stringify(body)}`);
  }
  return member;
}
