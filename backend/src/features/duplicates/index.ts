import type { Feature } from '../feature';

export const duplicates: Feature = {};
