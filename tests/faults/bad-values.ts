import fc from 'fast-check';

export interface JsonSchema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  const?: unknown;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  minLength?: number;
  maxLength?: number;
}

const AWKWARD_TEXT = [
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  '\ud800',
  '🙏',
  "'; --",
  '%',
  '../..',
  '__proto__',
  'constructor',
  'x'.repeat(5000),
];
const AWKWARD_DATES = [
  '0000-01-01',
  '0099-12-31',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
];

const badValue = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...AWKWARD_TEXT, ...AWKWARD_DATES) },
  fc.constantFrom(null, true, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, [], {}, { toString: 1 }, { length: 1e9 }),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 3 }),
);

const BY_FORMAT: Record<string, fc.Arbitrary<string>> = {
  date: fc.constantFrom('2026-03-01', '2026-04-05'),
  'date-time': fc.constantFrom('2026-03-01T08:00:00Z', '2026-04-05T08:00:00.000Z'),
  uuid: fc.uuid({ version: 4 }),
};

function goodText({ format, minLength = 0 }: JsonSchema, name: string): fc.Arbitrary<string> {
  if (/email/i.test(name)) return fc.constant('someone@example.com');
  if (/zone/i.test(name)) return fc.constant('Europe/London');
  return (
    BY_FORMAT[format ?? ''] ?? fc.constantFrom('a', 'John 3:16').map((text) => text.padEnd(minLength, 'a'))
  );
}

function goodShape(schema: JsonSchema, name: string): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => goodShape(choice, name)));
  if (schema.enum ?? 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {});
      return fc.record(
        Object.fromEntries(fields.map(([field, shape]) => [field, nearlyValid(shape, field)])),
      );
    }
    case 'array':
      return fc.array(nearlyValid(schema.items ?? {}, name), { maxLength: 3 });
    case 'string':
      return goodText(schema, name);
    case 'integer':
    case 'number':
      return fc.nat(3);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Mostly what the schema asks for, so that the odd bad part gets past the first check and reaches a handler. */
export function nearlyValid(schema: JsonSchema, name = ''): fc.Arbitrary<unknown> {
  return fc.oneof(
    { weight: 12, arbitrary: goodShape(schema, name) },
    { weight: 3, arbitrary: badValue },
    fc.constantFrom(undefined, 'x'.repeat(Math.min(schema.maxLength ?? 0, 50_000) + 1)),
  );
}
