import type { Feature } from '../../shared/feature';

export const reminders: Feature = {};
