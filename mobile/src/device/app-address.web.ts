import type * as phone from './app-address';

export const linkSource: typeof phone.linkSource = () => ({ prefixes: [] });

export const basePath: typeof phone.basePath = process.env.EXPO_BASE_URL ?? '';
