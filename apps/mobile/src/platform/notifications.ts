import type { Notifier } from '@devotional/client';
import { REMINDER_TEXT } from '@devotional/domain';
import * as Notifications from 'expo-notifications';

const CHANNEL = 'reminders';

export type Permission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

function permissionFrom({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

// Android 13 asks for permission only once a channel exists. On iOS this does nothing.
function openChannel(): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function readPermission(): Promise<Permission> {
  return permissionFrom(await Notifications.getPermissionsAsync());
}

export async function askPermission(): Promise<Permission> {
  await openChannel();
  return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
}

export const notifier: Notifier = {
  async pendingIds() {
    await openChannel();
    return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  },
  async schedule(identifier, date) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { body: REMINDER_TEXT },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  },
  cancel: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),
};

/** A tap that launches the app needs no listener, since the app opens on Today. */
export function onReminderTapped(listener: () => void): () => void {
  const subscription = Notifications.addNotificationResponseReceivedListener(listener);
  return () => subscription.remove();
}
