import type { Feature } from '../../shared/feature';

export const journal: Feature = {};
