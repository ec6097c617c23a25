import { Platform } from 'react-native';
import type { Feature } from '../../shared/feature';
import { onDemand } from '../../shared/on-demand';

export const reminders: Feature =
  Platform.OS === 'web'
    ? {}
    : { background: onDemand(async () => (await import('./reminder-keeper')).ReminderKeeper) };
