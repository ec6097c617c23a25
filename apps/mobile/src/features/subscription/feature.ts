import type { Feature } from '../../shared/feature';

export const subscription: Feature = {};
