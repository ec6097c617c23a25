import type { Feature } from '../../shared/feature';

export const progress: Feature = {};
