import { openAuthSessionAsync } from 'expo-web-browser';

export const returnTo: 'phone' | 'web' = 'phone';

/** Shows a sign-in provider's page. Gives the code it returns with, or null if it was closed. */
export async function visitProvider(url: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, 'chapterrecruitment://social');
  return result.type === 'success' ? new URL(result.url).searchParams.get('code') : null;
}
