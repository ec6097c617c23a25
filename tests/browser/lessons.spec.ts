import type { LearningPath, Lesson } from '@devotional/domain';
import type { Page } from '@playwright/test';
import { button, checkScreen, expect, field, openTab, test, text } from './support/journey';
import { expectTotals } from './support/practice';

async function play(page: Page, { sections }: Lesson): Promise<void> {
  for (const [step, { type, content, answerIndex }] of sections!.entries()) {
    await expect(text(page, `Step ${step + 1} of ${sections!.length}`)).toBeVisible();
    if (type === 'verse') await expect(page.getByRole('link', { name: content.split(':')[0] })).toBeVisible();
    if (type === 'quiz') await page.getByRole('radio').nth(answerIndex!).click();
    await button(page, step + 1 < sections!.length ? 'Next' : 'Finish lesson').click();
  }
  await expect(text(page, 'Lesson finished')).toBeVisible();
}

test('Acceptance 8: Locked lesson', async ({ page, signInWith }) => {
  await signInWith();
  await openTab(page, 'Paths');
  await expect(text(page, 'Suggested for you')).toBeVisible();
  await checkScreen(page, 'paths');
  await text(page, 'Suggested for you').click();
  await expect(text(page, 'Lesson 3 · Locked')).toBeVisible();
  await checkScreen(page, 'path-detail');
  await text(page, 'Lesson 3 · Locked').click();
  await expect(text(page, '$49.99 a year')).toBeVisible();
  await checkScreen(page, 'paywall');
  await button(page, 'Restore').click();
  await expect(text(page, 'No subscription was found to restore.')).toBeVisible();
  await button(page, 'Purchase').click();
  await expect(text(page, /^Step 1 of/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Lesson 3')).toBeVisible();
});

test('a lesson from Today works offline, explains a wrong answer, resumes, and keeps a reflection', async ({
  page,
  signInWith,
}) => {
  const member = await signInWith();
  const paths: LearningPath[] = (await member.call('GET', '/content/paths')).body.paths;
  const [lesson, second] = paths.find(({ level }) => level === 'growing')!.lessons;
  await button(page, new RegExp(`^Continue: ${lesson.title}`)).click();
  const seen = new Set<string>();
  for (const [step, section] of lesson.sections!.entries()) {
    await expect(text(page, `Step ${step + 1} of ${lesson.sections!.length}`)).toBeVisible();
    if (step === 2) {
      await page.context().setOffline(true);
      await button(page, 'Back').click();
      await page.getByTestId('continue-row').click();
      await expect(text(page, /^Step 3 of/)).toBeVisible();
      await page.context().setOffline(false);
    }
    if (section.type === 'question') await field(page, 'Your answer').fill('An honest answer.');
    if (section.type === 'quiz') {
      await page
        .getByRole('radio')
        .nth(section.answerIndex === 0 ? 1 : 0)
        .click();
      await expectTotals(page, section.explanation!);
      await expect(text(page, /^Not quite/)).toBeVisible();
    }
    if (!seen.has(section.type)) await checkScreen(page, `lesson-${section.type}`);
    seen.add(section.type);
    await button(page, /^(Next|Finish lesson)$/).click();
  }
  await checkScreen(page, 'lesson-finished');
  await button(page, 'Done').click();
  await expectTotals(page, '20 XP', '1-day streak', `Continue: ${second.title}`);
  await page.goto('/journal');
  await page.getByRole('radio', { name: 'Lessons' }).click();
  await expect(text(page, 'An honest answer.').first()).toBeVisible();
});

// All 80 take minutes, so CI plays the first two of one path: ALL_LESSONS=1 plays them all.
for (let index = 0; index < (process.env.ALL_LESSONS ? 10 : 1); index++) {
  test(`the lessons of path ${index + 1} can be played to their ends`, async ({ page, signInWith }) => {
    test.slow();
    const member = await signInWith();
    await member.call('POST', '/subscription/verify', { store: 'local', package: 'weekly' });
    const { lessons } = (await member.call('GET', '/content/paths')).body.paths[index];
    await page.goto(`/lesson/${lessons[0].id}`);
    for (const [place, lesson] of lessons.slice(0, process.env.ALL_LESSONS ? undefined : 2).entries()) {
      if (place > 0) await button(page, 'Next lesson').click();
      await play(page, lesson);
    }
  });
}
