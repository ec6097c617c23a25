import type { Level } from '@devotional/domain';

export interface ReadingPlan {
  id: string;
  title: string;
  description: string;
  level: Level;
  minutesADay: number;
  /** Each day's references. */
  days: string[][];
}
