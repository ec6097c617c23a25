import { streakOn, type ActiveDay, type LocalDate } from '@devotional/domain';
import { assign, setup } from 'xstate';

export interface StreakFacts {
  lastDay: ActiveDay | null;
  today: LocalDate;
  timeZone: string;
}

function withStreak(facts: StreakFacts): StreakFacts & { streak: number } {
  return { ...facts, streak: streakOn(facts.lastDay, facts.today, facts.timeZone) };
}

/** Where the member stands today. It is told when the log, the date or the zone changes; the rules are the domain's. */
export const streakMachine = setup({
  types: {
    context: {} as StreakFacts & { streak: number },
    input: {} as StreakFacts,
    events: {} as { type: 'changed'; facts: StreakFacts },
  },
}).createMachine({
  id: 'streak',
  context: ({ input }) => withStreak(input),
  initial: 'weighing',
  on: { changed: { target: '.weighing', actions: assign(({ event }) => withStreak(event.facts)) } },
  states: {
    weighing: {
      always: [
        { target: 'unstarted', guard: ({ context }) => context.lastDay === null },
        { target: 'returning', guard: ({ context }) => context.streak === 0 },
        { target: 'kept', guard: ({ context }) => (context.lastDay?.date ?? '') >= context.today },
        { target: 'open' },
      ],
    },
    unstarted: {},
    returning: {},
    open: {},
    kept: {},
  },
});
