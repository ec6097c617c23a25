import { errorReplySchema, TABLES } from '@devotional/domain';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { caller, prayer, signUp, type Member } from '../support/api';
import { runCommand } from '../support/command';
import { rawRequest, type RawAnswer } from '../support/raw-request';
import { spawnCappedServer } from '../support/capped-server';
import { createStorage, databases } from '../support/storage';
import { nearlyValid, type JsonSchema } from './bad-values';
import { FULL } from './write-load';

const RUNS = { numRuns: FULL ? 1000 : 12, seed: 1 };

interface Operation {
  method: string;
  path: string;
  security: object[];
  parameters?: { name: string; in: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

async function readOperations(url: string): Promise<Operation[]> {
  const { body } = await caller(url)('GET', '/openapi.json');
  return Object.entries<Record<string, Operation>>(body.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
    })),
  );
}

/** Its path and query, with parameters nearly as the document asks. */
function addresses({ path, parameters = [] }: Operation): fc.Arbitrary<string> {
  return fc.tuple(...parameters.map(({ schema, name }) => nearlyValid(schema, name))).map((values) => {
    const query = new URLSearchParams();
    let address = path;
    parameters.forEach((parameter, index) => {
      const value = values[index];
      const text = typeof value === 'string' ? value : JSON.stringify(value);
      if (parameter.in === 'path')
        address = address.replace(`{${parameter.name}}`, encodeURIComponent(String(Buffer.from(text ?? ''))));
      else if (text !== undefined) query.set(parameter.name, text);
    });
    return `${address}?${query}`;
  });
}

const anyChange = fc.oneof(
  ...Object.entries(TABLES).map(([table, { schema }]) =>
    nearlyValid(z.toJSONSchema(schema, { io: 'input' }) as JsonSchema).map((record) => ({ table, record })),
  ),
);

describe.each(databases)('bad requests on %s', (database) => {
  test(
    'no route of the OpenAPI document fails, and each refusal says why',
    async () => {
      const storage = await createStorage(database);
      onTestFinished(storage.remove);
      const server = await spawnCappedServer({ ...storage.env, LOG_ERROR_MESSAGES: 'on' });
      const bystander = await signUp(server.url);
      await bystander.push(prayer('a'));
      let sent = 0;

      async function send(
        member: Member | null,
        method: string,
        address: string,
        body?: string,
        headers = {},
      ): Promise<RawAnswer> {
        const given = {
          ...(member && { authorization: `Bearer ${member.accessToken}` }),
          ...(body !== undefined && {
            'content-type': 'application/json',
            'content-length': Buffer.byteLength(body),
          }),
          ...headers,
        };
        const answer = await rawRequest(server.url, address, { method, headers: given }, body);
        sent++;
        const request = `${method} ${address} ${body}`.slice(0, 1000);
        expect(
          answer.status,
          `${request}\n${answer.status >= 500 ? server.output().slice(-2000) : ''}`,
        ).toBeLessThan(500);
        if (answer.status >= 400)
          expect(errorReplySchema.parse(JSON.parse(answer.text)).message, request).not.toBe('');
        return answer;
      }

      const operations = await readOperations(server.url);
      expect(operations.map(({ path }) => path)).toContain('/sync/push');
      // An editor, so that the back office's routes are tried beyond their guard.
      async function signUpEditor(): Promise<Member> {
        const editor = await signUp(server.url);
        await runCommand(storage.env, 'editor', 'grant', editor.email);
        return editor;
      }
      let member = await signUpEditor();
      for (const operation of operations) {
        const { method, security, requestBody } = operation;
        const schema = Object.values(requestBody?.content ?? {})[0]?.schema;
        const bodies = schema ? nearlyValid(schema) : fc.constant(undefined);
        // The last route may have ended the member's session.
        if ((await member.refresh()).status !== 200) member = await signUpEditor();

        const path = operation.path.replace(/\{.*?\}/g, '1');
        if (security.length === 1) expect((await send(null, method, path)).status, path).toBe(401);
        if (security.length > 0)
          expect(
            (await send(null, method, path, undefined, { authorization: 'Bearer x.y.z' })).status,
            path,
          ).toBe(401);
        if (schema) {
          const broken = [
            '{"a":',
            '\u0000',
            `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
            `[${'{},'.repeat(60_000)}{}]`,
          ];
          for (const body of broken) await send(member, method, path, body);
          await send(member, method, path, '{}', { 'content-type': 'application/xml' });
          await send(member, method, path, 'not gzip', { 'content-encoding': 'gzip' });
          expect([403, 413], path).toContain(
            (await send(member, method, path, '', { 'content-length': 2 ** 30 })).status,
          );
        }
        for (const [address, body] of fc.sample(fc.tuple(addresses(operation), bodies), RUNS)) {
          await send(member, method, address, JSON.stringify(body));
        }
      }

      member = await signUp(server.url);
      for (const changes of fc.sample(fc.array(anyChange, { minLength: 20, maxLength: 20 }), RUNS)) {
        const given = changes.filter(({ record }) => record !== undefined);
        expect((await send(member, 'POST', '/sync/push', JSON.stringify({ changes: given }))).status).toBe(
          200,
        );
      }
      expect((await member.pullAll()).changes.length).toBeGreaterThan(0);
      for (const path of ['/account', '/account/export'])
        expect((await member.call('GET', path)).status).toBe(200);

      const push = async (changes: unknown[]) =>
        (await send(member, 'POST', '/sync/push', JSON.stringify({ changes }))).status;
      const longest = (count: number) =>
        Array.from({ length: count }, (_, index) => prayer(`p${index}`, { body: '語'.repeat(4000) }));
      expect(await push(longest(501))).toBe(400);
      expect(await push([prayer('a', { extra: Array(24_000).fill([]) })])).toBe(200);
      expect(await push(Array(2_000_000).fill(1))).toBe(413);
      expect(await Promise.all([1, 2, 3].map(() => push(longest(500))))).toEqual([200, 200, 200]);

      await bystander.refresh();
      expect((await bystander.pullAll()).changes).toEqual([prayer('a')]);
      if (FULL) console.log(`${database}: ${sent} requests to ${operations.length} routes`);
    },
    FULL ? 3_600_000 : 120_000,
  );
});
