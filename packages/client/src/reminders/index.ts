import { PROFILE_ID, upcomingReminders } from '@devotional/domain';
import { Mutex } from 'async-mutex';
import type { Client } from '../client';
import { readProgress } from '../practice/progress';

/** The system's schedule of local notifications. */
export interface Notifier {
  pendingIds(): Promise<string[]>;
  schedule(id: string, at: number): Promise<void>;
  cancel(id: string): Promise<void>;
}

const turns = new Mutex();

/** Makes the system's schedule what the profile and the log call for, whatever it held before. */
export function rescheduleReminders({ store, now }: Client, notifier: Notifier): Promise<void> {
  return turns.runExclusive(async () => {
    const profile = await store.get('profile', PROFILE_ID);
    const reminders = profile
      ? upcomingReminders(profile, (await readProgress(store, now())).lastDay?.date, now())
      : [];
    // The time is part of the id, so a reminder that has moved is a different one.
    const wanted = new Map(reminders.map(({ date, at }) => [`reminder:${date}:${at}`, at]));
    const pending = await notifier.pendingIds();
    for (const id of pending) if (!wanted.has(id)) await notifier.cancel(id);
    for (const [id, at] of wanted) if (!pending.includes(id)) await notifier.schedule(id, at);
  });
}
