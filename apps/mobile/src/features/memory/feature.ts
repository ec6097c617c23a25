import type { Feature } from '../../shared/feature';

export const memory: Feature = {};
