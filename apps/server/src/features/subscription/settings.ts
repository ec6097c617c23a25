import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { parseIfGiven, type Environment } from '../../settings';

const fileSchema = z.string('Name a file.').transform((path, check) => {
  try {
    return readFileSync(path.trim());
  } catch {
    check.addIssue({ code: 'custom', message: `Cannot read ${path}.` });
    return z.NEVER;
  }
});

const appleSchema = z.object({
  APPLE_APP_ID: z.coerce.number("Use the app's numeric Apple ID.").int(),
  APPLE_ROOT_CERTIFICATES: z
    .string("List the files of Apple's root certificates.")
    .transform((list) => list.split(','))
    .pipe(z.array(fileSchema)),
  APPLE_ISSUER_ID: z.string('Give the issuer id of the In-App Purchase key.'),
  APPLE_KEY_ID: z.string('Give the id of the In-App Purchase key.'),
  APPLE_KEY_FILE: fileSchema,
  APPLE_ONLINE_CHECKS: z.stringbool('Use on or off.').default(true),
  APPLE_API_URL: z.url().optional(),
});

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

const googleSchema = z.object({
  GOOGLE_SERVICE_ACCOUNT_FILE: fileSchema.transform((file, check) => {
    try {
      return serviceAccountSchema.parse(JSON.parse(file.toString()));
    } catch {
      check.addIssue({ code: 'custom', message: "This isn't a service account's JSON key." });
      return z.NEVER;
    }
  }),
  GOOGLE_PUSH_EMAIL: z.email('Give the service account as which Pub/Sub pushes.'),
  GOOGLE_PUSH_AUDIENCE: z.string("Give the push subscription's audience."),
  GOOGLE_API_URL: z.url().optional(),
  GOOGLE_KEYS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
});

export type AppleSettings = z.output<typeof appleSchema>;
export type GoogleSettings = z.output<typeof googleSchema>;

export function readStoreSettings(env: Environment): {
  apple: AppleSettings | null;
  google: GoogleSettings | null;
} {
  return { apple: parseIfGiven(appleSchema, env), google: parseIfGiven(googleSchema, env) };
}
