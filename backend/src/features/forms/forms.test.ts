import { STARTER_FORM } from '@chapter/domain/forms/rules';
import { expect, test, vi } from 'vitest';
import { openSocket, Replica } from '../../../testing/replica';
import { startServer } from '../../../testing/server';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();
const jamie = { firstName: 'Jamie', lastName: 'Rivers', phone: '202-555-0101' };

async function setUp(changes = {}) {
  const chapter = await server.newChapter();
  const form = await chapter.exec.post('/forms', { ...STARTER_FORM, published: true, ...changes });
  const path = `/forms/${form.id}/responses`;
  const stranger = server.caller();
  return {
    ...chapter,
    form,
    respond: (answers, clientId?) => stranger.send('POST', path, { answers, clientId }),
    responses: () => chapter.exec.get(path),
    pnms: () => chapter.exec.get('/pnms'),
  };
}

test('acceptance 6: a required Major is enforced, and auto-create makes a PNM', async () => {
  const fields = STARTER_FORM.fields.map((field) =>
    field.key === 'major' ? { ...field, required: true } : field,
  );
  const { respond, responses, pnms } = await setUp({ fields });
  expect(await respond(jamie)).toMatchObject({
    status: 400,
    body: { error: { fields: { major: 'Major is required' } } },
  });
  expect(await responses()).toEqual([]);

  await respond({ ...jamie, major: 'Biology', interests: 'hiking and chess' });
  const [pnm] = await pnms();
  expect(pnm).toMatchObject({ ...jamie, major: 'Biology', source: 'form', stage: 'New' });
  expect(pnm.interests).toEqual(['Hiking', 'Chess']);
  expect(await responses()).toMatchObject([{ pnmId: pnm.id }]);
});

test('a new form is a draft that asks for the name, which auto-create needs', async () => {
  const { exec } = await server.newChapter();
  const form = await exec.post('/forms', { title: 'Spring rush' });
  expect(form.fields.map(({ key, required }) => [key, required])).toEqual([
    ['firstName', true],
    ['lastName', true],
  ]);
  const submission = { answers: jamie };
  const reply = await server.caller().send('POST', `/forms/${form.id}/responses`, submission);
  expect(reply.status).toBe(404);

  const edit = { autoCreatePnm: true, fields: form.fields.slice(1) };
  expect((await exec.send('PATCH', `/forms/${form.id}`, edit)).status).toBe(400);
});

test("another chapter can't take a form's id", async () => {
  const { form, respond, responses } = await setUp();
  const { exec } = await server.newChapter();
  expect((await exec.send('POST', '/forms', { id: form.id, title: 'Ours' })).status).toBe(409);
  await respond(jamie);
  expect(await responses()).toHaveLength(1);
});

test('"Create PNM" makes one PNM, and only from a response with a name', async () => {
  const fields = STARTER_FORM.fields.map((field) => ({ ...field, required: false }));
  const { exec, respond, pnms } = await setUp({ autoCreatePnm: false, fields });
  const [named, nameless] = [await respond(jamie), await respond({ major: 'Art' })];
  expect(await pnms()).toEqual([]);

  const create = ({ body }) => exec.send('POST', `/form-responses/${body.id}/pnm`);
  await Promise.all([create(named), create(named)]);
  expect((await create(nameless)).status).toBe(400);
  expect(await pnms()).toMatchObject([{ ...jamie, source: 'form', createdBy: exec.id }]);
});

test('a duplicate is created, leaving the first profile alone and unmentioned', async () => {
  const { addPnm, respond, pnms } = await setUp();
  const { duplicateIds, ...first } = await addPnm(jamie);
  const reply = await respond({ ...jamie, major: 'Art' });
  expect(JSON.stringify(reply.body)).not.toContain(first.id);
  expect(await pnms()).toEqual([first, expect.objectContaining({ major: 'Art' })]);
});

test('a repeat is stored once, but other answers under its clientId are not lost', async () => {
  const { respond, responses } = await setUp();
  const first = await respond(jamie, 'page-1');
  expect((await respond(jamie, 'page-1')).body).toEqual(first.body);
  await respond({ ...jamie, firstName: 'Morgan' }, 'page-1');
  expect(await responses()).toHaveLength(2);
});

test('responses follow a merge, and go with their PNM or their form', async () => {
  const { exec, addPnm, form, respond, responses, pnms } = await setUp();
  const kept = await addPnm(jamie);
  const { pnmId } = (await respond(jamie)).body;
  await server.services.write({
    chapterId: form.chapterId,
    apply: (tx) => tx.tell('pnmMerged', { fromId: pnmId, toId: kept.id }),
  });
  expect(await responses()).toMatchObject([{ pnmId: kept.id }]);
  await exec.delete(`/pnms/${kept.id}`);
  expect(await responses()).toEqual([]);

  await respond({ ...jamie, firstName: 'Morgan' });
  await exec.delete(`/forms/${form.id}`);
  expect((await Replica.of(exec)).list('formResponses')).toEqual([]);
  expect(await pnms()).toHaveLength(2);
});

test('no route, delta or frame gives an active a response', async () => {
  const fields = [...STARTER_FORM.fields, { key: 'dues', label: 'Dues', type: 'long text' }];
  const { active, exec, form, respond } = await setUp({ fields });
  const cache = await Replica.of(active);
  const sockets = await Promise.all([openSocket(server, active), openSocket(server, exec)]);
  const { id } = (await respond({ ...jamie, dues: 'I need a payment plan' })).body;
  const [actives, execs] = sockets.map(({ frames }) => frames);
  await vi.waitFor(() => {
    expect(JSON.stringify(execs)).toContain('payment plan');
    expect(JSON.stringify(actives)).toContain('Jamie');
  });
  for (const { socket } of sockets) socket.close();

  const seen = JSON.stringify([
    actives,
    await active.get(`/sync?cursor=${cache.cursor}`),
    await active.get('/sync'),
    await active.get('/pnms'),
    await active.get('/forms'),
    (await active.send('GET', `/forms/${form.id}/responses`)).body,
    (await active.send('POST', `/form-responses/${id}/pnm`)).body,
  ]);
  expect(seen).not.toContain('payment plan');
  expect(seen).not.toContain(id);
});

test('links start with PUBLIC_URL where it is set', async () => {
  const hosted = await startServer({ environment: { PUBLIC_URL: 'https://rush.example.edu/' } });
  const addressAt = async (at) => (await at.newChapter()).active.get('/forms/address');
  expect(await addressAt(hosted)).toEqual({ publicUrl: 'https://rush.example.edu' });
  expect(await addressAt(server)).toEqual({ publicUrl: null });
  await hosted.close();
});

test('the sixth response in a minute from one address waits for the next minute', async () => {
  const { respond } = await setUp();
  expect((await respond({})).status).toBe(400);
  for (let count = 0; count < 5; count++) expect((await respond(jamie)).status).toBe(200);
  const sixth = await respond(jamie);
  expect(sixth.status).toBe(429);
  server.skip(Number(sixth.headers['retry-after']) * 1000);
  expect((await respond(jamie)).status).toBe(200);
});
