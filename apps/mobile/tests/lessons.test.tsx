import { expectToSee, press, signInWith } from './support/app';

test('Acceptance 8: Locked lesson', async () => {
  await signInWith();
  await press('Paths', 'tab');
  await press(/Suggested for you/);
  await press(/Lesson 3 · Locked/);
  await expectToSee(/stand-in store/, '$2.99 a week', '$7.99 a month', '$49.99 a year');
  await press('Purchase');
  await expectToSee(/^Step 1 of/);
});
