import type { Feature } from '../feature';

export const bids: Feature = {};
