import identity from '../../identity.json';

const ENCRYPTED_OR_LOOPBACK = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?\/?$)/;

export function serverUrl(): string {
  const url = process.env.EXPO_PUBLIC_SERVER_URL ?? identity.serverUrl;
  if (!__DEV__ && !ENCRYPTED_OR_LOOPBACK.test(url))
    throw new Error(`The server's address must use https: ${url}`);
  return url;
}
