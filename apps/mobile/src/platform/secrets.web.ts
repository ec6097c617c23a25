import type { Secrets } from '@devotional/client';

// A browser has no keychain. The content security policy keeps other scripts away from this.
export const secrets: Secrets = {
  get: async (name) => localStorage.getItem(name),
  set: async (name, secret) =>
    secret === null ? localStorage.removeItem(name) : localStorage.setItem(name, secret),
};
