import { exec } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { chromium, expect as expectPage } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { chromiumPath } from '../support/chromium';
import { memberWith } from '../support/history';
import { PASSWORD } from '../support/api';
import { spawnServer } from '../support/server-process';

const run = async (command: string, cwd = '.') => (await promisify(exec)(command, { cwd })).stdout.trim();

test('the packed tarball, installed outside the checkout, serves Today and the back office', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'devotional-package-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const tarball = await run(`npm pack --silent --pack-destination "${folder}"`);
  const sqlite = JSON.parse(readFileSync('node_modules/better-sqlite3/package.json', 'utf8')).version;
  writeFileSync(
    join(folder, 'package.json'),
    JSON.stringify({ private: true, overrides: { 'better-sqlite3': sqlite } }),
  );
  // Compiling SQLite takes minutes, so the checkout's build of the same version is used.
  await run(`npm install --ignore-scripts --prefer-offline --no-audit ./${tarball}`, folder);
  const addon = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';
  cpSync(addon, join(folder, addon));

  expect(await run('npx --no -- bible-devotional-habit --help', folder)).toContain('restore');
  const server = await spawnServer(
    {},
    join(folder, 'node_modules/bible-devotional-habit/dist/server/cli.mjs'),
  );
  onTestFinished(server.stop);
  const member = await memberWith(server.url);
  expect(
    (await member.call('POST', '/chat', { conversationId: 'first', text: 'What does John 3:16 mean?' })).body
      .kind,
  ).toBe('answer');
  expect((await fetch(`${server.url}/editor/`, { headers: { accept: 'text/html' } })).status).toBe(200);

  const browser = await chromium.launch({ executablePath: chromiumPath() });
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ serviceWorkers: 'block' });
  await page.goto(server.url);
  await page.getByLabel('Email').fill(member.email);
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expectPage(page.getByTestId('devotional-card')).toBeVisible({ timeout: 60_000 });
});
