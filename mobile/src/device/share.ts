import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** `copied` means that there was no share sheet and the text is on the clipboard: say so. */
export async function shareText(text: string): Promise<'shared' | 'copied' | 'cancelled'> {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}

/** Opens the share sheet on a phone, and downloads in a browser. */
export async function shareFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  // Names are made from users' text, where a slash would mean a folder.
  const file = new File(Paths.cache, name.replace(/[^\w .-]/g, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
