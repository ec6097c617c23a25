import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { isPrivateAddress } from '../apps/server/src/http/addresses';

const root = fileURLToPath(new URL('..', import.meta.url));
const address =
  process.env.PRIVATE_ADDRESS ??
  Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find((each) => isPrivateAddress(each.address))?.address;
if (!address) {
  console.error(
    "This machine has no private address. Join the phone's Wi-Fi network, or set PRIVATE_ADDRESS.",
  );
  process.exit(1);
}

const env = {
  ...process.env,
  PRIVATE_ADDRESS: address,
  REACT_NATIVE_PACKAGER_HOSTNAME: address,
  EXPO_PUBLIC_SERVER_URL: `http://${address}:${process.env.PORT ?? 8080}`,
};
const expo = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const children = [
  spawn(process.execPath, ['dist/server/cli.mjs', 'serve'], { cwd: root, env, stdio: ['ignore', 1, 2] }),
  spawn(process.execPath, [expo, 'start', '--go'], { cwd: `${root}/apps/mobile`, env, stdio: 'inherit' }),
];
const stopBoth = (): void => children.forEach((child) => child.kill());
process.on('SIGTERM', stopBoth);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ??= code ?? 0;
    stopBoth();
  });
}
