import type { Page } from '@playwright/test';
import { daysAgo } from '../support/history';
import {
  button,
  checkScreen,
  expect,
  field,
  openTab,
  signIn,
  test,
  text,
  waitForOfflineCopy,
} from './support/journey';
import { expectTotals } from './support/practice';

test.use({ serviceWorkers: 'allow', permissions: ['clipboard-read', 'clipboard-write'] });

/** Headless Chromium has no voice, so this one says each piece when the test tells it to. */
function installVoice() {
  const voice = { spoken: [], finish: () => {} };
  Object.assign(window, { voice });
  speechSynthesis.speak = (utterance) => {
    voice.spoken.push(`${utterance.rate} ${utterance.text}`);
    voice.finish = () => utterance.onend(new Event('end'));
  };
}

async function goOffline(page: Page) {
  await waitForOfflineCopy(page);
  await page.context().setOffline(true);
  await page.reload();
  await openTab(page, 'Bible');
}

const result = (page: Page, place = 0) => page.getByTestId('search-result').nth(place);
const lastSpoken = (page: Page) => expect.poll(() => page.evaluate('voice.spoken.at(-1)'));

test('reading, searching, marking and listening, offline', async ({ page, signInWith, secondDevice }) => {
  await page.addInitScript(installVoice);
  const member = await signInWith();
  await goOffline(page);

  await test.step('read', async () => {
    await checkScreen(page, 'bible-home');
    await button(page, 'Psalms').click();
    await expect(text(page, 'About Psalms')).toBeVisible();
    await checkScreen(page, 'bible-chapters');
    await button(page, 'Chapter 23').click();
    await expect(text(page, 'A Psalm of David.')).toBeVisible();
    await checkScreen(page, 'bible-psalm');
    await button(page, 'Next chapter').click();
    await button(page, 'About this chapter').click();
    await expect(page.getByRole('dialog', { name: 'Psalm 24' })).toContainText('About Psalms');
    await button(page, 'Close').click();
    await button(page, 'Mark as read').click();
    await button(page, 'Back').click();
    await expect(button(page, /^Continue reading.*Psalm 24:\d+$/)).toBeVisible();
  });

  await test.step('search', async () => {
    const search = field(page, 'Search the Bible');
    await search.fill('money is the root of all evil');
    await expect(result(page)).toContainText('1 Timothy 6:10');
    await checkScreen(page, 'bible-search');
    await search.fill('John 3:37');
    await expect(text(page, /John 3 ends at verse 36/)).toBeVisible();
    await search.fill('anxiety');
    await expect(page.getByTestId('search-topic')).toContainText('Philippians 4');
    await search.fill('Holy, Holy, Holy');
    await page.getByRole('radio', { name: 'New' }).click();
    await expect(result(page)).toContainText('Revelation 4:8');
    await search.fill('1 pet 1.15');
    await expect(result(page)).toContainText('1 Peter 1:15');
    await result(page).click();
    await expect(button(page, 'Verse 15')).toBeInViewport();
    await button(page, 'conversation').first().click();
    await expect(page.getByRole('dialog', { name: 'conversation' })).toContainText(/conduct|way of life/i);
    await button(page, 'Close').click();
  });

  await test.step('mark', async () => {
    await button(page, 'Verse 15').click();
    await button(page, 'Verse 16').click();
    await checkScreen(page, 'bible-selection');
    await button(page, 'Copy').click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toMatch(/^But as he .* I am holy\.\n1 Peter 1:15–16 \(KJV\)$/);
    await button(page, 'Verse 16').click();
    await button(page, 'Highlight gold').click();
    await expect(button(page, 'Highlight gold')).toBeHidden();
    await button(page, 'Verse 16').click();
    await button(page, 'Note').click();
    await field(page, 'Your note').fill('From Leviticus.');
    await button(page, 'Save note').click();
    await expect(text(page, 'Your note on 1 Peter 1:16')).toBeVisible();
    await checkScreen(page, 'bible-marked');
  });

  await test.step('listen, side by side', async () => {
    await button(page, 'Translation and text size').click();
    await page.getByRole('radio', { name: 'Both, side by side' }).click();
    await button(page, 'Close').click();
    await button(page, 'Listen').click();
    await lastSpoken(page).toMatch(/^1 Peter, an apostle/);
    await page.evaluate('voice.finish()');
    await button(page, 'Pause').click();
    await button(page, 'Speed 1×').click();
    await button(page, 'Resume').click();
    await lastSpoken(page).toMatch(/^1.25 Elect according/);
    await expect(text(page, 'Verse 2')).toBeVisible();
    await expect(page.getByText('to the chosen ones who are living as foreigners')).toBeVisible();
    await checkScreen(page, 'bible-side-by-side');
  });

  await page.context().setOffline(false);
  await expect.poll(async () => JSON.stringify(await member.pullAll())).toContain('From Leviticus.');
  await signIn(secondDevice, member.email);
  await expectTotals(secondDevice, '10 XP', 'Read ›');
  await secondDevice.goto('/journal');
  await secondDevice.getByRole('radio', { name: 'Verse notes' }).click();
  await expect(text(secondDevice, 'From Leviticus.')).toBeVisible();
  await secondDevice.getByRole('radio', { name: 'Highlights' }).click();
  await expect(text(secondDevice, '1 Peter 1:16')).toBeVisible();

  await page.goto(`/devotional/${daysAgo(0)}`);
  await expect(page.getByRole('link').first()).toBeVisible();
  await button(page, 'Listen').click();
  await expect(text(page, /^Verse \d+$/)).toBeVisible();
});

test('following a plan and memorising a verse, offline', async ({ page, signInWith }) => {
  await signInWith();
  await goOffline(page);
  await button(page, 'Reading plans').click();
  await expect(text(page, 'Suggested for you')).toBeVisible();
  await checkScreen(page, 'plans');
  await text(page, 'The Bible in a year').click();
  await page.getByLabel('Start on').fill(daysAgo(5));
  await field(page, 'Start from day').fill('10');
  await checkScreen(page, 'plan-start');
  await button(page, 'Start plan').click();
  await page.getByRole('checkbox', { name: 'Day 10 read' }).click();
  await expect(text(page, '1 of 356 days read')).toBeVisible();
  await checkScreen(page, 'plan-schedule');
  await button(page, 'Catch me up').click();
  await expect(text(page, 'Day 11 · Today')).toBeVisible();

  await page.goto('/');
  await button(page, /^Continue: Genesis.*Day 11$/).click();
  await checkScreen(page, 'plan-day');
  await button(page, /^Matthew/)
    .first()
    .click();
  await expect(button(page, 'Verse 1')).toBeAttached();
  await button(page, 'Back').click();
  await button(page, 'Mark as read').click();
  await expectTotals(page, '10 XP', 'Read ›');
  await expect(button(page, /^Continue: Genesis/)).toBeHidden();

  await openTab(page, 'Bible');
  await button(page, 'Memorise').click();
  await field(page, 'Add a verse').fill('jn 11 35');
  await button(page, 'Add').click();
  await expect(text(page, 'Ready to practise')).toBeVisible();
  await checkScreen(page, 'memorise');
  await text(page, 'John 11:35').click();
  for (let round = 0; round < 3; round++) await button(page, 'Fade some words').click();
  await expect(page.getByTestId('fading-words')).toHaveText('J____ w___.');
  await checkScreen(page, 'memorise-practice');
  await button(page, 'Check myself').click();
  await button(page, 'Well').click();
  await expect(text(page, /^Next on /)).toBeVisible();
});
