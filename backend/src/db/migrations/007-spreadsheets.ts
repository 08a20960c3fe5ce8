import type { Migration } from './parts';

export const spreadsheets: Migration = () => Promise.resolve();
