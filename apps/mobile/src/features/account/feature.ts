import type { Feature } from '../../shared/feature';

export const account: Feature = {};
