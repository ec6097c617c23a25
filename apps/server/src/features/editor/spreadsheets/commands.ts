import { readFile, stat, writeFile } from 'node:fs/promises';
import { daysQuerySchema } from '@devotional/domain';
import type { Cli } from '../../../context';
import { HttpError } from '../../../http/errors';
import { OperatorError } from '../../../operator-error';
import { FILE_LIMIT_BYTES } from './sheet';

async function readSpreadsheet(file: string): Promise<Buffer> {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new OperatorError(`There is no file ${file}.`);
  if (found.size > FILE_LIMIT_BYTES)
    throw new OperatorError('A file may be at most 10 MB. Nothing was imported.');
  return readFile(file);
}

export function spreadsheetCommands({ group, print, withContext }: Cli): void {
  const content = group('content', 'work with devotionals, paths and notes');
  content
    .command('import <file>')
    .description('publish the devotionals of a CSV or xlsx file, all or none')
    .action(async (file: string) => {
      const bytes = await readSpreadsheet(file);
      const { importPlan } = await import('./transfer');
      await withContext(async (context) => {
        const { published, unchanged } = await importPlan(context, bytes, null).catch((error: unknown) => {
          throw error instanceof HttpError ? new OperatorError(error.message) : error;
        });
        print(`Devotionals published: ${published}. Unchanged: ${unchanged}.`);
      });
    });

  content
    .command('export <file>')
    .description('write what members read on each date to a .csv or .xlsx file')
    .requiredOption('--from <date>', 'the first date, as YYYY-MM-DD')
    .requiredOption('--to <date>', 'the last date')
    .action(async (file: string, options: unknown) => {
      const { data: range, error } = daysQuerySchema.safeParse(options);
      if (!range) throw new OperatorError(`--from and --to: ${error.issues[0]?.message}`);
      const format = (['csv', 'xlsx'] as const).find((ending) => file.toLowerCase().endsWith(`.${ending}`));
      if (!format) throw new OperatorError('Name a file that ends in .csv or .xlsx.');
      const { exportPlan } = await import('./transfer');
      await withContext(async (context) => writeFile(file, await exportPlan(context, { ...range, format })));
      print(`Wrote ${file}.`);
    });
}
