import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Chromium from the PATH. Undefined leaves Playwright to use its own. */
export function chromiumPath(): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => join(folder, name)))
    .find((path) => existsSync(path));
}
