import type { Migration } from './parts';

export const votes: Migration = () => Promise.resolve();
