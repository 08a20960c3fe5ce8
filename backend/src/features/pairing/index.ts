import type { Feature } from '../feature';

export const pairing: Feature = {};
