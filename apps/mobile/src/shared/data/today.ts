import { PROGRESS_KEY, readDay, readProgress } from '@devotional/client';
import { bundledPassageRef } from '@devotional/content';
import {
  localDateAt,
  localDateSchema,
  type Devotional,
  type LocalDate,
  type Progress,
} from '@devotional/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { deviceTimeZone } from '../../platform/time-zone';
import { formatDate } from '../dates';
import { useClient } from './client';
import { useMember } from './member';
import { useStored } from './queries';

const MINUTE_MS = 60_000;

function onEachMinuteAndResume(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    listener();
  };
  tick();
  const resuming = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    resuming.remove();
  };
}

export function useTimeZone(): string {
  return useMember().profile?.timeZone ?? deviceTimeZone();
}

/** Something that follows from the time in the member's zone. It renders again only when that changes. */
export function useClock<Value extends string | number>(
  read: (now: number, timeZone: string) => Value,
): Value {
  const client = useClient();
  const timeZone = useTimeZone();
  return useSyncExternalStore(onEachMinuteAndResume, () => read(client.now(), timeZone));
}

export function useToday(): LocalDate {
  return useClock(localDateAt);
}

export function useProgress(): Progress | undefined {
  return useStored({
    key: ['progress', useToday()],
    topics: [PROGRESS_KEY],
    read: ({ store, now }) => readProgress(store, now()),
    keepPrevious: true,
  });
}

/** A date's passage is always known, since the calendar is bundled. Its devotional has to have synced. */
export interface Reading {
  passageRef: string | null;
  devotional: Devotional | null;
}

export function useReading(date: LocalDate): Reading | undefined {
  return useStored({
    key: ['reading', date],
    topics: ['day'],
    async read({ store }) {
      if (!localDateSchema.safeParse(date).success) return { passageRef: null, devotional: null };
      const day = await readDay(store, date);
      return {
        passageRef: day?.passageRef ?? bundledPassageRef(date) ?? null,
        devotional: day?.devotional ?? null,
      };
    },
  });
}

/** Writes an instant as the date that it was for the member: "6 January 2027". */
export function useDateOf(): (instant: string) => string {
  const timeZone = useTimeZone();
  return (instant) => formatDate(localDateAt(Date.parse(instant), timeZone), 'full');
}
