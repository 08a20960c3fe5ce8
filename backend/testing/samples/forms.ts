import { EVERY_ROLE, EXECS, type Sample } from '../sample';

const addForm = ({ admin }) => admin.post('/forms', { title: 'Spring rush', published: true });

const aForm = (body?) => async (chapter) => ({ ids: [(await addForm(chapter)).id], body });

async function aResponse(chapter) {
  const { id } = await addForm(chapter);
  const answers = { firstName: 'Jamie', lastName: 'Rivers' };
  return { ids: [(await chapter.admin.post(`/forms/${id}/responses`, { answers })).id] };
}

export const samples: Sample[] = [
  { route: 'GET /forms', roles: EVERY_ROLE },
  { route: 'GET /forms/address', roles: EVERY_ROLE },
  { route: 'GET /forms/:id', roles: EVERY_ROLE, call: aForm() },
  { route: 'POST /forms', roles: EXECS, call: () => ({ body: { title: 'Spring rush' } }) },
  { route: 'PATCH /forms/:id', roles: EXECS, call: aForm({ autoCreatePnm: true }) },
  { route: 'DELETE /forms/:id', roles: EXECS, call: aForm() },
  { route: 'GET /forms/:id/responses', roles: EXECS, call: aForm() },
  { route: 'POST /form-responses/:id/pnm', roles: EXECS, call: aResponse },
  { route: 'DELETE /form-responses/:id', roles: EXECS, call: aResponse },
];
