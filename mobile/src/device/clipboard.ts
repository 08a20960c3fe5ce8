import { setStringAsync } from 'expo-clipboard';

/** Needs no web twin: expo-clipboard also copies over plain HTTP. */
export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error("Couldn't copy that");
}
