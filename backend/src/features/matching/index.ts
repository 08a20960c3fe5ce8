import type { Feature } from '../feature';

export const matching: Feature = {};
