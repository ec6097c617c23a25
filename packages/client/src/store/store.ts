import { Mutex } from 'async-mutex';
import { migrate } from './migrations';
import { Reader } from './reader';
import { inTransaction, type Sql } from './sql';
import { Transaction } from './transaction';

/** Values under this prefix belong to the device, and outlive a sign-out. */
export const DEVICE_PREFIX = 'device:';

/** The topic of a change that touches everything. */
export const EVERYTHING = '*';

type Listener = (topics: ReadonlySet<string>) => void;

/** The device's copy. All access takes turns, since expo-sqlite mixes overlapping transactions. */
export class Store extends Reader {
  private readonly listeners = new Set<Listener>();

  private constructor(
    private readonly connection: Sql,
    private readonly turns: Mutex,
    private readonly clock: () => number,
  ) {
    super({ all: (statement, values) => turns.runExclusive(() => connection.all(statement, values)) });
  }

  static async open(connection: Sql, clock: () => number): Promise<Store> {
    await migrate(connection);
    return new Store(connection, new Mutex(), clock);
  }

  /** Inside `work`, read through the transaction: the store itself would wait for it for ever. */
  async write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const transaction = new Transaction(this.connection, this.clock());
    const result = await this.turns.runExclusive(() =>
      inTransaction(this.connection, () => work(transaction)),
    );
    if (transaction.topics.size > 0) for (const listener of this.listeners) listener(transaction.topics);
    return result;
  }

  setValue(key: string, value: unknown): Promise<void> {
    return this.write((transaction) => transaction.setValue(key, value));
  }

  /** Removes all that belongs to the member. */
  erase(): Promise<void> {
    return this.write(async ({ sql, topics }) => {
      await sql.exec(`DELETE FROM record; DELETE FROM outbox; DELETE FROM earlier_version;
                      DELETE FROM value WHERE key NOT LIKE '${DEVICE_PREFIX}%';`);
      topics.add(EVERYTHING);
    });
  }

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
