import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, clearInitialURL, createURL, getLinkingURL } from 'expo-linking';

type LinkSource = Pick<LinkingOptions<object>, 'prefixes' | 'getInitialURL' | 'subscribe'>;

/**
 * Hands each link that opens the app to a navigator once. React Navigation's own source gives up on
 * the launch link after 150 ms, misses one that comes during the first sync, and would repeat the
 * launch link after every sign-in.
 */
export const linkSource = (): LinkSource => ({
  prefixes: [createURL('/')],
  getInitialURL() {
    const url = getLinkingURL();
    clearInitialURL();
    return url;
  },
  subscribe(open) {
    const listener = addEventListener('url', ({ url }) => {
      clearInitialURL();
      open(url);
    });
    return () => listener.remove();
  },
});

/** The folder that the web build is served from. */
export const basePath: string = '';
