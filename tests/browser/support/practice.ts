import type { Page } from '@playwright/test';
import { button, expect, field, text } from './journey';

export async function markScriptureRead(page: Page): Promise<void> {
  await page.getByTestId('scripture-card').click();
  await button(page, 'Mark as read').click();
  await expect(page.getByTestId('scripture-card')).toContainText('Done');
}

export async function completeDevotional(page: Page, note = ''): Promise<void> {
  await page.getByTestId('devotional-card').click();
  await field(page, 'Private note').fill(note);
  await button(page, 'Complete').click();
  await expect(page.getByTestId('devotional-card')).toContainText('Done');
}

export async function logPrayer(page: Page, title: string): Promise<void> {
  await button(page, 'Log prayer').click();
  await button(page, /^Write a prayer/).click();
  await field(page, 'Title').fill(title);
  await button(page, 'Save').click();
  await expect(button(page, 'Log prayer')).toBeVisible();
}

export async function expectTotals(page: Page, ...totals: string[]): Promise<void> {
  for (const total of totals) await expect(text(page, total)).toBeVisible();
}
