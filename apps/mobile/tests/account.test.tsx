import { localDateAt } from '@devotional/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { daysAgo, MIDDAY_ZONE, profile } from '../../../tests/support/history';
import { enterCredentials, expectToSee, press, signInWith, type } from './support/app';
import { system } from './support/notifications';

const firstReminder = () =>
  localDateAt(Math.min(...[...system.scheduled.values()].map(({ trigger }) => trigger.date)), MIDDAY_ZONE);

test('Acceptance 11: Account deletion', async () => {
  const { email } = await signInWith();
  await press('Settings');
  await press('Delete my account and data');
  await type('Type DELETE to confirm', 'delete ');
  await press('Delete my account');
  await enterCredentials(email, 'Sign in');
  await expectToSee('account scheduled for deletion');
});

test("a reminder is scheduled once allowed, opens Today, and spares a day that's done", async () => {
  await signInWith(profile({ reminderTime: '20:00' }));
  await press('Settings');
  await press('Allow notifications');
  await waitFor(() => expect(system.scheduled.size).toBe(60));
  expect(firstReminder()).toBe(daysAgo(0));

  act(() => system.tapListeners.forEach((tap) => tap()));
  await press(/Today's Scripture/);
  await press('Mark as read');
  await waitFor(() => expect(firstReminder()).toBe(daysAgo(-1)));

  await press('Settings');
  await press('Sign out');
  await waitFor(() => expect(system.scheduled.size).toBe(0));
});

test('choosing a time asks for permission, a refusal is explained, and turning it off clears the time', async () => {
  system.answer = 'denied';
  const member = await signInWith();
  const reminderTime = async () => (await member.call('GET', '/account')).body.reminderTime;
  await press('Settings');
  expect(screen.queryByText('Notifications are off in system settings.')).toBeNull();
  await screen.findByText("Only on days when you haven't yet been here.");
  await press(/^Daily reminder/, 'checkbox');
  await expectToSee('Notifications are off in system settings.');
  await waitFor(async () => expect(await reminderTime()).toBe('07:30'));
  await press(/^Daily reminder/, 'checkbox');
  await waitFor(async () => expect(await reminderTime()).toBeNull());
});
