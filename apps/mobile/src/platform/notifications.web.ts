import type * as Phone from './notifications';

// A web page can't schedule a notification, so the app offers a calendar file instead.
export const readPermission: typeof Phone.readPermission = async () => 'unavailable';
export const askPermission: typeof Phone.askPermission = () => readPermission();
export const onReminderTapped: typeof Phone.onReminderTapped = () => () => undefined;
export const notifier: typeof Phone.notifier = {
  pendingIds: async () => [],
  schedule: async () => undefined,
  cancel: async () => undefined,
};
