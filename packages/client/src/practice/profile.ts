import { PROFILE_ID, type Profile } from '@devotional/domain';
import type { Store } from '../store/store';

/** Creates the profile, or changes the fields given. */
export function saveProfile(store: Store, fields: Partial<Omit<Profile, 'id' | 'updatedAt'>>): Promise<void> {
  return store.write((transaction) => transaction.put('profile', { ...fields, id: PROFILE_ID }));
}
