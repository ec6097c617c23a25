import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { execFileSync } from 'node:child_process';
import type { Locator, Page } from '@playwright/test';
import { signUp, type Member } from '../support/api';
import { daysAgo, memberWith } from '../support/history';
import { spawnServer, type ServerProcess } from '../support/server-process';
import {
  test as base,
  button,
  checkScreen,
  enterCredentials,
  expect,
  field,
  openTab,
  signIn,
  text,
} from './support/journey';

const MARKUP = '<img src=x onerror=alert(1)> <b>bold</b>';

/** These journeys change the content, so each has a server of its own. */
const test = base.extend<{ office: ServerProcess; editor: Member }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  office: async ({}, provide) => {
    const server = await spawnServer();
    await provide(server);
    await server.stop();
  },
  baseURL: ({ office }, provide) => provide(office.url),
  editor: async ({ office }, provide) => {
    const editor = await signUp(office.url);
    execFileSync(process.execPath, ['dist/server/cli.mjs', 'editor', 'grant', editor.email], {
      env: office.env,
    });
    await provide(editor);
  },
});
test.use({ viewport: { width: 1280, height: 800 } });

const link = (page: Page, name: string | RegExp): Locator => page.getByRole('link', { name, exact: true });

async function enter(page: Page, { email }: Member, address = '/editor'): Promise<void> {
  await page.goto(address);
  await signInHere(page, email);
}

async function signInHere(page: Page, email: string): Promise<void> {
  await enterCredentials(page, email, 'Sign in');
  await expect(button(page, 'Sign out')).toBeVisible();
}

async function publish(page: Page): Promise<void> {
  await button(page, 'Publish').click();
  await expect(text(page, /^Published\. Members have it/)).toBeVisible();
}

/** Holds the screen to axe on a dark phone, which it must fit, and on a light desktop. */
async function check(page: Page, name: string): Promise<void> {
  for (const [colorScheme, width] of [
    ['dark', 390],
    ['light', 1280],
  ] as const) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 800 });
    expect(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(width);
    await checkScreen(page, `editor-${name}`);
  }
}

