import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { PASSWORD, prayer } from '../support/api';
import {
  button,
  checkScreen,
  continueAsGuest,
  enterCredentials,
  expect,
  field,
  openTab,
  signIn,
  test,
  text,
} from './support/journey';
import { expectTotals, logPrayer } from './support/practice';

async function download(page: Page, action: string): Promise<string> {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, action).click()]);
  return readFile(await file.path(), 'utf8');
}

test('Acceptance 11: Account deletion', async ({ page, signInWith, secondDevice }) => {
  const { email } = await signInWith(prayer('one'));
  await signIn(secondDevice, email);
  await button(page, 'Settings').click();
  await button(page, 'Delete my account and data').click();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await checkScreen(page, 'delete-account');
  await button(page, 'Delete my account').click();
  await enterCredentials(page, email, 'Sign in');
  await expect(text(page, 'account scheduled for deletion')).toBeVisible();
  await secondDevice.reload();
  await expect(button(secondDevice, 'Create account')).toBeVisible();
});

test('signing out offline warns of two unsent entries, and exports them as text', async ({
  page,
  signInWith,
}) => {
  const awkward = '=1+1 🙏 سلام <script>alert(1)</script>\u0007';
  await signInWith(prayer('old'));
  await openTab(page, 'Prayer');
  await expect(text(page, 'For patience')).toBeVisible();
  await openTab(page, 'Today');
  await button(page, 'Settings').click();
  await expect(text(page, 'Nothing waiting')).toBeVisible();
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await logPrayer(page, awkward);
  await logPrayer(page, 'Second');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(text(page, /only on this device: 2 unsent entries\.$/)).toBeVisible();
  await checkScreen(page, 'sign-out');
  const { records } = JSON.parse(await download(page, 'Export as JSON'));
  expect(records.prayer.map(({ title }) => title).sort()).toEqual([awkward, 'For patience', 'Second']);
  const document = await download(page, 'Export a readable document');
  expect(document).toContain('سلام &lt;script&gt;');
  expect(document).not.toContain('<script>');

  await button(page, 'Stay signed in').click();
  await button(page, /^Sync/).click();
  await expect(text(page, '2 entries waiting')).toBeVisible();
  await checkScreen(page, 'sync');
  await page.context().setOffline(false);
  await expect(text(page, 'Nothing waiting')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await continueAsGuest(page);
  await expectTotals(page, '0 XP');
});

test('a guest changes every setting, then signs up and keeps it all', async ({ page, secondDevice }) => {
  const email = `${randomUUID()}@example.com`;
  await continueAsGuest(page);
  await logPrayer(page, 'As a guest');
  await button(page, 'Settings').click();
  await page.getByRole('checkbox', { name: 'Daily reminder' }).click();
  await page.getByLabel('Reminder time').fill('06:45');
  await expect
    .poll(() => download(page, 'Add to my calendar'))
    .toMatch(/DTSTART:\d{8}T064500\r\n[^]*RRULE:FREQ=DAILY/);
  await checkScreen(page, 'settings');
  await button(page, /^Profile and translation/).click();
  await field(page, 'Display name').fill('Naomi');
  await page.getByRole('radio', { name: 'World English Bible' }).click();
  await checkScreen(page, 'edit-profile');
  await button(page, 'Back').click();
  await button(page, /^Time zone/).click();
  await field(page, 'Search by city or country').fill('sao paulo');
  await checkScreen(page, 'time-zone');
  await button(page, /^America\/Sao Paulo/).click();
  for (const name of ['About', 'Privacy', 'Terms']) {
    await button(page, new RegExp(`^${name}`)).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await checkScreen(page, name.toLowerCase());
    await button(page, 'Back').click();
  }
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(19, 25, 21)');

  await button(page, 'Sign in or create an account').click();
  await enterCredentials(page, email, 'Create account');
  await expect(text(page, 'Nothing waiting')).toBeVisible();
  await signIn(secondDevice, email);
  await expectTotals(secondDevice, '5 XP');
  await expect(text(secondDevice, /, Naomi$/)).toBeVisible();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill('a different morning');
  await checkScreen(page, 'change-password');
  await button(page, 'Save password').click();
  await expect(text(page, 'Password changed')).toBeVisible();
  await secondDevice.reload();
  await expectTotals(
    secondDevice,
    '5 XP',
    'Sign in again to keep syncing. Everything you wrote is still here.',
  );
  await button(secondDevice, 'Sign in').click();
  await enterCredentials(secondDevice, email, 'Sign in', 'a different morning');
  await expect(secondDevice.getByTestId('scripture-card')).toBeVisible();
  await expect(text(secondDevice, /^Sign in again/)).toBeHidden();
});
