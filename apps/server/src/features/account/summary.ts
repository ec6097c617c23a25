import {
  localDateAt,
  plantFor,
  PROFILE_ID,
  progressOf,
  streakOn,
  type Account,
  type Activity,
} from '@devotional/domain';
import type { Context } from '../../context';
import { AccountGoneError, readRecord, readTable } from '../../db/records';
import type { Database } from '../../db/schema';

async function readLog(db: Database, userId: string): Promise<Activity[]> {
  const log: Activity[] = [];
  for await (const entries of readTable(db, userId, 'activity')) {
    for (const { type, localDate, timeZone, refId } of entries)
      log.push({ type, localDate, timeZone, refId });
  }
  return log;
}

function instantOrNull(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

/** The member's profile, with all that is derived from the activity log. */
export async function readAccount(
  { db, now, isPremium }: Context,
  userId: string,
): Promise<Account & { consentedAt: string | null }> {
  const account = await db.selectFrom('account').selectAll().where('user_id', '=', userId).executeTakeFirst();
  if (!account) throw new AccountGoneError();
  const profile = await readRecord(db, userId, 'profile', PROFILE_ID);
  const progress = progressOf(await readLog(db, userId));
  const timeZone = profile?.timeZone ?? progress.lastDay?.zones[0] ?? 'UTC';
  return {
    userId,
    email: account.email,
    displayName: profile?.displayName ?? null,
    level: profile?.level ?? null,
    timeZone: profile?.timeZone ?? null,
    reminderTime: profile?.reminderTime ?? null,
    xpTotal: progress.xpTotal,
    currentStreak: streakOn(progress.lastDay, localDateAt(now(), timeZone), timeZone),
    longestStreak: progress.longestStreak,
    lastActiveDate: progress.lastDay?.date ?? null,
    plantStage: plantFor(progress.xpTotal).stage,
    isPremium: await isPremium(userId),
    createdAt: new Date(account.created_at).toISOString(),
    consentedAt: instantOrNull(account.consented_at),
    deletionRequestedAt: instantOrNull(account.deletion_requested_at),
    profileRecord: profile ?? null,
    progress,
  };
}
