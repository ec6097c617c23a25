import {
  changePasswordRequestSchema,
  forgotPasswordRequestSchema,
  HOUR_MS,
  loginRequestSchema,
  refreshRequestSchema,
  registerRequestSchema,
  resetPasswordRequestSchema,
  tokensSchema,
} from '@devotional/domain';
import type { Context } from '../../context';
import type { App } from '../../http/app-type';
import { HttpError, unauthorized } from '../../http/errors';
import { NO_BODY } from '../../http/json';
import type { Mail } from '../../mailer';

// For one network address, which a whole church may share.
const SIGN_UPS = { access: 'public', rateLimit: { max: 1000, timeWindow: HOUR_MS } } as const;
const SIGN_INS = { access: 'public', rateLimit: { max: 600 } } as const;
const RESETS = { access: 'public', rateLimit: { max: 200, timeWindow: HOUR_MS } } as const;
const REFRESHES = { access: 'public' } as const;

function resetMail(to: string, link: string): Mail {
  return {
    to,
    subject: 'Set a new password',
    text: [
      'To set a new password for your account, open this link within an hour:',
      link,
      'If you did not ask for this, ignore it. Your password has not changed.',
    ].join('\n\n'),
  };
}

export function authRoutes(app: App, { credentials, sessions, mailer, settings }: Context): void {
  const response = { 200: tokensSchema };

  app.post(
    '/auth/register',
    { config: SIGN_UPS, schema: { summary: 'Create an account', body: registerRequestSchema, response } },
    async ({ body: { email, password, consent }, ip }) => {
      if (consent === false) {
        throw new HttpError(
          400,
          'invalid_request',
          'An account needs your consent to storing what you write.',
        );
      }
      const { userId, passwordHash } = await credentials.register(email, password, consent === true, ip);
      return sessions.start(userId, passwordHash);
    },
  );

  app.post(
    '/auth/login',
    { config: SIGN_INS, schema: { summary: 'Sign in', body: loginRequestSchema, response } },
    async ({ body, ip }) => {
      const { userId, passwordHash } = await credentials.check(body.email, body.password, ip);
      return sessions.start(userId, passwordHash);
    },
  );

  app.post(
    '/auth/refresh',
    { config: REFRESHES, schema: { summary: 'Get new tokens', body: refreshRequestSchema, response } },
    ({ body }) => sessions.refresh(body.refreshToken),
  );

  app.post(
    '/auth/logout',
    {
      config: REFRESHES,
      schema: { summary: 'End a session', body: refreshRequestSchema, response: { 204: NO_BODY } },
    },
    async ({ body }, reply) => {
      await sessions.end(body.refreshToken);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/forgot-password',
    {
      config: RESETS,
      schema: { summary: 'Mail a reset link', body: forgotPasswordRequestSchema, response: { 202: NO_BODY } },
    },
    async ({ body, host }, reply) => {
      const token = await credentials.startReset(body.email);
      // Local mode has already held the host to this machine.
      const origin = settings.PUBLIC_URL ?? `http://${host}`;
      if (token) mailer.send(resetMail(body.email, `${origin}/reset-password?token=${token}`));
      return reply.code(202).send();
    },
  );

  app.post(
    '/auth/reset-password',
    {
      config: RESETS,
      schema: {
        summary: "Set a password with a reset link's token, and end every session",
        body: resetPasswordRequestSchema,
        response: { 204: NO_BODY },
      },
    },
    async ({ body, ip }, reply) => {
      await credentials.finishReset(body.token, body.password, ip);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/change-password',
    {
      schema: {
        summary: 'Change the password, and end every other session',
        body: changePasswordRequestSchema,
        response: { 204: NO_BODY },
      },
    },
    async ({ session, body, ip }, reply) => {
      if (!session) throw unauthorized();
      await credentials.change(session, body.currentPassword, body.password, ip);
      return reply.code(204).send();
    },
  );
}
