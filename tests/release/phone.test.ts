import { exec } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

const env = {
  ...process.env,
  NODE_ENV: 'production',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_GIT_STATUS: '1',
};
const expo = (command: string, cwd: string) =>
  promisify(exec)(`node "${resolve('node_modules/expo/bin/cli')}" ${command}`, { cwd, env, maxBuffer: 1e8 });

function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'devotional-phone-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

test('the iOS and Android bundles export, with the Bible and without a locked lesson', async () => {
  const output = scratchFolder();
  await expo(
    `export --platform ios --platform android --no-bytecode --no-minify --output-dir "${output}"`,
    'apps/mobile',
  );
  const [{ lessons }] = JSON.parse(readFileSync('packages/content/generated/paths.json', 'utf8'));
  const lockedWords = /[\w ]{30,}/.exec(lessons[2].sections[0].content)![0];
  for (const platform of ['ios', 'android']) {
    const folder = join(output, '_expo/static/js', platform);
    const bundle = readFileSync(join(folder, readdirSync(folder)[0]), 'utf8');
    expect([bundle.includes('In the beginning God created'), bundle.includes(lockedWords)]).toEqual([
      true,
      false,
    ]);
  }
});

test('the native projects ask only for the permissions that the app uses', async () => {
  const app = scratchFolder();
  for (const name of ['app.config.ts', 'identity.json', 'package.json', 'assets'])
    cpSync(join('apps/mobile', name), join(app, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(app, 'node_modules'), 'junction');
  await expo('prebuild --no-install', app);

  const manifest = readFileSync(join(app, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  const asked = [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g)].map(
    ([, name]) => name,
  );
  expect(asked.sort()).toEqual(['BILLING', 'INTERNET', 'VIBRATE']);
  expect(manifest).toContain('android:allowBackup="false"');
  const ios = join(app, 'ios/BibleDevotionalHabit');
  expect(readFileSync(join(ios, 'Info.plist'), 'utf8')).not.toContain('UsageDescription');
  expect(readFileSync(join(ios, 'PrivacyInfo.xcprivacy'), 'utf8')).toContain(
    'NSPrivacyCollectedDataTypeSensitiveInfo',
  );
});
