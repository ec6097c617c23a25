import { LAST_SYNCED_KEY, retryRejected } from '@devotional/client';
import type { ReactElement } from 'react';
import { useAction } from '../../shared/data/action';
import { useMember } from '../../shared/data/member';
import { useValue } from '../../shared/data/records';
import { useDateOf, useTimeZone } from '../../shared/data/today';
import { formatTime } from '../../shared/dates';
import { useRouter } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { describeSync, useUnsent } from './unsent';

export function SyncStatus(): ReactElement {
  const router = useRouter();
  const signedIn = useMember().session.status === 'member';
  const dateOf = useDateOf();
  const timeZone = useTimeZone();
  const unsent = useUnsent();
  const lastSynced = useValue<number>(LAST_SYNCED_KEY);
  const syncNow = useAction(async ({ store, sync }) => {
    await store.write(retryRejected);
    if (!(await sync.now())) throw sync.failure;
    showToast('Synced');
  });
  if (!unsent) return <Screen title="Sync" />;
  return (
    <Screen title="Sync">
      <Card>
        <Text preset="heading">{describeSync(unsent)}</Text>
        <Text colour="muted">
          {lastSynced
            ? `Last synced ${dateOf(new Date(lastSynced).toISOString())} at ${formatTime(lastSynced, timeZone)}`
            : 'Not synced yet'}
        </Text>
      </Card>
      <Text>{"Everything is saved on this device first, and sent when there's a connection."}</Text>
      {signedIn ? (
        <Button label="Sync now" busy={syncNow.pending} onPress={syncNow.run} />
      ) : (
        <Button label="Sign in" onPress={() => router.navigate('SignIn')} />
      )}
      {unsent.rejected.length > 0 && <Text preset="heading">Kept here, but not accepted</Text>}
      {unsent.rejected.map(({ table, record, message }) => (
        <Card key={`${table} ${record.id}`}>
          <Text preset="name" numberOfLines={2}>
            {String(record.title ?? record.text ?? record.localDate ?? record.id)}
          </Text>
          <Text colour="clay">{message}</Text>
        </Card>
      ))}
    </Screen>
  );
}
