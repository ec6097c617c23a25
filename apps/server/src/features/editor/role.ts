import type { Cli } from '../../context';
import { requireUserId } from '../../db/accounts';
import type { Database } from '../../db/schema';
import { HttpError } from '../../http/errors';

/** Looked up on every request, so that revoking the role takes effect at once. */
export async function requireEditor(db: Database, userId: string): Promise<void> {
  const role = await db
    .selectFrom('editor_role')
    .select('user_id')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (!role)
    throw new HttpError(
      403,
      'not_an_editor',
      'This account is not an editor’s. Ask whoever runs the server.',
    );
}

export function roleCommands({ group, print, withContext }: Cli): void {
  const editor = group('editor', 'say who may use the back office');
  editor
    .command('grant <email>')
    .description('make a member an editor')
    .action((email: string) =>
      withContext(async ({ db }) => {
        await db
          .insertInto('editor_role')
          .values({ user_id: await requireUserId(db, email) })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        print(`${email} is an editor, and can sign in at /editor.`);
      }),
    );
  editor
    .command('revoke <email>')
    .description('take the role away; what the editor published stays')
    .action((email: string) =>
      withContext(async ({ db }) => {
        await db
          .deleteFrom('editor_role')
          .where('user_id', '=', await requireUserId(db, email))
          .execute();
        print(`${email} is not an editor.`);
      }),
    );
  editor
    .command('list')
    .description('list the editors')
    .action(() =>
      withContext(async ({ db }) => {
        const editors = await db
          .selectFrom('editor_role')
          .innerJoin('account', 'account.user_id', 'editor_role.user_id')
          .select('email')
          .where('deletion_requested_at', 'is', null)
          .orderBy('email')
          .execute();
        print(editors.map(({ email }) => email).join('\n') || 'There are no editors.');
      }),
    );
}
