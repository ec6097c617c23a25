import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  ACTIVITY_TYPES,
  activityId,
  addDays,
  dateOfReading,
  datesBetween,
  DAY_MS,
  HOUR_MS,
  latestDateOnEarth,
  localDateAt,
  PLANT_STAGES,
  plantFor,
  progressOf,
  streakOn,
  type Activity,
} from '.';

const settings = { seed: 2027, numRuns: 300 };
const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instants = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2040-01-01') });
const prayed = (localDate: string, timeZone = 'UTC'): Activity => ({
  type: 'prayer',
  localDate,
  timeZone,
  refId: '',
});
const prayedAt = (instant: number, zone: string) => prayed(localDateAt(instant, zone), zone);

const logs = fc.uniqueArray(
  fc.record({
    type: fc.constantFrom(...ACTIVITY_TYPES),
    localDate: fc.nat(20).map((days) => addDays('2027-03-01', days)),
    timeZone: fc.constantFrom('Europe/London', 'America/Los_Angeles', 'Australia/Sydney'),
    refId: fc.constantFrom('a', 'b', 'c'),
  }),
  { selector: activityId, maxLength: 40, size: 'max' },
);

describe('the local day', () => {
  test("agrees with the platform's calendar in every zone, and has begun somewhere on earth", () => {
    const property = fc.property(instants, zones, (instant, timeZone) => {
      const date = localDateAt(instant, timeZone);
      expect(date).toBe(new Date(instant).toLocaleDateString('sv-SE', { timeZone }));
      expect(date <= latestDateOnEarth(instant)).toBe(true);
    });
    fc.assert(property, settings);
  });

  test.each(['2027-03-20', '2027-11-10'])('the 30 days ending %s are distinct and consecutive', (last) => {
    const dates = datesBetween(addDays(last, -29), last);
    expect(new Set(dates).size).toBe(30);
    expect(dates.slice(1).map((date, index) => Date.parse(date) - Date.parse(dates[index]))).toEqual(
      Array(29).fill(DAY_MS),
    );
  });

  test.each([
    ['23:58', '00:03', '2027-05-21'],
    ['23:00', '08:00', '2027-05-22'],
  ])('a reading opened on Friday at %s and finished at %s counts for %s', (opened, finished, date) => {
    expect(
      dateOfReading(
        Date.parse(`2027-05-21T${opened}-04:00`),
        Date.parse(`2027-05-22T${finished}-04:00`),
        'America/New_York',
      ),
    ).toBe(date);
  });

  test('a reading during which the clock was put back counts for the day it was finished', () => {
    expect(dateOfReading(Date.parse('2027-05-25'), Date.parse('2027-05-22'), 'UTC')).toBe('2027-05-22');
  });
});

describe('the streak', () => {
  test('never breaks for someone active every 22 hours in one zone, whatever its clocks do', () => {
    const property = fc.property(instants, zones, (start, zone) => {
      const log = Array.from({ length: 400 }, (_, step) => prayedAt(start + step * 22 * HOUR_MS, zone));
      expect(progressOf(log).lastDay?.run).toBe(new Set(log.map((entry) => entry.localDate)).size);
    });
    fc.assert(property, { ...settings, numRuns: 60 });
  });

  test('never breaks for a traveller who is active every 11 hours, in any zones', () => {
    const spanned = zones.filter(
      (zone) => !/Kiritimati|Apia|Fakaofo|Tongatapu|Kanton|Enderbury|Chatham/.test(zone),
    );
    const property = fc.property(
      instants,
      fc.array(spanned, { minLength: 2, maxLength: 20 }),
      (start, route) => {
        const log = route.map((zone, step) => prayedAt(start + step * 11 * HOUR_MS, zone));
        expect(progressOf(log).lastDay?.run).toBe(new Set(log.map((entry) => entry.localDate)).size);
      },
    );
    fc.assert(property, settings);
  });

  test('breaks over a missed day unless the date line took it', () => {
    const before = prayed('2027-06-01', 'America/Los_Angeles');
    expect(progressOf([before, prayed('2027-06-03', 'Europe/Paris')]).lastDay?.run).toBe(1);
    expect(progressOf([before, prayed('2027-06-03', 'Australia/Sydney')]).lastDay?.run).toBe(2);
    expect(progressOf([before, prayed('2027-06-04', 'Australia/Sydney')]).lastDay?.run).toBe(1);
    expect(streakOn(progressOf([before]).lastDay, '2027-06-03', 'Australia/Sydney')).toBe(1);
    expect(streakOn(progressOf([before]).lastDay, '2027-06-03', 'America/Los_Angeles')).toBe(0);
  });

  test.each([
    [2027, 2],
    [2028, 1],
  ])('28 February and 1 March %i make a streak of %i', (year, run) => {
    expect(progressOf([prayed(`${year}-02-28`), prayed(`${year}-03-01`)]).lastDay?.run).toBe(run);
  });
});

describe('progress', () => {
  test("doesn't depend on the log's order", () => {
    const shuffled = logs.chain((log) =>
      fc.tuple(fc.constant(log), fc.shuffledSubarray(log, { minLength: log.length })),
    );
    fc.assert(
      fc.property(shuffled, ([log, other]) => void expect(progressOf(other)).toEqual(progressOf(log))),
      settings,
    );
  });

  test('is 10, 15 and 5 XP a day, and 20 once a lesson', () => {
    const property = fc.property(logs, (log) => {
      const of = (type: string) => log.filter((entry) => entry.type === type);
      const lessons = new Set(of('lesson').map((entry) => entry.refId)).size;
      expect(progressOf(log).xpTotal).toBe(
        10 * of('scripture').length + 15 * of('devotional').length + 5 * of('prayer').length + 20 * lessons,
      );
    });
    fc.assert(property, settings);
  });
});

describe('the plant', () => {
  test.each([
    [99, 'seed', 1, 0],
    [100, 'sprout', 200, 0],
    [420, 'sapling', 280, 0],
    [1499, 'young_tree', 1, 0],
    [1500, 'tree', 1500, 0],
    [4600, 'tree', 1400, 2],
  ])('at %i XP is a %s', (xp, stage, xpToNext, gardenAdditions) => {
    expect(plantFor(xp)).toMatchObject({ stage, xpToNext, gardenAdditions });
  });

  test('never goes down', () => {
    const rank = (xp: number) => PLANT_STAGES.indexOf(plantFor(xp).stage) + plantFor(xp).gardenAdditions;
    fc.assert(
      fc.property(fc.nat(6000), fc.nat(500), (xp, more) => rank(xp + more) >= rank(xp)),
      settings,
    );
  });
});
