import type { Feature } from '../feature';

export const home: Feature = {};
