import { finishSocialSignIn, startSocialSignIn } from '@chapter/domain/identities/endpoints';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Client } from '@/data/client';
import { returnTo, visitProvider } from '@/device/provider-page';

// Stored, because on web the page leaves for the provider's and comes back.
const SECRET_KEY = 'social-sign-in';

let latest: { code: string; finishing: Promise<void> } | undefined;

/** Gives the code where the provider's page returns straight to the caller, as on a phone. */
export async function beginSocialSignIn(client: Client, id: string): Promise<string | null> {
  const { url, secret } = await client.call(startSocialSignIn, {
    params: { id },
    body: { returnTo },
  });
  await AsyncStorage.setItem(SECRET_KEY, secret);
  return visitProvider(url);
}

async function finish(client: Client, code: string): Promise<void> {
  const secret = (await AsyncStorage.getItem(SECRET_KEY)) ?? '';
  await client.adoptTokens(await client.call(finishSocialSignIn, { body: { code, secret } }));
}

/** A code works once, and Android delivers it twice: to the caller and as a link. */
export function completeSocialSignIn(client: Client, code: string): Promise<void> {
  if (latest?.code !== code) latest = { code, finishing: finish(client, code) };
  return latest.finishing;
}
