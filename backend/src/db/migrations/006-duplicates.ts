import type { Migration } from './parts';

export const duplicates: Migration = () => Promise.resolve();
