import { ApiError } from '@devotional/client';
import { changePasswordRequestSchema } from '@devotional/domain';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../shared/data/action';
import { fieldErrors, type FieldErrors } from '../../shared/field-errors';
import { useGoBack } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { showError, showToast } from '../../ui/toast';

export function ChangePassword(): ReactElement {
  const goBack = useGoBack();
  const [currentPassword, setCurrentPassword] = useState('');
  const [password, setPassword] = useState('');
  const [errors, setErrors] = useState<FieldErrors | null>(null);
  const save = useAction(
    async ({ session }) => {
      const body = { currentPassword, password };
      const problems = fieldErrors(changePasswordRequestSchema, body);
      setErrors(problems);
      if (problems) return;
      await session.call('/auth/change-password', { body });
      showToast('Password changed');
      goBack();
    },
    (error) =>
      error instanceof ApiError && error.code === 'invalid_credentials'
        ? setErrors({ currentPassword: "That isn't your current password." })
        : showError(error),
  );
  return (
    <Screen title="Change password">
      <TextField
        label="Current password"
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        value={currentPassword}
        onChangeText={setCurrentPassword}
        error={errors?.currentPassword}
      />
      <TextField
        label="New password"
        hint="At least 8 characters."
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
        value={password}
        onChangeText={setPassword}
        error={errors?.password}
        onSubmitEditing={() => save.run()}
      />
      <Button label="Save password" busy={save.pending} onPress={save.run} />
      <Text preset="caption">Your other devices keep what they have, and ask for the new password.</Text>
    </Screen>
  );
}
