import type { ReactElement } from 'react';
import { useAction } from '../../shared/data/action';
import { useMember } from '../../shared/data/member';
import { useGoBack } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { Plant } from '../../ui/plant/plant';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { SignInForm } from './sign-in-form';

export function WelcomeScreen(): ReactElement {
  const asGuest = useAction(({ session }) => session.continueAsGuest());
  return (
    <Screen kind="bare">
      <Stack
        gap="lg"
        style={{ flexGrow: 1, justifyContent: 'center', width: '100%', maxWidth: 440, alignSelf: 'center' }}
      >
        <Stack gap="xs" style={{ alignItems: 'center', paddingTop: space.sm }}>
          <Plant stage="sapling" size={128} />
          <Text preset="title" centred>
            A little Scripture, every day
          </Text>
          <Text colour="muted" centred>
            Read, reflect and pray in a few minutes, and watch a habit take root.
          </Text>
        </Stack>
        <SignInForm>
          <Button kind="plain" label="Continue without an account" onPress={asGuest.run} />
        </SignInForm>
      </Stack>
    </Screen>
  );
}

export function SignInScreen(): ReactElement {
  const expired = useMember().session.status === 'expired';
  return (
    <Screen title="Your account">
      <Text>
        {expired
          ? 'Enter your password again to carry on syncing. Everything you wrote is still here.'
          : 'An account keeps your prayers, notes and progress on all your devices. What you have here comes with you.'}
      </Text>
      <SignInForm onSignedIn={useGoBack()} />
    </Screen>
  );
}
