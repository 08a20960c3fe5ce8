import * as Linking from 'expo-linking';

/** Rejects if nothing on the device handles the address, as with a call from a tablet. */
export async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

/** A page can't open the browser's settings, so offer the button only where this is not null. */
export const openSettings: (() => Promise<void>) | null = () => Linking.openSettings();
