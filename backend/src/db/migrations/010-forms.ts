import type { Migration } from './parts';

export const forms: Migration = () => Promise.resolve();
