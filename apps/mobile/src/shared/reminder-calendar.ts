import { REMINDER_TEXT } from '@devotional/domain';
import { createEvent } from 'ics';
import identity from '../../identity.json';
import { offerFile } from '../platform/files';

/** A daily event at a floating time, so that it keeps to the clock wherever the calendar is. */
export async function offerReminderCalendar(time: string): Promise<void> {
  const today = new Date();
  const { value, error } = createEvent({
    uid: `reminder@${identity.slug}`,
    productId: identity.slug,
    title: identity.name,
    description: REMINDER_TEXT,
    start: [
      today.getFullYear(),
      today.getMonth() + 1,
      today.getDate(),
      Number(time.slice(0, 2)),
      Number(time.slice(3)),
    ],
    startOutputType: 'local',
    duration: { minutes: 10 },
    recurrenceRule: 'FREQ=DAILY',
    alarms: [{ action: 'display', description: REMINDER_TEXT, trigger: { minutes: 1, before: true } }],
  });
  if (!value) throw error;
  await offerFile('daily-reminder.ics', 'text/calendar', value);
}
