import { AxeBuilder } from '@axe-core/playwright';
import type { Change } from '@devotional/domain';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { PASSWORD, type Member } from '../../support/api';
import { memberWith, MIDDAY_ZONE } from '../../support/history';
import { spawnServer, type ServerProcess } from '../../support/server-process';

export { expect };

interface Fixtures {
  /** Signs `page` in as a new member who has these records, and waits for Today. */
  signInWith: (...changes: Change[]) => Promise<Member>;
  /** Another browser, with storage of its own. */
  secondDevice: Page;
}

/** Each worker has one real server. A journey that stops it or changes its content uses `spawnServer`. */
export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await spawnServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  timezoneId: MIDDAY_ZONE,
  page: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },
  signInWith: ({ page, server }, provide) =>
    provide(async (...changes) => {
      const member = await memberWith(server.url, ...changes);
      await signIn(page, member.email);
      return member;
    }),
  secondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Screens beneath the top one stay in the page, hidden. */
export function text(page: Page, words: string | RegExp): Locator {
  return page.getByText(words, { exact: true }).filter({ visible: true });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function enterCredentials(
  page: Page,
  email: string,
  action: string,
  password = PASSWORD,
): Promise<void> {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, action).click();
}

export async function signIn(page: Page, email: string, url = '/'): Promise<void> {
  await page.goto(url);
  await enterCredentials(page, email, 'Sign in');
  await expect(page.getByTestId('devotional-card')).toBeVisible();
}

export async function finishOnboarding(page: Page): Promise<void> {
  await field(page, 'Display name').fill('Ruth');
  await button(page, 'Get started').click();
  await expect(page.getByTestId('scripture-card')).toBeVisible();
}

export async function continueAsGuest(page: Page): Promise<void> {
  await page.goto('/');
  await button(page, 'Continue without an account').click();
  await finishOnboarding(page);
}

/** Needs `test.use({ serviceWorkers: 'allow' })`. */
export async function waitForOfflineCopy(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), { timeout: 90_000 })
    .toBe(true);
}

/**
 * Holds the screen on show to WCAG 2.2 AA. With SCREENSHOTS set to a folder, it also
 * saves the screen there, light and dark, at three widths.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
  // A toast or a sheet that is fading has not yet reached its contrast.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .analyze();
    expect(
      violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${name}, ${id}: ${node.html.slice(0, 200)}`),
      ),
    ).toEqual([]);
  }).toPass({ timeout: 15_000 });

  await expect(text(page, 'Something went wrong')).toBeHidden();

  const folder = process.env.SCREENSHOTS;
  const size = page.viewportSize();
  if (!folder || !size) return;
  const views = [
    ['dark', 390, 844],
    ['light', 320, 568],
    ['dark', 1280, 800],
    ['light', 390, 844],
  ] as const;
  for (const [colorScheme, width, height] of views) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(250);
    await page.screenshot({ path: `${folder}/${name}.${width}-${colorScheme}.png` });
  }
  await page.setViewportSize(size);
}
