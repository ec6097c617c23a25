import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Linking } from 'react-native';
import { askPermission, readPermission, type Permission } from '../platform/notifications';
import { Button } from '../ui/button';
import { CheckRow } from '../ui/choices';
import { DateTimeField } from '../ui/date-time-field';
import { Notice } from '../ui/notice';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { showError } from '../ui/toast';
import { useClient } from './data/client';

const USUAL_TIME = '07:30';

/** Changes when the member answers the system's question, so that reminders are scheduled then. */
export const PERMISSION_KEY = 'notification-permission';

interface ReminderFieldProps {
  value: string | null;
  onChange(time: string | null): void;
}

export function ReminderField({ value, onChange }: ReminderFieldProps): ReactElement {
  const { store } = useClient();
  const [permission, setPermission] = useState<Permission>();
  useEffect(() => {
    const read = (): void => void readPermission().then(setPermission, showError);
    read();
    const resuming = AppState.addEventListener('change', read);
    return () => resuming.remove();
  }, []);

  const ask = async (): Promise<void> => {
    const answer = await askPermission();
    setPermission(answer);
    await store.setValue(PERMISSION_KEY, answer);
  };
  const choose = (time: string | null): void => {
    onChange(time);
    if (time !== null) ask().catch(showError);
  };
  const downloadCalendar = async (time: string): Promise<void> =>
    (await import('./reminder-calendar')).offerReminderCalendar(time);

  return (
    <Stack>
      <CheckRow
        title="Daily reminder"
        detail={
          permission === 'unavailable'
            ? 'In the phone app, or in your calendar.'
            : "Only on days when you haven't yet been here."
        }
        checked={value !== null}
        onChange={(on) => choose(on ? USUAL_TIME : null)}
      />
      {value !== null && <DateTimeField label="Reminder time" mode="time" value={value} onChange={choose} />}
      {permission === 'denied' && (
        <Notice message="Notifications are off in system settings.">
          <Button
            kind="outlined"
            label="Open system settings"
            onPress={() => void Linking.openSettings().catch(showError)}
          />
        </Notice>
      )}
      {value !== null && permission === 'undetermined' && (
        <Button kind="outlined" label="Allow notifications" onPress={() => void ask().catch(showError)} />
      )}
      {value !== null && permission === 'unavailable' && (
        <>
          <Button
            kind="outlined"
            label="Add to my calendar"
            onPress={() => void downloadCalendar(value).catch(showError)}
          />
          <Text preset="caption">{"A browser can't remind you, but your calendar can, every day."}</Text>
        </>
      )}
    </Stack>
  );
}
