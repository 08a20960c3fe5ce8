import { formPath, STARTER_FORM } from '@chapter/domain/forms/rules';
import { expect, test } from './support/fixtures';

const jamie = { 'First name': 'Jamie', 'Last name': 'Rivers', Phone: '202-555-0101' };

const publish = ({ exec }, changes = {}) =>
  exec.post('/forms', { ...STARTER_FORM, published: true, ...changes });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const shownLink = (page) => page.getByText(/\/f\/\w+/).innerText();

async function send(page, answers) {
  for (const [name, value] of Object.entries(answers))
    await page.getByRole('textbox', { name }).fill(value);
  await button(page, 'Send').click();
}

// Every browser here has one address. Stepping the clock instead would disturb later test files.
const forgetLimits = (server) => server.services.db.deleteFrom('limits').execute();
test.beforeEach(({ server }) => forgetLimits(server));

test('acceptance 6: a form that requires Major rejects a blank one, then creates a PNM', async ({
  chapter,
  open,
}) => {
  const page = await open(chapter.exec, 'forms');
  await button(page, 'Use the starter form').click();
  await page.getByRole('button', { name: /^Major/ }).click();
  await page.getByRole('switch', { name: 'Required' }).click();
  await button(page, 'Save form').click();
  await button(page, 'Publish').click();

  const visitor = await open(null, await shownLink(page), { javaScriptEnabled: false });
  await send(visitor, jamie);
  await expect(visitor.getByLabel('Major')).toHaveAccessibleDescription('Major is required');
  expect(await chapter.exec.get('/pnms')).toEqual([]);

  await send(visitor, { Major: 'Biology' });
  await expect(visitor.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Jamie Rivers/ })).toBeVisible();
  expect(await chapter.exec.get('/pnms')).toMatchObject([
    { firstName: 'Jamie', major: 'Biology', source: 'form', stage: 'New' },
  ]);
});

test('a built form keeps markup as text and an option with commas whole', async ({
  chapter,
  open,
}) => {
  const typed = '<img src=x> & "more"';
  const page = await open(chapter.exec, 'forms');
  await button(page, 'Start from scratch').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(typed);
  await button(page, 'Add question').click();
  await button(page, 'Your own question').click();
  await page.getByRole('textbox', { name: 'Question' }).fill(`Pick ${typed}`);
  await page.getByRole('radio', { name: 'Multi-choice' }).click();
  await page.getByRole('button', { name: /^Pick/ }).click();
  await button(page, 'Save form').click();
  await expect(page.getByText('Add at least one option')).toBeVisible();
  await page.getByRole('textbox', { name: 'Options' }).fill('Film, TV and anime\nMusic');
  // A press this soon after the last counts as a double tap, unless time has moved on.
  await page.clock.setSystemTime(Date.now() + 1000);
  await button(page, 'Save form').click();
  await button(page, 'Publish').click();

  const visitor = await open(null, await shownLink(page));
  await expect(visitor.getByRole('heading')).toHaveText(typed);
  const choices = visitor.getByRole('group', { name: `Pick ${typed}` }).getByRole('checkbox');
  await expect(choices).toHaveCount(2);
  await choices.first().check();
  await send(visitor, { 'First name': '<b>Jamie</b>', 'Last name': 'Rivers' });

  await page.getByRole('button', { name: /^<b>Jamie<\/b> Rivers/ }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText(`Pick ${typed}`)).toBeVisible();
  await sheet.getByRole('button', { name: /^Create PNM/ }).click();
  await expect(button(sheet, 'Open PNM')).toBeVisible();
  const [form] = await chapter.exec.get('/forms');
  const [{ answers }] = await chapter.exec.get(`/forms/${form.id}/responses`);
  expect(answers[form.fields[2].key]).toEqual(['Film, TV and anime']);
});

test('the sixth form in a minute keeps its answers and sends them again by itself', async ({
  chapter,
  open,
  server,
  request,
}) => {
  const form = await publish(chapter);
  const visitor = await open(null, formPath(form));
  await visitor.clock.install();
  const answers = { firstName: 'Morgan', lastName: 'Lee', phone: '202-555-0102' };
  for (let count = 0; count < 5; count++)
    await request.post(`${server.url}/forms/${form.id}/responses`, { data: { answers } });

  await send(visitor, jamie);
  await expect(visitor.getByRole('alert')).toContainText('it sends them again');
  await expect(visitor.getByLabel('First name')).toHaveValue('Jamie');
  await forgetLimits(server);
  await visitor.clock.fastForward(65_000);
  await expect(visitor.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  expect(await chapter.exec.get(`/forms/${form.id}/responses`)).toHaveLength(6);
});

test("an active shows the door's code, which checks a returning PNM in", async ({
  chapter,
  open,
}) => {
  await publish(chapter);
  const pnm = await chapter.addPnm({ phone: jamie.Phone });
  const event = await chapter.addEvent();
  const page = await open(chapter.active, `events/${event.id}/door`);
  await button(page, 'Show the check-in QR code').click();
  await expect(page.getByRole('img', { name: /QR code to check in/ })).toBeVisible();

  const visitor = await open(null, await shownLink(page));
  await send(visitor, jamie);
  await expect(visitor.getByText("You're checked in to Open House")).toBeVisible();
  expect(await chapter.exec.get(`/events/${event.id}/attendance`)).toMatchObject([
    { pnmId: pnm.id },
  ]);
});

test('publishing needs a connection', async ({ chapter, open }) => {
  const form = await publish(chapter, { published: false });
  const page = await open(chapter.exec, `forms/${form.id}`);
  await expect(button(page, 'Publish')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Publish').click();
  await expect(page.getByText("You're offline", { exact: true }).last()).toBeVisible();
  expect(await chapter.exec.get(`/forms/${form.id}`)).toMatchObject({ published: false });
});
