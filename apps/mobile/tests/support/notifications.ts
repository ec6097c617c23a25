/** The system's side of expo-notifications. */
export const system = {
  permission: 'undetermined',
  /** What the member says when asked. */
  answer: 'granted',
  scheduled: new Map<string, { content: object; trigger: { date: number } }>(),
  tapListeners: new Set<() => void>(),
};

beforeEach(
  () => void Object.assign(system, { permission: 'undetermined', answer: 'granted', scheduled: new Map() }),
);

const status = () => ({
  granted: system.permission === 'granted',
  canAskAgain: system.permission !== 'denied',
});

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationChannelAsync = async () => null;
export const getPermissionsAsync = async () => status();
export const requestPermissionsAsync = async () => ((system.permission = system.answer), status());
export const getAllScheduledNotificationsAsync = async () =>
  [...system.scheduled.keys()].map((identifier) => ({ identifier }));
export const scheduleNotificationAsync = async (request) =>
  void system.scheduled.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (identifier) =>
  void system.scheduled.delete(identifier);

export function addNotificationResponseReceivedListener(listener) {
  system.tapListeners.add(listener);
  return { remove: () => system.tapListeners.delete(listener) };
}
