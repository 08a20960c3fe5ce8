import type { Migration } from './parts';

export const bids: Migration = () => Promise.resolve();
