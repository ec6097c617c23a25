import { z } from 'zod';

export const errorReplySchema = z.object({ error: z.string(), message: z.string() });

/** The specification's fixed messages, which both sides must spell alike. */
export const MESSAGES = {
  invalidCredentials: 'Wrong email or password',
  offline: 'No connection, try again',
  serverSilent: "Can't sign in right now",
  accountDeleted: 'account scheduled for deletion',
};
