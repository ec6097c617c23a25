import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stampEdit, supersedes, type SyncRecord } from '.';

const stamps = fc.constantFrom(
  '2027-01-01T00:00:00Z',
  '2027-01-01T00:00:00.000Z',
  '2027-01-01T00:00:00.001Z',
);
const versions = fc.oneof(
  fc.record({ id: fc.constant('a'), updatedAt: stamps, createdAt: stamps, text: fc.constantFrom('x', 'y') }),
  fc.record({ id: fc.constant('a'), updatedAt: stamps, createdAt: stamps, deleted: fc.constant(true) }),
);

test.each(['note', 'activity', 'conversation'])('versions of a %s end the same in any order', (table) => {
  const settle = (all: SyncRecord[]) =>
    all.reduce((kept, next) => (supersedes(table, next, kept) ? next : kept));
  const property = fc.property(fc.array(versions, { minLength: 1 }), (all) => {
    expect(settle([...all].reverse())).toEqual(settle(all));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("a version doesn't replace itself, however its fields are ordered", () => {
  const updatedAt = '2027-01-01T00:00:00.000Z';
  expect(supersedes('note', { id: 'a', text: 'x', updatedAt }, { updatedAt, text: 'x', id: 'a' })).toBe(
    false,
  );
  expect(supersedes('note', { updatedAt, text: 'x', id: 'a' }, { id: 'a', text: 'x', updatedAt })).toBe(
    false,
  );
});

test('an edit replaces a version from a clock that runs ahead', () => {
  const now = Date.parse('2027-01-01');
  expect(stampEdit(now, { id: 'a', updatedAt: '2031-01-01T00:00:00.000Z' })).toBe('2031-01-01T00:00:00.001Z');
  expect(stampEdit(now, undefined)).toBe('2027-01-01T00:00:00.000Z');
});
