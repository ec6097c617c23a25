export const FREE_QUESTIONS_A_DAY = 3;
export const PREMIUM_QUESTIONS_A_DAY = 200;
export const QUESTION_LIMIT = 1000;

/** Premium members get no count. */
export function questionsLeft(used: number, isPremium: boolean): number | null {
  return isPremium ? null : Math.max(0, FREE_QUESTIONS_A_DAY - used);
}
