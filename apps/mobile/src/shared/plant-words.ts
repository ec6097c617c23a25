import type { Plant, PlantStage } from '@devotional/domain';

export const STAGE_NAMES: Record<PlantStage, string> = {
  seed: 'Seed',
  sprout: 'Sprout',
  sapling: 'Sapling',
  young_tree: 'Young tree',
  tree: 'Tree',
};

export function formatXp(xp: number): string {
  return `${xp.toLocaleString('en-US')} XP`;
}

export function describeNextGrowth({ nextStage, xpToNext }: Plant): string {
  return nextStage
    ? `${formatXp(xpToNext)} to ${STAGE_NAMES[nextStage].toLowerCase()}`
    : 'Rooted and bearing fruit';
}
