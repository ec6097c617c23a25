import { prayer } from '../support/api';
import { daysAgo, profile, streak } from '../support/history';
import { button, checkScreen, expect, field, openTab, test, text } from './support/journey';
import { expectTotals } from './support/practice';

const AWKWARD = '=1+1 🙏🏽 سلام <script>alert(1)</script>';

test('praying through the list, answering a prayer, and finding one again', async ({ page, signInWith }) => {
  await signInWith(
    prayer('first', {
      title: "Naomi's operation",
      body: 'Steady hands for the surgeon, and a quiet night for her.',
      category: 'intercession',
    }),
    prayer('second', { title: AWKWARD, createdAt: '2026-03-02T08:00:00.000Z' }),
  );
  await button(page, 'Log prayer').click();
  await checkScreen(page, 'log-prayer');
  await button(page, /^Pray through your list/).click();
  await expect(text(page, "Naomi's operation")).toBeVisible();
  await checkScreen(page, 'pray-through');
  await button(page, 'Prayed').click();
  await expect(text(page, AWKWARD)).toBeVisible();
  await button(page, 'Prayed').click();
  await button(page, 'Done').click();
  await expectTotals(page, '5 XP', '1-day streak');

  await openTab(page, 'Prayer');
  await field(page, 'Search your prayers').fill('SURGEON');
  await expect(text(page, AWKWARD)).toBeHidden();
  await text(page, "Naomi's operation").click();
  await button(page, 'Mark answered').click();
  await field(page, 'How was it answered?').fill('She is home.');
  await checkScreen(page, 'prayer-answer');
  await button(page, 'Save as answered').click();
  await expect(button(page, 'Still open')).toBeVisible();
  await checkScreen(page, 'prayer-editor');
  await button(page, 'Back').click();
  await field(page, 'Search your prayers').fill('');
  await expect(text(page, AWKWARD)).toBeVisible();
  await checkScreen(page, 'prayer-list');
  await page.getByRole('radio', { name: 'Answered' }).click();
  await expect(text(page, AWKWARD)).toBeHidden();
  await text(page, 'Answered: She is home.').click();
  await button(page, 'Still open').click();
  await button(page, 'Back').click();
  await expect(text(page, 'No answered prayers')).toBeVisible();

  await button(page, 'New prayer').click();
  await field(page, 'Prayer').fill('x'.repeat(300));
  await button(page, 'Save').click();
  await expect(text(page, 'Give your prayer a title.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'New prayer').click();
  await expect(field(page, 'Prayer')).toHaveValue('x'.repeat(300));
  await page.reload();
  await expect(field(page, 'Prayer')).toHaveValue('x'.repeat(300));
});

test('a guided prayer, catching up, and the journal', async ({ page, signInWith }) => {
  const id = `${daysAgo(365)}:a-year-ago`;
  const note = {
    id,
    devotionalId: id,
    title: 'A year ago',
    passageRef: 'Psalm 130',
    text: 'Waiting is hard.',
    updatedAt: '2026-01-01T00:00:00.000Z',
  };
  await signInWith({ table: 'note', record: note });
  await button(page, 'Log prayer').click();
  await button(page, /^Guide me/).click();
  await button(page, 'Next').click();
  await page.getByRole('radio').nth(1).click();
  await checkScreen(page, 'guided-listen');
  for (let step = 0; step < 4; step++) await button(page, 'Next').click();
  await checkScreen(page, 'guided-close');
  await button(page, 'Amen').click();
  await expectTotals(page, '5 XP');

  await openTab(page, 'Prayer');
  await button(page, 'Journal').click();
  await button(page, /^Earlier devotionals/).click();
  await expect(button(page, /·/).first()).toBeVisible();
  await checkScreen(page, 'catch-up');
  await button(page, /·/).first().click();
  await expect(field(page, 'Private note')).toHaveValue('');
  await field(page, 'Private note').fill('A day late.');
  await button(page, 'Complete').click();
  await expect(button(page, /·/).first()).toContainText('Done');
  await button(page, 'Back').click();
  await expect(text(page, 'A day late.')).toBeVisible();
  await checkScreen(page, 'journal');

  await text(page, 'A year ago').click();
  await field(page, 'Your words').fill('Waiting was worth it.');
  await checkScreen(page, 'journal-entry');
  await button(page, 'Save').click();
  await button(page, /Waiting was worth it/).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete entry').click();
  await expect(text(page, 'A day late.')).toBeVisible();
  await expect(text(page, 'A year ago')).toBeHidden();
  await page.goto('/');
  await expectTotals(page, '20 XP');
  await expect(page.getByTestId('devotional-card')).toContainText('Begin');
});

test('progress over more than a year, with and without scores', async ({ page, signInWith }) => {
  const member = await signInWith(
    ...streak(12, daysAgo(0), 'scripture'),
    ...['scripture', 'devotional', 'prayer'].flatMap((type) => streak(600, daysAgo(20), type)),
  );
  await expectTotals(page, 'Tree', '18,120 XP');
  await checkScreen(page, 'today-garden');
  await button(page, /Open progress/).click();
  await expectTotals(page, '12 days', '600 days', 'Active on 22 days', '420 XP in all, up to 30 a day');
  await expect(text(page, /^Yours has wildflowers, .* and 4 blossoms\.$/)).toBeVisible();
  await checkScreen(page, 'progress');
  await button(page, 'Earlier month').click();
  await button(page, 'Earlier month').click();
  await expect(text(page, /^Active on (28|29|30|31) days$/)).toBeVisible();
  await button(page, 'Earlier year').click();
  await text(page, /days active in \d{4}$/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'progress-year');

  await member.push(profile({ hideScores: true, updatedAt: new Date().toISOString() }));
  await page.reload();
  await expect(text(page, 'The last 30 days')).toBeVisible();
  await expect(text(page, /XP|streak/)).toHaveCount(0);
});

test("Friday's reading gives way to Saturday's, unchecked, without a restart", async ({
  page,
  signInWith,
}) => {
  await page.clock.install();
  await signInWith();
  await page.getByTestId('scripture-card').click();
  await button(page, 'Mark as read').click();
  await expect(page.getByTestId('scripture-card')).toContainText('Done');
  const passage = await page
    .getByTestId('scripture-card')
    .getByText(/\d+:\d+|^Psalm \d+$/)
    .innerText();
  await page.clock.fastForward('20:00:00');
  await expect(page.getByTestId('scripture-card')).toContainText('Read ›');
  await expect(page.getByTestId('scripture-card')).not.toContainText(passage);
  await expectTotals(page, '1-day streak', 'Good morning, Ruth');
});
