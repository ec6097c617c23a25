import { DEVICE_PREFIX, SESSION_KEY, type Client, type SessionState } from '@devotional/client';
import { PROFILE_ID, type Profile } from '@devotional/domain';
import type { Translation } from '@devotional/scripture';
import { createContext, use } from 'react';
import { READING_SIZE } from '../../ui/text';
import type { StoredQuery } from './queries';

const PREFERENCES_KEY = `${DEVICE_PREFIX}preferences`;

/** Choices that suit one screen, so they aren't synced. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  readingSize: number;
}

/** Who is using the app. The profile is null until Onboarding is finished. */
export interface Member {
  session: SessionState;
  profile: Profile | null;
  preferences: Preferences;
}

const STANDARD: Preferences = { theme: 'system', readingSize: READING_SIZE.standard };

export const memberQuery: StoredQuery<Member> = {
  key: ['member'],
  topics: [SESSION_KEY, 'profile', PREFERENCES_KEY],
  async read({ store, session }) {
    const { state } = session;
    const [profile, preferences] = await Promise.all([
      store.get('profile', PROFILE_ID),
      store.value<Preferences>(PREFERENCES_KEY),
    ]);
    return { session: state, profile, preferences: { ...STANDARD, ...preferences } };
  },
};

export const MemberContext = createContext<Member>({
  session: { status: 'welcome' },
  profile: null,
  preferences: STANDARD,
});

export function useMember(): Member {
  return use(MemberContext);
}

export function useTranslation(): Translation {
  return useMember().profile?.translation ?? 'kjv';
}

export function savePreferences({ store }: Client, change: Partial<Preferences>): Promise<void> {
  return store.write(async (transaction) =>
    transaction.setValue(PREFERENCES_KEY, {
      ...(await transaction.value<Preferences>(PREFERENCES_KEY)),
      ...change,
    }),
  );
}
