import { useState, type ReactElement } from 'react';
import { useAction } from '../../shared/data/action';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { ExportButtons } from './export-buttons';

export function DeleteAccount(): ReactElement {
  const [typed, setTyped] = useState('');
  const remove = useAction(async ({ session }) => {
    await session.call('/account', { method: 'DELETE' });
    await session.signOut();
    showToast('Your account is scheduled for deletion.');
  });
  return (
    <Screen title="Delete my account and data">
      <Text>
        You will be signed out on every device at once. Your account, prayers, notes, conversations and
        progress are erased from the server after 7 days, and from its backups within 30. This cannot be
        undone.
      </Text>
      <Notice message="A subscription goes on billing until you cancel it in the App Store or Google Play." />
      <Stack>
        <Text preset="strong">Keep a copy first</Text>
        <ExportButtons />
      </Stack>
      <TextField
        label="Type DELETE to confirm"
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        label="Delete my account"
        destructive
        disabled={typed.trim().toUpperCase() !== 'DELETE'}
        busy={remove.pending}
        onPress={remove.run}
      />
    </Screen>
  );
}
