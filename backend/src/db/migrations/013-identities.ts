import type { Migration } from './parts';

export const identities: Migration = () => Promise.resolve();
