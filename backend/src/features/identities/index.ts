import type { Feature } from '../feature';

export const identities: Feature = {};
