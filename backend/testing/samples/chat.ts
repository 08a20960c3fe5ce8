import { EVERY_ROLE, EXECS, type Sample } from '../sample';

async function customChannel({ admin }) {
  const { id } = await admin.post('/channels', { name: 'decor' });
  await admin.post('/messages', { channelId: id, text: 'Balloons?' });
  return { ids: [id] };
}

const messageTo =
  (wanted) =>
  async ({ admin, addPnm }) => {
    const channelId = (await admin.get('/channels')).find(({ kind }) => kind === wanted).id;
    return { body: { channelId, text: 'Hello', mentionPnmId: (await addPnm()).id } };
  };

export const samples: Sample[] = [
  { route: 'GET /channels', roles: EVERY_ROLE },
  { route: 'POST /channels', roles: EXECS, call: () => ({ body: { name: '#decor' } }) },
  { route: 'DELETE /channels/:id', roles: EXECS, call: customChannel },
  { route: 'GET /channels/:id/messages', roles: EVERY_ROLE, call: customChannel },
  {
    route: 'PUT /channels/:id/read',
    roles: EVERY_ROLE,
    call: async (chapter) => ({ ...(await customChannel(chapter)), body: { position: 1 } }),
  },
  { route: 'POST /messages', roles: EVERY_ROLE, call: messageTo('general') },
  { route: 'POST /messages', note: 'announcing', roles: EXECS, call: messageTo('announcements') },
  {
    route: 'POST /messages',
    note: 'in a new thread',
    roles: EVERY_ROLE,
    call: async ({ addPnm }) => ({ body: { channelId: (await addPnm()).id, text: 'Hello' } }),
  },
];
