import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { prayer } from '../../../tests/support/api';
import { daysAgo, streak } from '../../../tests/support/history';
import { enterCredentials, expectToSee, openApp, press, signIn, signInWith, type } from './support/app';
import { phone } from './support/hardware';

async function markScriptureRead() {
  await press(/Today's Scripture/);
  await press('Mark as read');
}

async function logPrayer(title) {
  await press('Log prayer');
  await press(/^Write a prayer/);
  await type('Title', title);
  await press('Save');
}

test('Acceptance 1: Onboarding', async () => {
  openApp();
  await enterCredentials(`${randomUUID()}@example.com`, 'Create account');
  await type('Display name', 'Ruth');
  await press('Get started');
  await expectToSee('0-day streak', '0 XP', 'Seed');
});

test('Acceptance 2: Scripture XP once a day', async () => {
  await signInWith();
  await markScriptureRead();
  await expectToSee('10 XP', '1-day streak', 'Done');
  await markScriptureRead();
  await expectToSee('Already marked as read', '10 XP', '1-day streak');
});

test('Acceptance 3: Streak continues', async () => {
  await signInWith(...streak(4, daysAgo(1)));
  await expectToSee('4-day streak');
  await press(/^Devotional/);
  await press('Complete');
  await expectToSee('5-day streak');
});

test('Acceptance 4: Streak resets', async () => {
  const member = await signInWith(...streak(9, daysAgo(3)));
  await logPrayer('For patience');
  await expectToSee('1-day streak');
  await waitFor(async () =>
    expect((await member.call('GET', '/account')).body).toMatchObject({ currentStreak: 1, longestStreak: 9 }),
  );
});

test('Acceptance 5: Plant stage change', async () => {
  await signInWith(...streak(19, daysAgo(1)));
  await expectToSee('95 XP', 'Seed');
  await markScriptureRead();
  await expectToSee('105 XP', 'Sprout');
  expect(await screen.findByTestId('plant-sprout')).toBeOnTheScreen();
});

test('Acceptance 9: Offline prayer', async () => {
  const member = await signInWith();
  act(() => phone.setOnline(false));
  await logPrayer('Written offline');
  await expectToSee(/Saved on this phone/);
  act(() => phone.setOnline(true));
  await waitFor(async () => expect(JSON.stringify(await member.pullAll())).toContain('Written offline'));

  screen.unmount();
  phone.replace();
  await signIn(member.email);
  await press('Prayer', 'tab');
  await expectToSee('Written offline');
});

test('Acceptance 10: Prayer delete', async () => {
  await signInWith(prayer('only'));
  await press('Prayer', 'tab');
  await press(/For patience/);
  await press('Delete');
  await press('Delete prayer');
  await expectToSee('Write your first prayer.');
});

test('a first launch with no connection still has Scripture, and says why there is no devotional', async () => {
  phone.setOnline(false);
  openApp();
  await enterCredentials('ruth@example.com', 'Sign in');
  await expectToSee('No connection, try again');
  await press('Continue without an account');
  await type('Display name', 'Ruth');
  await press('Get started');
  await expectToSee("Today's reading will appear when you're online.");
  await markScriptureRead();
  await expectToSee('10 XP');
});
