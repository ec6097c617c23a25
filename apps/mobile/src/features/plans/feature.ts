import type { Feature } from '../../shared/feature';

export const plans: Feature = {};
