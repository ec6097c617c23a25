import { DAY_MS, loginRequestSchema } from '@devotional/domain';
import { z } from 'zod';
import type { Context } from '../../context';
import { purgeAccounts } from '../../db/accounts';
import type { App } from '../../http/app-type';
import { serveFormPage } from '../../http/form-page';

const PURGE_AFTER_DAYS = 7;

/** Access ends at once. Sessions stay until the purge, so that each device's refresh learns why. */
export async function requestDeletion({ db, now }: Context, userId: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('account')
      .set({ deletion_requested_at: now() })
      .where('user_id', '=', userId)
      .where('deletion_requested_at', 'is', null)
      .execute();
    await transaction.deleteFrom('password_reset').where('user_id', '=', userId).execute();
  });
}

export async function purgeDeletedAccounts({ db, now }: Context): Promise<void> {
  const due = await db
    .selectFrom('account')
    .select('user_id')
    .where('deletion_requested_at', '<=', now() - PURGE_AFTER_DAYS * DAY_MS)
    .execute();
  await purgeAccounts(
    db,
    due.map((account) => account.user_id),
  );
}

export function deletionPage(app: App, context: Context): Promise<void> {
  return serveFormPage(app, {
    url: '/delete-account',
    title: 'Delete your account and data',
    paragraphs: [
      `You are signed out on every device at once. Your account, prayers, notes, progress and chats are erased
       after ${PURGE_AFTER_DAYS} days, and from backups within 30. This cannot be undone.`,
      'A subscription goes on billing until you cancel it in the App Store or Google Play.',
      'If you have forgotten your password, <a href="/">reset it</a> first.',
    ],
    fields: [
      {
        name: 'email',
        label: 'Email',
        attributes: 'inputmode="email" autocomplete="email" autocapitalize="none"',
      },
      { name: 'password', label: 'Password', attributes: 'type="password" autocomplete="current-password"' },
      { name: 'confirmation', label: 'Type DELETE to confirm', attributes: 'autocomplete="off"' },
    ],
    button: 'Delete my account and data',
    schema: loginRequestSchema.extend({
      confirmation: z.string('Type DELETE to confirm.').regex(/^\s*delete\s*$/i, 'Type DELETE to confirm.'),
    }),
    async submit({ email, password }, request) {
      const { userId } = await context.credentials.check(email, password, request.ip);
      await requestDeletion(context, userId);
      return `Your account is scheduled for deletion. Its data will be erased in ${PURGE_AFTER_DAYS} days.`;
    },
  });
}
