import type { Migration } from './parts';

export const notifications: Migration = () => Promise.resolve();
