import {
  checkChange,
  declarationOf,
  isDeletion,
  type Account,
  type Change,
  type TableName,
} from '@devotional/domain';
import { borrowProgress } from '../practice/progress';
import { NAMED_ROWS, rowNames, type Transaction } from '../store/transaction';
import { applyChanges, keepAsEarlierVersion } from './apply';
import { queueEverything } from './outbox';

export const CURSOR_KEY = 'sync-cursor';

/** Set from sign-in until the account's history has all arrived. Nothing is pushed before then. */
export const JOINING_KEY = 'joining';

/** Brings a guest's history, if any, into an account. The account's profile wins. */
export async function joinAccount(transaction: Transaction, account: Account): Promise<void> {
  // What a guest deleted was never in the account, so it must not delete anything there.
  await transaction.sql
    .exec(`DELETE FROM outbox WHERE (table_name, id) IN (SELECT table_name, id FROM record WHERE deleted);
                              DELETE FROM record WHERE deleted;`);
  if (account.profileRecord) {
    await transaction.sql.run("DELETE FROM record WHERE table_name = 'profile'", []);
    await applyChanges(transaction, [{ table: 'profile', record: account.profileRecord }]);
  }
  await borrowProgress(transaction, account.progress);
  await transaction.setValue(JOINING_KEY, true);
}

/** The same email has a new account, as after a restore from an old backup: it gets all that the device has. */
export async function adoptRecords(transaction: Transaction): Promise<void> {
  await transaction.setValue(CURSOR_KEY, null);
  await queueEverything(transaction);
}

/** Applies a page of the account's history. Notes that share an id with the guest's keep both texts. */
export async function applyWhileJoining(transaction: Transaction, changes: Change[]): Promise<void> {
  const notes = changes.filter(({ table }) => declarationOf(table)?.writing?.includes('text'));
  const ours = (await transaction.rows(notes)).filter((row) => row.writtenHere);
  await transaction.sql.run(`DELETE FROM record WHERE ${NAMED_ROWS}`, [rowNames(ours)]);
  await applyChanges(transaction, changes);

  for (const { table, record } of ours) {
    const theirs = notes.find((note) => note.table === table && note.record.id === record.id)?.record;
    const accountText = theirs && !isDeletion(theirs) ? String(theirs.text) : '';
    if (accountText.includes(String(record.text))) continue;
    const joined = { ...record, text: [accountText, record.text].filter(Boolean).join('\n\n') };
    if (checkChange(table, joined, transaction.now).ok) await transaction.put(table as TableName, joined);
    else await keepAsEarlierVersion(transaction, table, record);
  }
}
