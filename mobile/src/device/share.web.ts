import { copyText } from './clipboard';
import type * as phone from './share';

const DOWNLOAD_START_MS = 60_000;

export const shareText: typeof phone.shareText = async (text) => {
  // Missing on most laptops, and everywhere over plain HTTP.
  if ('share' in navigator) {
    try {
      await navigator.share({ text });
      return 'shared';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    }
  }
  await copyText(text);
  return 'copied';
};

export const shareFile: typeof phone.shareFile = async ({ name, mimeType, bytes }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  // Safari abandons a download whose address is revoked at once.
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
};
