import { EXECS, type Sample } from '../sample';
import { importFile, upload } from '../spreadsheets';

const ROSTER = 'Name,Phone\nJamie Rivers,202-555-0143\nAva Stone,\nJake,';

async function anImport({ admin, addPnm }) {
  await addPnm();
  return { ids: [(await importFile(admin, ROSTER)).id] };
}

export const samples: Sample[] = [
  { route: 'POST /pnms/import', roles: EXECS, call: () => upload(ROSTER) },
  {
    route: 'POST /pnms/import',
    note: 'as a preview',
    roles: EXECS,
    call: async () => ({ ...(await upload(ROSTER)), query: { preview: 'true' } }),
  },
  { route: 'GET /imports', roles: EXECS },
  { route: 'POST /imports/:id/undo', roles: EXECS, call: anImport },
  {
    route: 'POST /imports/:id/expected',
    roles: EXECS,
    call: async (chapter) => ({
      ...(await anImport(chapter)),
      body: { eventId: (await chapter.addEvent()).id },
    }),
  },
  { route: 'GET /pnms/export', roles: EXECS },
  {
    route: 'POST /pnms/export',
    roles: EXECS,
    call: async ({ addPnm }) => ({ body: { pnmIds: [(await addPnm()).id] } }),
  },
];
