import { expect, test } from 'vitest';
import { createActor } from 'xstate';
import { streakMachine } from './streak-machine';

test('follows a member from a first day, past midnight, to a return after absence', () => {
  const actor = createActor(streakMachine, {
    input: { lastDay: null, today: '2027-05-01', timeZone: 'UTC' },
  }).start();
  const standing = () => [actor.getSnapshot().value, actor.getSnapshot().context.streak];
  const on = (today: string) => {
    actor.send({
      type: 'changed',
      facts: { lastDay: { date: '2027-05-01', zones: ['UTC'], run: 1 }, today, timeZone: 'UTC' },
    });
    return standing();
  };
  expect(standing()).toEqual(['unstarted', 0]);
  expect(on('2027-05-01')).toEqual(['kept', 1]);
  expect(on('2027-05-02')).toEqual(['open', 1]);
  expect(on('2027-05-03')).toEqual(['returning', 0]);
});
