export const PLANT_STAGES = ['seed', 'sprout', 'sapling', 'young_tree', 'tree'] as const;
export type PlantStage = (typeof PLANT_STAGES)[number];

export const STAGE_XP: Record<PlantStage, number> = {
  seed: 0,
  sprout: 100,
  sapling: 300,
  young_tree: 700,
  tree: 1500,
};

/** After the tree, the garden gains something to see at each multiple of this. */
export const GARDEN_STEP_XP = 1500;

export interface Plant {
  stage: PlantStage;
  /** Null for the tree, whose next step is an addition to the garden. */
  nextStage: PlantStage | null;
  gardenAdditions: number;
  xpToNext: number;
  /** From 0 to 1, towards the next stage or addition. */
  fraction: number;
}

export function plantFor(xpTotal: number): Plant {
  const index = PLANT_STAGES.filter((stage) => STAGE_XP[stage] <= xpTotal).length - 1;
  const stage = PLANT_STAGES[index] ?? 'seed';
  const nextStage = PLANT_STAGES[index + 1] ?? null;
  const gardenAdditions = nextStage ? 0 : Math.floor((xpTotal - STAGE_XP.tree) / GARDEN_STEP_XP);
  const from = STAGE_XP[stage] + gardenAdditions * GARDEN_STEP_XP;
  const to = nextStage ? STAGE_XP[nextStage] : from + GARDEN_STEP_XP;
  return {
    stage,
    nextStage,
    gardenAdditions,
    xpToNext: to - xpTotal,
    fraction: (xpTotal - from) / (to - from),
  };
}
