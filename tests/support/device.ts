import { randomUUID } from 'node:crypto';
import { openClient, readProgress, saveProfile, type Client, type Device } from '@devotional/client';
import { localDateAt, streakOn, type Profile } from '@devotional/domain';
import { PASSWORD } from './api';
import { openSqlite } from './sqlite';

export interface TestDevice extends Client {
  /** Set to false to cut the device off. */
  online: boolean;
  database: Device['database'];
  /** Kills the app and opens it again on the same storage. */
  restart(): Promise<void>;
  /** Registers, and finishes Onboarding. Returns the email. */
  signUp(profile?: Partial<Profile>): Promise<string>;
  signIn(email: string): Promise<void>;
  onboard(profile?: Partial<Profile>): Promise<void>;
  /** What Today shows. */
  totals(): Promise<{ xp: number; streak: number; longest: number }>;
}

/** A real client on real SQLite. It syncs only when a test calls `sync.now()`. */
export async function openDevice(serverUrl: string, overrides: Partial<Device> = {}): Promise<TestDevice> {
  const secrets = new Map<string, string | null>();
  const send = overrides.fetch ?? fetch;
  const hardware: Device = {
    serverUrl,
    database: openSqlite(),
    secrets: {
      get: async (name) => secrets.get(name) ?? null,
      set: async (name, secret) => void secrets.set(name, secret),
    },
    isOnline: async () => device.online,
    now: Date.now,
    newId: randomUUID,
    ...overrides,
    fetch: (input, init) => (device.online ? send(input, init) : Promise.reject(new TypeError('Offline'))),
  };
  const device: TestDevice = {
    ...(await openClient(hardware)),
    online: true,
    database: hardware.database,
    restart: async () => void Object.assign(device, await openClient(hardware)),
    async signUp(profile) {
      const email = `${randomUUID()}@example.com`;
      await device.session.register({ email, password: PASSWORD, consent: true });
      await device.onboard(profile);
      return email;
    },
    signIn: (email) => device.session.signIn({ email, password: PASSWORD }),
    onboard: (profile) =>
      saveProfile(device.store, {
        displayName: 'Ruth',
        level: 'growing',
        timeZone: 'UTC',
        reminderTime: null,
        ...profile,
      }),
    async totals() {
      const { xpTotal, lastDay, longestStreak } = await readProgress(device.store, device.now());
      const zone = (await device.store.get('profile', 'profile'))?.timeZone ?? 'UTC';
      return {
        xp: xpTotal,
        streak: streakOn(lastDay, localDateAt(device.now(), zone), zone),
        longest: longestStreak,
      };
    },
  };
  return device;
}
