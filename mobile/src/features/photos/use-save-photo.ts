import { useClient } from '@/data/hooks';

/** Gives a function that queues a base64 JPEG as a PNM's photo, or with null its removal. */
export function useSavePhoto() {
  const client = useClient();
  return (pnmId: string, photo: string | null) =>
    photo ? client.queue('setPhoto', { pnmId }, photo) : client.queue('removePhoto', { pnmId });
}
