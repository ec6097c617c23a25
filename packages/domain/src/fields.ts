import { z } from 'zod';
import { isTimeZone } from './day';

export const instantSchema = z.iso.datetime({ error: 'Use an ISO 8601 time in UTC.' }).max(40);

export const localDateSchema = z.iso.date({ error: 'Use a real date, as YYYY-MM-DD.' });

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Use an IANA time zone, such as Europe/London.');

export const idSchema = z
  .string()
  .regex(/^[\x20-\x7e]{1,200}$/, 'An id is 1 to 200 printable ASCII characters.');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .pipe(
    z.email({
      pattern: /^[^\s@,;<>"\p{C}]+@[^\s@,;<>"\p{C}]+\.[^\s@,;<>".\p{C}]+$/u,
      error: 'Enter an email address, such as name@example.com.',
    }),
  );

export const passwordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(128, 'Use at most 128 characters.');

export function textSchema(max: number): z.ZodString {
  return z.string().max(max, `Use at most ${max.toLocaleString('en-US')} characters.`);
}

export function requiredTextSchema(max: number, whenBlank: string): z.ZodString {
  return textSchema(max).regex(/\S/, whenBlank);
}

/** A failed check in one line, naming the first few fields at fault. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.').slice(0, 80)}: ${message}` : message))
    .join('; ');
}
