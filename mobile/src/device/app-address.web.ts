import type * as phone from './app-address';

export const linkPrefixes: typeof phone.linkPrefixes = () => [];

export const basePath: typeof phone.basePath = process.env.EXPO_BASE_URL ?? '';
