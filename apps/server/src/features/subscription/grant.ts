import { DAY_MS, localDateSchema } from '@devotional/domain';
import type { Cli, Context } from '../../context';
import { requireUserId } from '../../db/accounts';
import { OperatorError } from '../../operator-error';

async function grantPremium({ db }: Context, email: string, until: string): Promise<void> {
  if (!localDateSchema.safeParse(until).success)
    throw new OperatorError('--until: Use a real date, as YYYY-MM-DD.');
  const expiry = { expires_at: Date.parse(until) + DAY_MS };
  await db
    .insertInto('premium_grant')
    .values({ user_id: await requireUserId(db, email), ...expiry })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(expiry))
    .execute();
}

export function grantCommand({ group, print, withContext }: Cli): void {
  group('premium', 'give premium without a purchase')
    .command('grant <email>')
    .description('give a member premium, in place of any earlier grant')
    .requiredOption('--until <date>', 'its last day, as YYYY-MM-DD')
    .action((email: string, { until }: { until: string }) =>
      withContext(async (context) => {
        await grantPremium(context, email, until);
        print(`${email} has premium until the end of ${until}, UTC.`);
      }),
    );
}
