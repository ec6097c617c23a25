import type { Feature } from '../../shared/feature';

export const paths: Feature = {};
