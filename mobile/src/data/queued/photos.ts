import { ref } from '@chapter/domain/common/fields';
import { removePhoto, setPhoto } from '@chapter/domain/photos/endpoints';
import * as z from 'zod';
import { pnmName, queuedKind } from './kind';

const QUEUED = 'queued:';

/** The clientId of the outbox item that holds this photo, if it has yet to reach the server. */
export const queuedPhotoId = (photoUrl: string): string | null =>
  photoUrl.startsWith(QUEUED) ? photoUrl.slice(QUEUED.length) : null;

const subject = z.object({ pnmId: ref });

export const photoKinds = {
  /** Queued with the JPEG as its attachment. */
  setPhoto: queuedKind({
    payload: subject,
    permission: setPhoto.access,
    lane: 'slow',
    needs: ({ pnmId }) => [pnmId],
    send: ({ payload }, via) =>
      via.upload(setPhoto, { params: { id: payload.pnmId } }, 'image/jpeg'),
    overlay({ payload: { pnmId }, clientId }, { draft }) {
      const pnm = draft.get('pnms', pnmId);
      if (pnm?.id === pnmId) draft.put('pnms', { ...pnm, photoUrl: QUEUED + clientId });
    },
    describe: ({ pnmId }, draft) => `Photo of ${pnmName(draft, pnmId)}`,
  }),

  removePhoto: queuedKind({
    payload: subject,
    permission: removePhoto.access,
    // In the main lane it could overtake the upload that it removes.
    lane: 'slow',
    needs: ({ pnmId }) => [pnmId],
    send: ({ payload }, via) => via.call(removePhoto, { params: { id: payload.pnmId } }),
    overlay({ payload: { pnmId } }, { draft }) {
      const pnm = draft.get('pnms', pnmId);
      if (pnm?.id === pnmId) draft.put('pnms', { ...pnm, photoUrl: null });
    },
    describe: ({ pnmId }, draft) => `Remove the photo of ${pnmName(draft, pnmId)}`,
  }),
};
