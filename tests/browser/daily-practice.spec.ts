import { randomUUID } from 'node:crypto';
import { prayer } from '../support/api';
import { daysAgo, streak } from '../support/history';
import { spawnServer } from '../support/server-process';
import {
  button,
  checkScreen,
  continueAsGuest,
  enterCredentials,
  expect,
  field,
  finishOnboarding,
  openTab,
  signIn,
  test,
  text,
  waitForOfflineCopy,
} from './support/journey';
import { completeDevotional, expectTotals, logPrayer, markScriptureRead } from './support/practice';

test('Acceptance 1: Onboarding', async ({ page }) => {
  await page.goto('/');
  await enterCredentials(page, 'nobody@example.com', 'Sign in');
  await expect(text(page, 'Wrong email or password')).toBeVisible();
  await checkScreen(page, 'welcome');
  await enterCredentials(page, ` ${randomUUID()}@Example.com `, 'Create account');
  await expect(page.getByText('you who labor')).toBeVisible();
  await checkScreen(page, 'onboarding');
  await finishOnboarding(page);
  await expectTotals(page, '0-day streak', '0 XP', 'Seed');
  await checkScreen(page, 'today-new');
});

test('Acceptance 2: Scripture XP once a day', async ({ page, signInWith }) => {
  await signInWith();
  await markScriptureRead(page);
  await expectTotals(page, '10 XP', '1-day streak', '+10 XP · Marked as read');
  await page.getByTestId('scripture-card').click();
  await expect(button(page, 'Read the whole chapter')).toBeVisible();
  await checkScreen(page, 'scripture-reader');
  await button(page, 'Mark as read').click();
  await expectTotals(page, 'Already marked as read', '10 XP', '1-day streak');
});

test('Acceptance 3: Streak continues', async ({ page, signInWith }) => {
  await signInWith(...streak(4, daysAgo(1)));
  await expectTotals(page, '4-day streak');
  await completeDevotional(page);
  await expectTotals(page, '5-day streak');
});

test('Acceptance 4: Streak resets', async ({ page, signInWith }) => {
  const member = await signInWith(...streak(9, daysAgo(3)));
  await expectTotals(page, '0-day streak', "Welcome back. Everything you've grown is still here.");
  await logPrayer(page, 'For patience');
  await expectTotals(page, '1-day streak');
  await expect
    .poll(async () => (await member.call('GET', '/account')).body)
    .toMatchObject({ currentStreak: 1, longestStreak: 9 });
});

test('Acceptance 5: Plant stage change', async ({ page, signInWith }) => {
  await signInWith(...streak(19, daysAgo(1)));
  await expectTotals(page, '95 XP', 'Seed');
  await markScriptureRead(page);
  await expectTotals(page, '105 XP', 'Sprout');
  await expect(page.getByTestId('plant-sprout')).toHaveCSS('opacity', '1');
  await checkScreen(page, 'today-sprout');
});

test('Acceptance 9: Offline prayer', async ({ page, signInWith, secondDevice }) => {
  const member = await signInWith();
  // Without the offline copy, the editor's code has to arrive first.
  await logPrayer(page, 'Written online');
  await page.context().setOffline(true);
  await logPrayer(page, 'Written offline');
  await expect(text(page, "Saved on this phone. It will sync when you're online.")).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => JSON.stringify(await member.pullAll())).toContain('Written offline');
  await signIn(secondDevice, member.email);
  await openTab(secondDevice, 'Prayer');
  await expect(text(secondDevice, 'Written offline')).toBeVisible();
});

test('Acceptance 10: Prayer delete', async ({ page, signInWith }) => {
  await signInWith(prayer('only'));
  await openTab(page, 'Prayer');
  await text(page, 'For patience').click();
  await button(page, 'Delete').click();
  await checkScreen(page, 'prayer-delete');
  await button(page, 'Delete prayer').click();
  await expect(text(page, 'Write your first prayer.')).toBeVisible();
  await checkScreen(page, 'prayer-empty');
});

test('a note being typed survives the back button and a reload, and earns nothing', async ({ page }) => {
  const words = 'A thought. '.repeat(28);
  await continueAsGuest(page);
  await page.getByTestId('devotional-card').click();
  await expect(page).toHaveURL(`/devotional/${daysAgo(0)}`);
  await checkScreen(page, 'devotional-reader');
  await field(page, 'Private note').fill(words);
  await checkScreen(page, 'devotional-note');
  await page.goBack();
  await expectTotals(page, '0 XP');
  await page.goForward();
  await expect(field(page, 'Private note')).toHaveValue(words);
  await page.reload();
  await expect(field(page, 'Private note')).toHaveValue(words);
  await button(page, 'Back').click();
  await expectTotals(page, '0 XP');
});

test('a second tab waits, and takes over when the first closes', async ({ page, context }) => {
  await continueAsGuest(page);
  await markScriptureRead(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'Open in another tab')).toBeVisible();
  await page.close();
  await expectTotals(second, '10 XP');
});

test.describe('with the offline copy', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the whole practice works with the server stopped, and a second device then shows the same', async ({
    page,
    secondDevice,
  }) => {
    const server = await spawnServer();
    try {
      const email = 'ruth@example.com';
      await page.goto(server.url);
      await enterCredentials(page, email, 'Create account');
      await finishOnboarding(page);
      await expect(page.getByTestId('devotional-card')).toBeVisible();
      await waitForOfflineCopy(page);
      await server.pause();

      await page.reload();
      await markScriptureRead(page);
      await completeDevotional(page, 'Written with no server.');
      await logPrayer(page, 'For the journey');
      await expectTotals(page, '30 XP', '1-day streak');

      await server.resume();
      const pushed = page.waitForResponse(
        (response) => response.url().endsWith('/sync/push') && response.ok(),
      );
      await page.reload();
      await pushed;
      await signIn(secondDevice, email, server.url);
      await expectTotals(secondDevice, '30 XP', '1-day streak');
      await expect(text(secondDevice, 'Done')).toHaveCount(2);
      await secondDevice.getByTestId('devotional-card').click();
      await expect(field(secondDevice, 'Private note')).toHaveValue('Written with no server.');
    } finally {
      await server.stop();
    }
  });
});
