import { passwordSchema } from '@devotional/domain';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app-type';
import { serveFormPage } from '../../http/form-page';

export function resetPage(app: App, { credentials }: Context): Promise<void> {
  return serveFormPage(app, {
    url: '/reset-password',
    title: 'Set a new password',
    paragraphs: [
      'Use at least 8 characters. Your devices will ask for it, and keep all that you have written.',
    ],
    fields: [
      {
        name: 'password',
        label: 'New password',
        attributes: 'type="password" autocomplete="new-password" minlength="8"',
      },
    ],
    button: 'Set password',
    schema: z.object({
      token: z.string('This link is not complete. Open it again from the email.'),
      password: passwordSchema,
    }),
    async submit({ token, password }, request) {
      await credentials.finishReset(token, password, request.ip);
      return 'Your password is set. Open the app and sign in, or <a href="/">sign in here</a>.';
    },
  });
}
