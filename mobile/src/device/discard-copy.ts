import { File, Paths } from 'expo-file-system';

/** Deletes a working copy from the app's cache. The user's own files are left alone. */
export function discardCopy(uri: string): void {
  try {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  } catch {
    // The system clears the cache in time, and a leftover copy is no reason to lose the photo.
  }
}
