import type { Feature } from '../../shared/feature';

export const companion: Feature = {};
