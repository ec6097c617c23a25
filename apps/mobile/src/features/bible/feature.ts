import type { Feature } from '../../shared/feature';

export const bible: Feature = {};
