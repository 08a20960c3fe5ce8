import type { Feature } from '../feature';

export const votes: Feature = {};
