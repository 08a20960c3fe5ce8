import { createURL } from 'expo-linking';

/** What stands before a screen's path in a link that opens the app. */
export const linkPrefixes = (): string[] => [createURL('/')];

/** The folder that the web build is served from. */
export const basePath: string = '';
