import { photoIdOf } from '@chapter/domain/photos/photo';
import { givePhoto, JPEG, picture } from '../photos';
import { EVERY_ROLE, EXECS, type Sample } from '../sample';

const photographed = async ({ admin, addPnm }) => givePhoto(admin, await addPnm());

export const samples: Sample[] = [
  {
    route: 'PUT /pnms/:id/photo',
    roles: EXECS,
    call: async ({ addPnm }) => ({
      ids: [(await addPnm()).id],
      body: await picture().jpeg().toBuffer(),
      headers: JPEG,
    }),
  },
  {
    route: 'DELETE /pnms/:id/photo',
    roles: EXECS,
    call: async (chapter) => ({ ids: [(await photographed(chapter)).id] }),
  },
  {
    route: 'GET /photos/:id',
    roles: EVERY_ROLE,
    call: async (chapter) => ({ ids: [photoIdOf((await photographed(chapter)).photoUrl)] }),
  },
];
