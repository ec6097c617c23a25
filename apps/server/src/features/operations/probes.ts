import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app-type';

export function probeRoutes(app: App, { db }: Context): void {
  const config = { access: 'public', rateLimit: false } as const;
  const response = { 200: z.object({ status: z.literal('ok') }) };

  app.get('/health', { config, schema: { summary: 'Whether the process runs', response } }, async () => ({
    status: 'ok' as const,
  }));

  app.get('/ready', { config, schema: { summary: 'Whether the database answers', response } }, async () => {
    await sql`select 1 from server_state limit 1`.execute(db);
    return { status: 'ok' as const };
  });
}
