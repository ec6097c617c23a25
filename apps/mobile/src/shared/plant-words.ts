import type { Plant, PlantStage } from '@devotional/domain';
import { nameOfNextAddition } from '../ui/plant/garden';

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

export function describeNextGrowth({ nextStage, gardenAdditions, xpToNext }: Plant): string {
  if (nextStage) return `${formatXp(xpToNext)} to ${STAGE_NAMES[nextStage].toLowerCase()}`;
  return `Rooted and bearing fruit. ${formatXp(xpToNext)} to ${nameOfNextAddition(gardenAdditions)}`;
}
