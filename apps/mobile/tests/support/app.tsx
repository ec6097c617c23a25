import type { Change } from '@devotional/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { PASSWORD, type Member } from '../../../../tests/support/api';
import { memberWith } from '../../../../tests/support/history';
import { App } from '../../src/app/app';
import { phone } from './hardware';

export function openApp(): void {
  render(<App />);
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function type(label: string, words: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), words);
}

export async function expectToSee(...texts: (string | RegExp)[]): Promise<void> {
  for (const text of texts) expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function enterCredentials(email: string, action: string): Promise<void> {
  await type('Email', email);
  await type('Password', PASSWORD);
  await press(action);
}

export async function signIn(email: string): Promise<void> {
  openApp();
  await enterCredentials(email, 'Sign in');
  await screen.findByTestId('devotional-card');
}

/** Opens the app as a new member who has these records, and waits for Today. */
export async function signInWith(...changes: Change[]): Promise<Member> {
  const member = await memberWith(phone.serverUrl, ...changes);
  await signIn(member.email);
  return member;
}
