import { HOUR_MS } from './day';

const ENTITLEMENT_LIFE_MS = 72 * HOUR_MS;

export function isLessonOpen(lesson: { isIntro: boolean }, isPremium: boolean): boolean {
  return lesson.isIntro || isPremium;
}

/** The server's last word holds for 72 hours offline. Putting the clock back doesn't stretch that without end. */
export function isStillPremium(
  entitlement: { isPremium: boolean; checkedAt: number } | null,
  now: number,
): boolean {
  return (
    entitlement !== null &&
    entitlement.isPremium &&
    Math.abs(now - entitlement.checkedAt) <= ENTITLEMENT_LIFE_MS
  );
}
