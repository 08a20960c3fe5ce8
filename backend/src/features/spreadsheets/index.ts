import type { Feature } from '../feature';

export const spreadsheets: Feature = {};
