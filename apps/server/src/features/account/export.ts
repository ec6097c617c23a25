import { Readable } from 'node:stream';
import { accountSchema, TABLE_NAMES } from '@devotional/domain';
import { z } from 'zod';
import type { Context } from '../../context';
import { readTable } from '../../db/records';
import type { Database } from '../../db/schema';
import { readAccount } from './summary';

export const exportSchema = z.object({
  exportedAt: z.string(),
  account: accountSchema.extend({ consentedAt: z.string().nullable() }),
  records: z.record(z.string(), z.array(z.looseObject({ id: z.string() }))).describe('By table'),
});

async function* spellExport(db: Database, userId: string, head: object): AsyncGenerator<string> {
  yield `${JSON.stringify(head).slice(0, -1)},"records":{`;
  for (const [index, table] of TABLE_NAMES.entries()) {
    yield `${index > 0 ? ',' : ''}"${table}":[`;
    let separator = '';
    for await (const records of readTable(db, userId, table)) {
      if (records.length === 0) continue;
      yield separator + JSON.stringify(records).slice(1, -1);
      separator = ',';
    }
    yield ']';
  }
  yield '}}';
}

/** Streamed, so that a long history never sits in memory. */
export async function openExport(context: Context, userId: string): Promise<Readable> {
  const head = {
    exportedAt: new Date(context.now()).toISOString(),
    account: await readAccount(context, userId),
  };
  return Readable.from(spellExport(context.db, userId, head), { objectMode: false });
}
