import Database from 'better-sqlite3';

const networkListeners = new Set<(state: { isConnected: boolean }) => void>();

/** The phone in the test's hand: what the app's native modules see. */
export const phone = {
  online: true,
  serverUrl: process.env.TEST_SERVER_URL,
  database: new Database(':memory:'),
  keychain: new Map<string, string>(),
  networkListeners,

  setOnline(online: boolean): void {
    phone.online = online;
    networkListeners.forEach((listener) => listener({ isConnected: online }));
  },

  /** Picks up a phone on which the app has never run. */
  replace(): void {
    Object.assign(phone, { online: true, database: new Database(':memory:'), keychain: new Map() });
  },
};
