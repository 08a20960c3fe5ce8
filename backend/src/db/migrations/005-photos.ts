import type { Migration } from './parts';

export const photos: Migration = () => Promise.resolve();
