import { Button, Stack, Text, TextInput, Title } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { signIn } from '../server/session';
import { Problem } from '../ui/page';
import sprout from './sprout.svg';

export function SignIn(): ReactElement {
  const form = useForm({ initialValues: { email: '', password: '' } });
  const entering = useMutation({ mutationFn: signIn });
  const field = { required: true, withAsterisk: false };
  return (
    <main className="welcome">
      <form onSubmit={form.onSubmit((credentials) => entering.mutate(credentials))}>
        <Stack>
          <img src={sprout} alt="" width={72} height={72} />
          <Title ta="center">Back office</Title>
          <Text ta="center" c="dimmed">
            Prepare what your readers will open tomorrow.
          </Text>
          <TextInput
            label="Email"
            type="email"
            autoComplete="username"
            {...field}
            {...form.getInputProps('email')}
          />
          <TextInput
            label="Password"
            type="password"
            autoComplete="current-password"
            {...field}
            {...form.getInputProps('password')}
          />
          <Problem error={entering.error} />
          <Button type="submit" loading={entering.isPending}>
            Sign in
          </Button>
          <Text className="caption" size="sm" ta="center">
            Use your account from <a href="/">the app</a>, where you can also reset your password.
          </Text>
        </Stack>
      </form>
    </main>
  );
}
