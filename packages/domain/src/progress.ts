import { XP, type Activity } from './activity';
import { follows, type ActiveDay } from './streak';

/** All that the log adds up to. Its size doesn't grow with the member's history, so a device can keep it. */
export interface Progress {
  xpTotal: number;
  longestStreak: number;
  lastDay: ActiveDay | null;
  dayBefore: ActiveDay | null;
  lessonsDone: string[];
}

export const NO_PROGRESS: Progress = {
  xpTotal: 0,
  longestStreak: 0,
  lastDay: null,
  dayBefore: null,
  lessonsDone: [],
};

export function xpFor(progress: Progress, entry: Activity): number {
  return entry.type === 'lesson' && progress.lessonsDone.includes(entry.refId) ? 0 : XP[entry.type];
}

/** Whether `withEntry` can take this entry. An earlier one needs the whole log again. */
export function canAppend(progress: Progress, entry: Activity): boolean {
  return !progress.lastDay || entry.localDate >= progress.lastDay.date;
}

export function withEntry(progress: Progress, entry: Activity): Progress {
  const sameDay = progress.lastDay?.date === entry.localDate ? progress.lastDay : null;
  const dayBefore = sameDay ? progress.dayBefore : progress.lastDay;
  const day = {
    date: entry.localDate,
    zones: [...new Set([...(sameDay?.zones ?? []), entry.timeZone])].sort(),
  };
  const run = dayBefore && follows(dayBefore, day) ? dayBefore.run + 1 : 1;
  const xp = xpFor(progress, entry);
  return {
    xpTotal: progress.xpTotal + xp,
    longestStreak: Math.max(progress.longestStreak, run),
    lastDay: { ...day, run },
    dayBefore,
    lessonsDone:
      entry.type === 'lesson' && xp > 0
        ? [...progress.lessonsDone, entry.refId].sort()
        : progress.lessonsDone,
  };
}

export function progressOf(log: readonly Activity[]): Progress {
  return [...log]
    .sort((a, b) => Number(a.localDate > b.localDate) - Number(a.localDate < b.localDate))
    .reduce(withEntry, NO_PROGRESS);
}
