import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedDocument {
  name: string;
  /** Can be appended to a `FormData`, and has the `size` in bytes. */
  file: Blob;
}

/** Answers null if the user backs out. */
export async function pickDocument(mimeTypes = ['*/*']): Promise<PickedDocument | null> {
  const picked = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
  if (!picked) return null;
  // The picker's copy has a random name, and Expo's FormData sends the file's own name.
  const file = Object.defineProperty(new File(picked.uri), 'name', { value: picked.name });
  return { name: picked.name, file };
}
