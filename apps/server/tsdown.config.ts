import { defineConfig } from 'tsdown';
import root from '../../package.json' with { type: 'json' };

const installed = Object.keys(root.dependencies);

function isInstalled(id: string): boolean {
  return installed.some((name) => id === name || id.startsWith(`${name}/`));
}

// What the package installs stays outside the bundle. The workspace and its other libraries go in.
export default defineConfig({
  entry: 'src/cli.ts',
  outDir: '../../dist/server',
  platform: 'node',
  target: 'node20',
  dts: false,
  logLevel: 'warn',
  deps: { neverBundle: isInstalled, alwaysBundle: (id) => !isInstalled(id), onlyBundle: false },
});
