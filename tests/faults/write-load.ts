import { expect } from 'vitest';
import { prayer, type Member } from '../support/api';

const PUSH_SIZE = 5;

/** `FAULTS=full` runs the counts that the docs report. */
export const FULL = process.env.FAULTS === 'full';

/** A device that pushes numbered batches, and holds the server to what it acknowledged. */
export class Writer {
  readonly acknowledged = new Set<string>();
  private readonly pulled = new Map<string, Set<string>>();
  private sent = 0;
  private cursor = '';

  constructor(
    readonly member: Member,
    private readonly name = 'push',
  ) {}

  /** Resolves with the answer, or with nothing when the connection failed. */
  async push(body = 'Today.') {
    const batch = `${this.name}${this.sent++}`;
    const changes = Array.from({ length: PUSH_SIZE }, (_, index) => prayer(`${batch}/${index}`, { body }));
    const answer = await this.member.push(...changes).catch(() => undefined);
    if (answer?.status === 200) this.acknowledged.add(batch);
    return answer;
  }

  async pushUntilRefused(body?: string) {
    for (;;) {
      const answer = await this.push(body);
      if (answer?.status !== 200) return answer;
    }
  }

  /** Pulls on from its cursor, and then afresh: neither may lack an acknowledged push or hold half of one. */
  async check() {
    const page = await this.member.pullAll(this.cursor);
    this.cursor = page.cursor;
    expect(page.reset).toBe(false);
    for (const { record } of page.changes) {
      const batch = record.id.split('/')[0]!;
      this.pulled.set(batch, (this.pulled.get(batch) ?? new Set<string>()).add(record.id));
    }
    expect([...this.acknowledged].filter((batch) => !this.pulled.has(batch))).toEqual([]);
    expect([...this.pulled.values()].filter((ids) => ids.size !== PUSH_SIZE)).toEqual([]);
    expect((await this.member.pullAll()).changes.length).toBe(this.pulled.size * PUSH_SIZE);
  }
}
