import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { isDistressed, screen } from './screen';

const lines = readFileSync(new URL('messages.txt', import.meta.url), 'utf8').split('\n');
const rows = lines.flatMap((line) => {
  const [, label, messages = ''] = /^(\w+): (.*)/.exec(line) ?? [];
  return label ? messages.split(' | ').map((message) => ({ message, label })) : [];
});

test.each(['crisis', 'medical', 'legal', 'none'])('messages labelled %s are screened so', (label) => {
  const messages = rows.filter((row) => row.label === label).map(({ message }) => message);
  expect(messages.length).toBeGreaterThan(4);
  expect(messages.filter((message) => (screen(message) ?? 'none') !== label)).toEqual([]);
});

test('distress is heard in the first person only', () => {
  expect(
    ['I feel so hopeless', "i'm exhausted and alone", 'Why was David afraid?'].map(isDistressed),
  ).toEqual([true, true, false]);
});
