import { readUnsent, type Unsent } from '@devotional/client';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAction } from '../../shared/data/action';
import { useMember } from '../../shared/data/member';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ExportButtons } from './export-buttons';
import { counted } from './unsent';

function whatWouldBeLost({ waiting, rejected, drafts, earlierVersions }: Unsent): string[] {
  return [
    ...counted(waiting, 'unsent entry', 'unsent entries'),
    ...counted(rejected.length, 'entry that the server rejected', 'entries that the server rejected'),
    ...counted(drafts, 'draft', 'drafts'),
    ...counted(earlierVersions, 'earlier version', 'earlier versions'),
  ];
}

/** Syncs first, and asks before anything that exists only here is discarded. */
export function SignOut(): ReactElement {
  const guest = useMember().session.status === 'guest';
  const [warning, setWarning] = useState<string>();
  const leave = useAction(({ session }) => session.signOut());
  const begin = useAction(async ({ store, sync, session }) => {
    if (guest)
      return setWarning(
        'Everything you have written and grown is only on this device. Erasing it cannot be undone.',
      );
    await sync.now();
    const losses = whatWouldBeLost(await readUnsent(store));
    if (losses.length === 0) return session.signOut();
    setWarning(`Signing out now would discard what is only on this device: ${losses.join(', ')}.`);
  });
  return (
    <>
      <Row
        title={guest ? 'Erase everything on this device' : 'Sign out'}
        trailing={begin.pending ? <ActivityIndicator aria-label="Syncing" /> : null}
        onPress={begin.run}
      />
      {warning && (
        <Sheet
          title={guest ? 'Erase everything?' : 'Not everything has synced'}
          onClose={() => setWarning(undefined)}
        >
          <Text>{warning}</Text>
          <Button label={guest ? 'Keep it' : 'Stay signed in'} onPress={() => setWarning(undefined)} />
          <ExportButtons />
          <Button
            kind="plain"
            destructive
            label={guest ? 'Erase everything' : 'Discard and sign out'}
            onPress={leave.run}
          />
        </Sheet>
      )}
    </>
  );
}
