import type { Feature } from '../../context';

export const chat: Feature = {};
