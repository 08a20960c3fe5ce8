import type { Feature } from '../feature';

export const interests: Feature = {};
