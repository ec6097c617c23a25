import { execSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import identity from '../apps/mobile/identity.json';

const app = fileURLToPath(new URL('../apps/mobile', import.meta.url));
const output = fileURLToPath(new URL('../dist/web', import.meta.url));

// The server's own pages and routes, which the offline copy must not answer for.
const SERVER_PATHS =
  /^\/(editor|reset-password|delete-account|openapi\.json|health|ready|account|content|sync)\b/;
const COMPRESSIBLE = /\.(js|css|html|json|wasm|ttf|svg)$/;

async function writeManifest(): Promise<void> {
  const manifest = {
    name: identity.name,
    short_name: identity.shortName,
    start_url: '/',
    display: 'standalone',
    background_color: '#F7F3EA',
    theme_color: '#F7F3EA',
    icons: [192, 512].map((size) => ({
      src: `/icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose: 'any maskable',
    })),
  };
  await writeFile(join(output, 'manifest.json'), JSON.stringify(manifest));
}

async function writeServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: output,
    globPatterns: ['**/*'],
    // Workbox ignores node_modules by default, and that is where Expo puts fonts and SQLite.
    globIgnores: ['metadata.json'],
    swDest: join(output, 'sw.js'),
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 20_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATHS],
    // A new version waits for open tabs to close, since they still load the old one's screens.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 7 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

execSync(`npx --no -- expo export --platform web --output-dir "${output}"`, {
  cwd: app,
  stdio: ['ignore', 'ignore', 2],
});
await writeManifest();
await writeServiceWorker();
const files = await readdir(output, { recursive: true });
await Promise.all(
  files.filter((file) => COMPRESSIBLE.test(file)).map((file) => precompress(join(output, file))),
);