test("an editor publishes tomorrow's devotional and a premium lesson, and a member's app shows them", async ({
  page,
  office,
  editor,
}) => {
  const member = await memberWith(office.url);
  await signIn(page, member.email);

  await page.goto('/editor');
  await enterCredentials(page, member.email, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('not an editor');
  await check(page, 'sign-in');
  await signInHere(page, editor.email);
  await link(page, 'Write tomorrow’s').click();
  await button(page, 'Start afresh').click();
  await button(page, 'Empty them').click();
  await field(page, 'Question to think about').fill('Where do you abide?');
  await field(page, 'Title').fill(`Abide ${MARKUP}`);
  await field(page, 'Reflection').fill(`As Augustine wrote, "our hearts are restless". ${MARKUP}`);
  await field(page, 'Passage').fill('jn 15:28');
  await button(page, 'Publish').click();
  await expect(field(page, 'Passage')).toHaveAccessibleDescription(/John 15 ends at verse 27/);
  await expect(field(page, 'Passage')).toBeFocused();
  await field(page, 'Passage').fill('jn 15.1-5');
  await expect(page.getByRole('group', { name: /^Text of John 15/ })).toContainText('I am the true vine');
  await expect(field(page, 'Reflection')).toHaveAccessibleDescription(/not the wording of the KJV/);
  await expect(page.getByRole('complementary')).toContainText(`Abide ${MARKUP}`);
  await expect(text(page, 'Unsaved changes.')).toBeVisible();
  await check(page, 'devotional');
  await publish(page);
  await link(page, '‹ Calendar').click();
  await expect(link(page, /Abide <img.*Yours, this date/)).toBeVisible();
  await check(page, 'calendar');

  await link(page, 'Paths').click();
  await expect(link(page, /lessons ·/).first()).toBeVisible();
  await check(page, 'paths');
  await link(page, /lessons ·/)
    .first()
    .click();
  const pathTitle = await field(page, 'Title').inputValue();
  await check(page, 'path');
  await button(page, 'New lesson').click();
  await expect(text(page, 'New lesson').and(page.getByRole('heading'))).toBeVisible();
  await field(page, 'Title').fill(`The vine ${MARKUP}`);
  await button(page, 'Add quiz').press('Enter');
  await page.keyboard.type('Who is the vine?');
  for (const [index, choice] of ['Peter', 'Jesus', MARKUP].entries())
    await field(page, `Choice ${index + 1}`).fill(choice);
  await button(page, 'Add verse').press('Enter');
  await page.keyboard.type('john 15 5');
  await button(page, 'Move section 2 up').press('Enter');
  await expect(button(page, 'Move section 1 up')).toBeFocused();
  await button(page, 'Publish').click();
  await expect(text(page, 'Say which choice is right.')).toBeVisible();
  await page.getByRole('radio', { name: 'Choice 2 is right' }).check();
  await publish(page);
  await check(page, 'lesson');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  // The member's session, in the same browser, has outlasted the editor's.
  await page.goto('/');
  await openTab(page, 'Paths');
  await text(page, pathTitle).first().click();
  await expect(button(page, /^The vine <img.*Locked/)).toContainText(MARKUP);
  await button(page, /^The vine <img/).click();
  await button(page, 'Purchase').click();
  await expect(text(page, /I am the vine, ye are the branches/)).toBeVisible();
  await page.clock.setFixedTime(Date.now() + 24 * 3_600_000);
  await page.goto('/');
  await page.getByTestId('devotional-card').click();
  await expect(text(page, `As Augustine wrote, "our hearts are restless". ${MARKUP}`)).toBeVisible();
  await expect(page.locator('img[src=x]')).toHaveCount(0);
});

test('writing survives another editor, a wrong turn and an ended session, and history restores', async ({
  page,
  editor,
}) => {
  const piece = '/editor/api/pieces/devotional/day:01-20';
  const { fields } = (await editor.call('GET', piece)).body;
  await enter(page, editor, '/editor/calendar?month=2031-01');
  await page.getByRole('link', { name: fields.title }).click();
  await link(page, 'Every year').click();
  await expect(text(page, '20 January, every year')).toBeVisible();
  await field(page, 'Title').fill('Mine');
  await link(page, 'Paths').click();
  await button(page, 'Cancel').click();

  await editor.call('POST', piece, {
    action: 'publish',
    revision: 0,
    fields: { ...fields, title: 'Theirs' },
  });
  await button(page, 'Save draft').click();
  await expect(page.getByRole('dialog', { name: 'Another editor changed this' })).toContainText('Theirs');
  await check(page, 'conflict');
  await button(page, 'Keep editing mine').click();

  const { refreshToken } = JSON.parse(await page.evaluate(() => localStorage['editor-tokens']));
  await editor.call('POST', '/auth/logout', { refreshToken });
  await button(page, 'Publish').click();
  await signInHere(page, editor.email);
  await expect(field(page, 'Title')).toHaveValue('Mine');
  await publish(page);

  await button(page, 'History').click();
  await expect(page.getByRole('dialog').getByRole('listitem')).toContainText([
    'Mine',
    'Theirs',
    fields.title,
  ]);
  await check(page, 'history');
  await button(page, 'Restore').nth(1).click();
  await publish(page);
  expect((await editor.call('GET', piece)).body.title).toBe('Theirs');
  await button(page, 'Unpublish').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Unpublish' }).click();
  await expect(field(page, 'Title')).toHaveValue(fields.title);
});

test('a spreadsheet is previewed, imported and exported, and a reported note is mended and reviewed', async ({
  page,
  office,
  editor,
}) => {
  const member = await signUp(office.url);
  await member.call('POST', '/chat', { conversationId: randomUUID(), text: 'What is grace?' });
  const reply = (await member.pullAll()).changes.find(
    ({ record }) => 'role' in record && record.role === 'assistant',
  );
  await member.call('POST', '/chat/report', { messageId: reply!.record.id, reason: `Unclear ${MARKUP}` });

  await enter(page, editor, '/editor/spreadsheets');
  const choose = (date: string) =>
    page.locator('input[type=file]').setInputFiles({
      name: 'advent.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(`Date;Passage;Title;Body;Question\n${date};Isa 9:2-7;=Light;A great light.;Where?`),
    });
  await choose('01/12/2031');
  await expect(text(page, /^Row 2, date: .* could be read two ways/)).toBeVisible();
  await check(page, 'import-errors');
  await choose(daysAgo(-2));
  await expect(text(page, /^Row 2 · Isaiah 9:2-7 · in place of/)).toBeVisible();
  await check(page, 'import');
  await button(page, 'Publish 1 devotional').click();
  await expect(text(page, 'Published 1 devotional.')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Download CSV').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    `${daysAgo(-2)},Isaiah 9:2-7,"'=Light"`,
  );

  await link(page, /^Reports/).click();
  await expect(text(page, `Unclear ${MARKUP}`)).toBeVisible();
  await check(page, 'reports');
  await page.getByRole('article').getByRole('link').click();
  await field(page, 'Note').fill('Grace is a gift.');
  await publish(page);
  await page.getByRole('checkbox', { name: 'Reviewed' }).click();
  await expect(page.getByRole('checkbox', { name: 'Reviewed' })).toBeChecked();
  await check(page, 'note');
  await link(page, '‹ Reported replies').click();
  await button(page, 'Close report').click();
  await expect(text(page, 'Nothing to look at')).toBeVisible();

  await link(page, 'Library').click();
  await page.getByRole('searchbox').fill('grace');
  await expect(link(page, /Grace is a gift\. Reviewed/)).toBeVisible();
  await check(page, 'library');
  await page.getByRole('searchbox').fill('');
  await page.getByLabel('Kind').selectOption('Notes on books');
  await link(page, /^Genesis/).click();
  await page.locator('summary').first().click();
  await expect(field(page, 'Summary of chapter 1')).not.toBeEmpty();
  await check(page, 'book');
});
