import { loadPlans, type ReadingPlan } from '@devotional/content';
import { addDays, daysBetween, type LocalDate, type RecordOf } from '@devotional/domain';
import type { Client } from '../client';
import { logActivity } from '../practice/activity';
import type { Reader } from '../store/reader';
import type { Store } from '../store/store';

/** A member's run through a plan. Days are counted from 0. */
export interface PlanRun {
  run: RecordOf<'plan'>;
  plan: ReadingPlan;
  daysDone: number[];
  /** The first day still to be read; undefined when the plan is finished. */
  nextDay: number | undefined;
}

function dayId(runId: string, day: number | ''): string {
  return `plan:${runId}:${day}`;
}

export async function readPlanRuns(reader: Reader): Promise<PlanRun[]> {
  const runs = await reader.list('plan');
  const plans = runs.length > 0 ? await loadPlans() : [];
  const known = runs.flatMap((run) =>
    plans.filter(({ id }) => id === run.planId).map((plan) => ({ run, plan })),
  );
  return Promise.all(
    known.map(async ({ run, plan }) => {
      // Only the ids are needed, and they carry the day.
      const [{ days = '' } = {}] = await reader.sql.all<{ days?: string }>(
        "SELECT coalesce(group_concat(substr(id, ?)), '') AS days FROM record WHERE table_name = 'completion' AND id > ? AND id < ? AND deleted = 0",
        [dayId(run.id, '').length + 1, dayId(run.id, ''), `${dayId(run.id, '')}~`],
      );
      const done = new Set(days.match(/\d+/g)?.map(Number));
      const nextDay = [...plan.days.keys()].find((day) => day >= run.firstDay && !done.has(day));
      return { run, plan, daysDone: [...done], nextDay };
    }),
  );
}

export function dateOfDay({ run }: PlanRun, day: number): LocalDate {
  return addDays(run.startDate, day);
}

/** How many days ago the next reading fell due: 0 if it is today's, and less if it is yet to come. */
export function daysWaiting(planRun: PlanRun, today: LocalDate): number {
  return planRun.nextDay === undefined ? -Infinity : daysBetween(dateOfDay(planRun, planRun.nextDay), today);
}

/** Begins a run whose `firstDay` falls on `date`, and returns its id. */
export async function startPlan(
  { store, newId, now }: Client,
  planId: string,
  date: LocalDate,
  firstDay: number,
): Promise<string> {
  const run = {
    id: newId(),
    planId,
    firstDay,
    startDate: addDays(date, -firstDay),
    createdAt: new Date(now()).toISOString(),
  };
  await store.write((transaction) => transaction.put('plan', run));
  return run.id;
}

/** Returns the XP earned. Today's own Scripture card stays as it is. */
export function markPlanDay(store: Store, runId: string, day: number, openedAt?: number): Promise<number> {
  return store.write(async (transaction) => {
    await transaction.put('completion', { id: dayId(runId, day) });
    return logActivity(transaction, { type: 'scripture', refId: dayId(runId, day), openedAt });
  });
}

export function unmarkPlanDay(store: Store, runId: string, day: number): Promise<void> {
  return store.write((transaction) => transaction.remove('completion', dayId(runId, day)));
}

/** Moves the schedule so that the next reading is today's. Nothing is skipped. */
export function catchUp(store: Store, { run, nextDay = 0 }: PlanRun, today: LocalDate): Promise<void> {
  return store.write((transaction) =>
    transaction.put('plan', { id: run.id, startDate: addDays(today, -nextDay) }),
  );
}

export function stopPlan(store: Store, runId: string): Promise<void> {
  return store.write((transaction) => transaction.remove('plan', runId));
}
