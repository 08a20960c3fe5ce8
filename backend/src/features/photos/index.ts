import { getPhoto, removePhoto, setPhoto } from '@chapter/domain/photos/endpoints';
import { MAX_PHOTO_MEGABYTES } from '@chapter/domain/photos/photo';
import { theRow } from '../../http/handlers';
import type { Feature } from '../feature';
import { requirePnm } from '../pnms/queries';
import { encodePhoto, PHOTO_TYPES } from './encode';
import { deletePhotos, mergePhotos, readPhoto, replacePhoto } from './queries';

/** A browser's copy is tied to the access token, and lasts no longer than one. */
const CACHING = 'private, max-age=900, immutable';

export const photos: Feature = {
  reactions: {
    pnmsRemoved: (tx, { pnmIds }) => deletePhotos(tx, pnmIds),
    pnmMerged: mergePhotos,
  },

  routes(api) {
    api.app.addContentTypeParser(PHOTO_TYPES, { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );

    api.task(
      setPhoto,
      async ({ request, write }) => {
        const photo = await encodePhoto(request.body);
        return write({
          async apply({ tx, params }) {
            const pnm = await requirePnm(tx, params.id);
            // Like any late edit of a merged-away profile, it only fills the survivor's blank.
            if (pnm.id === params.id || !pnm.photoUrl) await replacePhoto(tx, pnm, photo);
            return pnm.id;
          },
          answer: theRow('pnms'),
        });
      },
      { bodyLimit: MAX_PHOTO_MEGABYTES * 2 ** 20 },
    );

    api.write(removePhoto, {
      async apply({ tx, params }) {
        const pnm = await requirePnm(tx, params.id);
        if (pnm.id === params.id) await replacePhoto(tx, pnm, null);
        return pnm.id;
      },
      answer: theRow('pnms'),
    });

    api.read(getPhoto, async ({ store, params, query, reply }) => {
      const bytes = await readPhoto(store, params.id, query.size);
      const vary = [reply.getHeader('vary') ?? [], 'Authorization'].flat().join(', ');
      reply.type('image/jpeg').headers({ 'cache-control': CACHING, vary });
      return bytes;
    });
  },
};
