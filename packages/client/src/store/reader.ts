import { TABLES, type RecordOf, type SyncRecord, type TableName } from '@devotional/domain';
import { field } from './migrations';
import type { Sql, SqlValue } from './sql';

export interface Selection {
  /** One value of the table's `groupBy` field. */
  group?: string;
  /** Bounds, both included, on the table's `orderBy` field. */
  from?: string;
  to?: string;
  /** Words that must all occur in the record's writing, in any letter case. */
  matching?: string;
}

export interface Page extends Selection {
  /** Newest first unless this is set. */
  ascending?: boolean;
  /** The last record of the page before. */
  after?: SyncRecord;
  limit?: number;
}

// LIKE folds only ASCII, so each letter becomes a class of its cases.
function globFor(word: string): string {
  const classes = [...word].map((letter) => {
    if ("'’".includes(letter)) return "['’]";
    const cases = [letter.toLowerCase(), letter.toUpperCase()].filter((each) => [...each].length === 1);
    return letter === '^' || letter === ']' ? letter : `[${letter}${cases.join('')}]`;
  });
  return `*${classes.join('')}*`;
}

function conditionFor(table: TableName, page: Page): { where: string; values: SqlValue[] } {
  const { orderBy = 'id', groupBy = 'id', writing = [] } = TABLES[table];
  const order = field(orderBy);
  const clauses = [`table_name = '${table}'`, 'deleted = 0'];
  const values: SqlValue[] = [];
  const require = (clause: string, ...bound: SqlValue[]): void => {
    clauses.push(clause);
    values.push(...bound);
  };
  if (page.group !== undefined) require(`${field(groupBy)} = ?`, page.group);
  if (page.from !== undefined) require(`${order} >= ?`, page.from);
  if (page.to !== undefined) require(`${order} <= ?`, page.to);
  if (page.after) {
    const [beyond, last] = [page.ascending ? '>' : '<', String(page.after[orderBy])];
    require(`${order} ${beyond}= ? AND (${order} ${beyond} ? OR id ${beyond} ?)`, last, last, page.after.id);
  }
  const words = writing.map((name) => `coalesce(${field(name)}, '')`).join(" || ' ' || ");
  for (const word of page.matching?.slice(0, 200).match(/\S+/g) ?? [])
    require(`(${words}) GLOB ?`, globFor(word));
  return { where: clauses.join(' AND '), values };
}

/** Reads the device's copy. Deleted records are never returned. */
export class Reader {
  constructor(readonly sql: Pick<Sql, 'all'>) {}

  /** Runs a query whose rows have a JSON `body`. */
  async bodies<Body>(statement: string, values: SqlValue[]): Promise<Body[]> {
    const rows = await this.sql.all<{ body: string }>(statement, values);
    return rows.map((row) => JSON.parse(row.body) as Body);
  }

  async get<Table extends TableName>(table: Table, id: string): Promise<RecordOf<Table> | null> {
    return (await this.getMany(table, [id]))[0] ?? null;
  }

  getMany<Table extends TableName>(table: Table, ids: string[]): Promise<RecordOf<Table>[]> {
    return this.bodies(
      'SELECT body FROM record WHERE table_name = ? AND id IN (SELECT value FROM json_each(?)) AND deleted = 0',
      [table, JSON.stringify(ids)],
    );
  }

  list<Table extends TableName>(table: Table, page: Page = {}): Promise<RecordOf<Table>[]> {
    const { where, values } = conditionFor(table, page);
    const direction = page.ascending ? 'ASC' : 'DESC';
    const { orderBy } = TABLES[table];
    const order = [...(orderBy ? [field(orderBy)] : []), 'id'].map((key) => `${key} ${direction}`).join(', ');
    return this.bodies(`SELECT body FROM record WHERE ${where} ORDER BY ${order} LIMIT ?`, [
      ...values,
      page.limit ?? -1,
    ]);
  }

  async count(table: TableName, selection: Selection = {}): Promise<number> {
    const { where, values } = conditionFor(table, selection);
    const [row] = await this.sql.all<{ total: number }>(
      `SELECT count(*) AS total FROM record WHERE ${where}`,
      values,
    );
    return row?.total ?? 0;
  }

  /** What was written on this device before another device's version replaced it, latest first. */
  earlierVersions<Table extends TableName>(table: Table, id: string): Promise<RecordOf<Table>[]> {
    return this.bodies(
      'SELECT body FROM earlier_version WHERE table_name = ? AND id = ? ORDER BY rowid DESC',
      [table, id],
    );
  }

  /** A value kept on this device only, such as a draft or a cache. */
  async value<Value>(key: string): Promise<Value | null> {
    return (await this.bodies<Value>('SELECT body FROM value WHERE key = ?', [key]))[0] ?? null;
  }
}
