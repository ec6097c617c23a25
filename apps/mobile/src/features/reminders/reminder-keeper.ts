import { rescheduleReminders } from '@devotional/client';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { notifier, onReminderTapped, readPermission } from '../../platform/notifications';
import { useClient } from '../../shared/data/client';
import { PERMISSION_KEY } from '../../shared/reminder-field';
import { useRouter } from '../../shared/routes';
import { showError } from '../../ui/toast';

const TOPICS = ['profile', 'activity', PERMISSION_KEY];

/** Keeps the system's schedule in step with the profile and the log. */
export function ReminderKeeper(): null {
  const client = useClient();
  const router = useRouter();

  useEffect(() => onReminderTapped(() => router.popTo('Tabs', { screen: 'Today' })), [router]);

  useEffect(() => {
    const reschedule = (): void =>
      void readPermission()
        .then((permission) => (permission === 'granted' ? rescheduleReminders(client, notifier) : undefined))
        .catch(showError);
    reschedule();
    const unsubscribe = client.store.subscribe(
      (changed) => TOPICS.some((topic) => changed.has(topic)) && reschedule(),
    );
    const resuming = AppState.addEventListener('change', (state) => state === 'active' && reschedule());
    return () => {
      unsubscribe();
      resuming.remove();
      // With the profile gone, this cancels them all.
      if (client.session.state.status === 'welcome') reschedule();
    };
  }, [client]);
  return null;
}
