import { z } from 'zod';

export const PACKAGES = ['weekly', 'monthly', 'annual'] as const;
export type Package = (typeof PACKAGES)[number];

export const verifyRequestSchema = z.object({
  store: z.enum(['apple', 'google', 'local']),
  package: z.enum(PACKAGES),
  /** Apple's signed transaction, or Google's purchase token. The local store needs none. */
  token: z
    .string()
    .regex(/^[\w.-]{1,20000}$/, "That isn't a store's token.")
    .optional(),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const subscriptionSchema = z.object({
  isPremium: z.boolean(),
  expiresAt: z.string().nullable(),
  /** Whether this server has the stand-in store, as it does only in local mode. */
  hasLocalStore: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;
