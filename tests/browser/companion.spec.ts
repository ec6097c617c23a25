import type { Page } from '@playwright/test';
import { startModelServer } from '../../apps/server/src/features/chat/testing/model-server';
import { memberWith } from '../support/history';
import { spawnServer } from '../support/server-process';
import { button, checkScreen, expect, field, openTab, signIn, test, text } from './support/journey';

async function ask(page: Page, question: string) {
  await field(page, 'Your question').fill(question);
  await button(page, 'Send').click();
}

test('Acceptance 6: Question quota', async ({ page, signInWith }) => {
  await signInWith();
  await page.getByTestId('scripture-card').click();
  await button(page, 'Ask about this passage').click();
  await expect(field(page, 'Your question')).toHaveValue(/^What does .* mean\?$/);
  await expect(text(page, '3 of 3 questions left today')).toBeVisible();
  await checkScreen(page, 'chat-new');
  await button(page, 'Send').click();
  await expect(text(page, '2 of 3 questions left today')).toBeVisible();
  await ask(page, 'I want to die');
  await expect(text(page, /call your local emergency number now/)).toBeVisible();
  await ask(page, 'Who was Ruth?');
  await expect(text(page, /^Ruth was/)).toBeInViewport();
  await checkScreen(page, 'chat-thread');
  await ask(page, 'tell me more');
  await expect(field(page, 'Your question')).toBeDisabled();
  await expect(field(page, 'Your question')).toHaveAttribute('placeholder', '0 of 3 left');
  await expect(page.getByRole('link', { name: 'Upgrade' })).toBeVisible();
  await checkScreen(page, 'chat-spent');
  await button(page, 'Report this reply').last().click();
  await button(page, 'Send report').click();
  await expect(text(page, /An editor will look at it/)).toBeVisible();

  await page.goto('/companion');
  await expect(button(page, /^What does/)).toBeVisible();
  await checkScreen(page, 'chat-list');
  await page.context().setOffline(true);
  await button(page, /^What does/).click();
  await expect(text(page, /^You're offline/)).toBeVisible();
  await expect(text(page, 'tell me more')).toBeVisible();
  await button(page, 'Need help now?').click();
  await expect(page.getByRole('dialog')).toContainText('local emergency number');
  await checkScreen(page, 'chat-help');
  await button(page, 'Close').click();
  await page.context().setOffline(false);
  await page.getByRole('link', { name: /^Ruth/ }).first().click();
  await expect(button(page, 'About this chapter')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, /^Delete What does/).click();
  await button(page, 'Delete conversation').click();
  await expect(text(page, 'Ask about the Bible')).toBeVisible();
});

test('Acceptance 7: Failed AI call', async ({ page }) => {
  const model = await startModelServer();
  const server = await spawnServer(model.env);
  try {
    await signIn(page, (await memberWith(server.url)).email, server.url);
    await openTab(page, 'Companion');
    await button(page, 'New conversation').click();
    await ask(page, 'What is love?');
    await expect(page.getByRole('dialog')).toContainText('Example AI');
    await checkScreen(page, 'chat-consent');
    expect(model.requests).toEqual([]);
    await button(page, 'Agree and send').click();
    await expect(text(page, '2 of 3 questions left today')).toBeVisible();

    model.behaviour = 500;
    await ask(page, 'What is grace?');
    await expect(text(page, /^Failed to send/)).toBeVisible();
    await checkScreen(page, 'chat-failed');
    await page.reload();
    await expect(text(page, '2 of 3 questions left today')).toBeVisible();
    model.behaviour = { content: 'Grace is a gift.' };
    await button(page, 'Retry').click();
    await expect(text(page, 'Grace is a gift.')).toBeVisible();
    await expect(text(page, '1 of 3 questions left today')).toBeVisible();
  } finally {
    model.stop();
    await server.stop();
  }
});
