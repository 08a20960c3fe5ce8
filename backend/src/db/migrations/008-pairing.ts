import type { Migration } from './parts';

export const pairing: Migration = () => Promise.resolve();
