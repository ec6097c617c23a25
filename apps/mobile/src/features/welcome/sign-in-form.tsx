import { forgotPasswordRequestSchema, loginRequestSchema, registerRequestSchema } from '@devotional/domain';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useAction } from '../../shared/data/action';
import { useMember } from '../../shared/data/member';
import { fieldErrors, type FieldErrors } from '../../shared/field-errors';
import { useRouter } from '../../shared/routes';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

const SCHEMAS = {
  signIn: loginRequestSchema,
  register: registerRequestSchema,
  forgot: forgotPasswordRequestSchema,
};
type Intent = keyof typeof SCHEMAS;

export function SignInForm({
  onSignedIn,
  children,
}: {
  onSignedIn?(): void;
  children?: ReactNode;
}): ReactElement {
  const { session: state } = useMember();
  const router = useRouter();
  const passwordField = useRef<TextInput>(null);
  const [email, setEmail] = useState('email' in state ? state.email : '');
  const [password, setPassword] = useState('');
  const [errors, setErrors] = useState<FieldErrors | null>(null);
  const [outcome, setOutcome] = useState<{ message: string; failure: boolean } | null>(null);
  const [intent, setIntent] = useState<Intent>();

  const submit = useAction(
    async ({ session, http }, wanted: Intent) => {
      const problems = fieldErrors(SCHEMAS[wanted], { email, password });
      setErrors(problems);
      setOutcome(null);
      setIntent(wanted);
      if (problems) return;
      if (wanted === 'forgot') {
        await http.call('/auth/forgot-password', { body: { email } });
        return setOutcome({
          message: 'If that address has an account, a reset link is on its way.',
          failure: false,
        });
      }
      await (wanted === 'register'
        ? session.register({ email, password, consent: true })
        : session.signIn({ email, password }));
      onSignedIn?.();
    },
    ({ message }) => setOutcome({ message, failure: true }),
  );
  const buttonFor = (wanted: Intent): { busy: boolean; onPress(): void } => ({
    busy: submit.pending && intent === wanted,
    onPress: () => submit.run(wanted),
  });

  return (
    <Stack>
      <TextField
        label="Email"
        value={email}
        onChangeText={setEmail}
        error={errors?.email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <TextField
        ref={passwordField}
        label="Password"
        value={password}
        onChangeText={setPassword}
        error={errors?.password}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={() => submit.run('signIn')}
      />
      {outcome && <Notice {...outcome} />}
      <Button label="Sign in" {...buttonFor('signIn')} />
      <Button label="Create account" kind="outlined" {...buttonFor('register')} />
      <Text preset="caption" centred>
        By creating an account you agree that we may store your prayers, notes and reading, which can show
        your religious beliefs. You can export or delete them at any time.
      </Text>
      <Stack style={{ gap: 0 }}>
        {children}
        <Inline wrap style={{ justifyContent: 'center', gap: 0 }}>
          <Button label="Forgot password" kind="plain" {...buttonFor('forgot')} />
          <Button label="Privacy" kind="plain" role="link" onPress={() => router.navigate('Privacy')} />
          <Button label="Terms" kind="plain" role="link" onPress={() => router.navigate('Terms')} />
        </Inline>
      </Stack>
    </Stack>
  );
}
