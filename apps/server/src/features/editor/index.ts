import type { Feature } from '../../context';

export const editor: Feature = {};
