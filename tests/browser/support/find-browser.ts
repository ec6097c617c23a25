import { execSync } from 'node:child_process';
import { chromiumPath } from '../../support/chromium';

export default function findBrowser(): void {
  if (!chromiumPath()) execSync('npx --no -- playwright install --only-shell chromium', { stdio: 'inherit' });
}
