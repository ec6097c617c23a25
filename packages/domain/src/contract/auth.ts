import { z } from 'zod';
import { emailSchema, passwordSchema } from '../fields';

const tokenSchema = z.string().min(1).max(512);

/** Any password may be tried: one that is too short is simply wrong. */
const attemptedPasswordSchema = z
  .string()
  .min(1, 'Enter your password.')
  .max(128, 'Use at most 128 characters.');

export const loginRequestSchema = z.object({ email: emailSchema, password: attemptedPasswordSchema });

export const registerRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  /** The member agreed to the storing of data that shows religious belief. */
  consent: z.boolean().optional(),
});

export const refreshRequestSchema = z.object({ refreshToken: tokenSchema });
export const forgotPasswordRequestSchema = z.object({ email: emailSchema });
export const resetPasswordRequestSchema = z.object({ token: tokenSchema, password: passwordSchema });

/** `POST /auth/change-password` ends every other session and answers 204. */
export const changePasswordRequestSchema = z.object({
  currentPassword: attemptedPasswordSchema,
  password: passwordSchema,
});

export const tokensSchema = z.object({ userId: z.uuid(), accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;
