import type { Feature } from '../feature';

export const ranking: Feature = {};
