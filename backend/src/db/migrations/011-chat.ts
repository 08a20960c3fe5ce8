import type { Migration } from './parts';

export const chat: Migration = () => Promise.resolve();
