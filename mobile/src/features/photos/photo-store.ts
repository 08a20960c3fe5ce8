import { getPhoto } from '@chapter/domain/photos/endpoints';
import { photoIdOf, type PhotoSize } from '@chapter/domain/photos/photo';
import * as z from 'zod';
import type { Client } from '@/data/client';
import { wipe } from '@/data/folder';
import { queuedPhotoId } from '@/data/queued/photos';
import { ignore } from '@/data/timing';

/** Many screens of faces, in about 4 MB. */
const THUMBNAILS_IN_MEMORY = 300;

export const jpegUri = (base64: string): string => `data:image/jpeg;base64,${base64}`;

/** One membership's photos. An image tag can't carry the sign-in, so they are fetched as data. */
function createPhotoStore(client: Client) {
  const { session, confirmed } = client.store.getState();
  const kept = client.folder('thumbnails');
  const recent = new Map<string, string>();
  let ended = false;

  const inUse = new Set([...confirmed.tables.pnms.values()].map(({ photoUrl }) => photoUrl));
  void wipe(kept, (photoUrl) => inUse.has(photoUrl)).catch(ignore);

  const stopWatching = client.store.subscribe(() => {
    if (client.store.getState().session.memberId === session.memberId) return;
    ended = true;
    stopWatching();
    stores.delete(client);
  });

  async function download(photoUrl: string, size: PhotoSize) {
    const params = { id: photoIdOf(photoUrl) };
    const { bytes } = await client.download(getPhoto, { params, query: { size } });
    return jpegUri(z.util.uint8ArrayToBase64(bytes));
  }

  async function thumbnail(photoUrl: string) {
    const [stored] = (await kept.read([photoUrl]).catch(ignore)) ?? [];
    const uri = stored ?? (await download(photoUrl, 'thumbnail'));
    if (!stored && !ended) void kept.write([[photoUrl, uri]]).catch(ignore);
    recent.set(photoUrl, uri);
    const [oldest = ''] = recent.keys();
    if (recent.size > THUMBNAILS_IN_MEMORY) recent.delete(oldest);
    return uri;
  }

  return {
    /** The thumbnail if it is at hand, so that a row scrolled back into view doesn't flicker. */
    peek: (photoUrl: string) => recent.get(photoUrl),

    async load(photoUrl: string, size: PhotoSize): Promise<string | undefined> {
      const clientId = queuedPhotoId(photoUrl);
      if (clientId) {
        const base64 = await client.attachment(clientId);
        return base64 ? jpegUri(base64) : undefined;
      }
      if (size === 'full') return download(photoUrl, size);
      return recent.get(photoUrl) ?? thumbnail(photoUrl);
    },
  };
}

const stores = new WeakMap<Client, ReturnType<typeof createPhotoStore>>();

/** Undefined once the membership has closed. */
export function photoStoreOf(client: Client) {
  if (!stores.has(client) && client.store.getState().session.memberId) {
    stores.set(client, createPhotoStore(client));
  }
  return stores.get(client);
}
