import { formPath, STARTER_FORM } from '@chapter/domain/forms/rules';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();
const jamie = { firstName: 'Jamie', lastName: 'Rivers', phone: '202-555-0101' };
const HOUR = 3_600_000;

async function setUp(changes = {}) {
  const chapter = await server.newChapter();
  const form = await chapter.exec.post('/forms', { ...STARTER_FORM, published: true, ...changes });
  const stranger = server.caller();
  function post(answers, { eventId = undefined, clientId = '' } = {}) {
    const body = new URLSearchParams({ clientId });
    for (const [key, answer] of Object.entries(answers))
      for (const value of [answer].flat()) body.append(`answers.${key}`, value);
    return stranger.send('POST', formPath(form, eventId), String(body), {
      'content-type': 'application/x-www-form-urlencoded',
    });
  }
  return {
    ...chapter,
    form,
    post,
    view: (eventId?) => stranger.send('GET', formPath(form, eventId)),
    responses: () => chapter.exec.get(`/forms/${form.id}/responses`),
    pnms: () => chapter.exec.get('/pnms'),
    arrivals: (event) => chapter.exec.get(`/events/${event.id}/attendance`),
  };
}

test('markup in the title, labels, options and answers stays text', async () => {
  const typed = `"'></textarea></title><img src=x>`;
  const fields = ['short text', 'long text', 'choice', 'multi-choice', 'email'].map(
    (type, index) => ({ key: `q${index}`, label: typed, type, options: [typed], required: true }),
  );
  const { view, post, exec, form } = await setUp({ title: typed, fields, autoCreatePnm: false });
  const pages = [await view(), await post({ q0: typed, q1: typed, q2: typed, q4: typed })];
  await exec.delete(`/forms/${form.id}`);
  pages.push(await post({ q0: typed, [typed]: typed }));
  for (const { body } of pages) {
    expect(body).not.toContain('<img');
    expect(body).toContain('&#34;&#39;&#62;&#60;/textarea&#62;');
  }
});

test('every refusal keeps the answers', async () => {
  const { post, exec, form } = await setUp();
  const refusals = [await post({ ...jamie, email: 'nope' })];
  for (let count = 0; count < 5; count++) await post(jamie);
  refusals.push(await post(jamie));
  await exec.patch(`/forms/${form.id}`, { published: false });
  refusals.push(await post(jamie));

  expect(refusals.map(({ status }) => status)).toEqual([400, 429, 404]);
  for (const { body } of refusals) expect(body).toContain('value="202-555-0101"');
  expect(refusals[1].headers['retry-after']).toMatch(/^\d+$/);
});

test('each rendering has its own clientId, and sending one twice stores one response', async () => {
  const { view, post, responses } = await setUp();
  const idOnPage = async () => /name="clientId" value="(.+?)"/.exec((await view()).body)[1];
  const clientId = await idOnPage();
  expect(await idOnPage()).not.toBe(clientId);
  await Promise.all([post(jamie, { clientId }), post(jamie, { clientId })]);
  expect(await responses()).toHaveLength(1);
});

test("a draft's page is like a missing one", async () => {
  const { view } = await setUp({ published: false });
  const missing = await server.caller().send('GET', '/f/no%00such');
  expect(await view()).toMatchObject({ status: 404, body: missing.body });
});

describe('at the door', () => {
  test('a returning PNM is checked in unchanged, with the same thanks as a new one', async () => {
    const { addPnm, addEvent, post, pnms, arrivals } = await setUp();
    await addPnm({ ...jamie, phone: '(202) 555-0101' });
    const before = await pnms();
    const event = await addEvent();
    const door = { eventId: event.id };

    const returning = await post({ ...jamie, firstName: 'jamie', major: 'Art' }, door);
    expect(await pnms()).toEqual(before);
    expect(await arrivals(event)).toMatchObject([{ pnmId: before[0].id, checkedInBy: null }]);

    const namesake = await post({ ...jamie, phone: '202-555-0199' }, door);
    expect(namesake.body).toBe(returning.body);
    expect(namesake.body).toContain('checked in to Open House');
    expect(await pnms()).toHaveLength(2);
    expect(await arrivals(event)).toHaveLength(2);
  });

  test("the link checks nobody in to another chapter's event, or outside an event's hours", async () => {
    const ours = await setUp();
    const theirs = await setUp();
    const at = (hours) => new Date(Date.now() + hours * HOUR).toISOString();
    const events = [
      [theirs, await theirs.addEvent()],
      [ours, await ours.addEvent({ startAt: at(3), endAt: at(4) })],
      [ours, await ours.addEvent({ startAt: at(-4), endAt: at(-3) })],
    ];
    for (const [owner, event] of events) {
      expect((await ours.view(event.id)).body).not.toContain('Open House');
      const thanks = await ours.post(jamie, { eventId: event.id });
      expect(thanks.status).toBe(200);
      expect(thanks.body).not.toContain('checked in');
      expect(await owner.arrivals(event)).toEqual([]);
    }
  });
});
