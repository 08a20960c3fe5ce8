import { expect, test } from './support/fixtures';

const LINE =
  "Jamie Rivers 202-555-0143 jamie@example.edu '30 3.4 from Austin, TX, econ major, hoops, guitar";

const box = (page, name) => page.getByRole('textbox', { name, exact: true });
const line = (page) => box(page, 'Type, dictate or paste');
const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();
const stored = (chapter) => expect.poll(() => chapter.admin.get('/pnms'));
const PNM_PAGE = /pnms\/[\da-f-]{36}$/;

test('eight fields take one typed line and 2 taps from Home', async ({ chapter, open }) => {
  const page = await open(chapter.exec);
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  await page.getByRole('button', { name: 'Add PNM' }).first().click();
  await expect(line(page)).toBeFocused();
  await page.keyboard.type(LINE);
  await tap(page, 'Save');

  await expect(page).toHaveURL(PNM_PAGE);
  expect(await page.evaluate(() => window.taps)).toBe(2);
  await stored(chapter).toMatchObject([
    {
      firstName: 'Jamie',
      lastName: 'Rivers',
      phone: '202-555-0143',
      email: 'jamie@example.edu',
      gradYear: 2030,
      gpa: 3.4,
      hometown: 'Austin, TX',
      major: 'Economics',
      interests: ['Basketball', 'Guitar'],
    },
  ]);
});

test('acceptance 3: a GPA of 4.5 is refused, and 3.4 is saved in the first stage', async ({
  chapter,
  open,
}) => {
  const page = await open(chapter.exec, 'pnms/new');
  await box(page, 'First name').fill('Jamie');
  await box(page, 'Last name').fill('Rivers');
  await box(page, 'GPA').fill('4.5');
  await tap(page, 'Save');
  await expect(page.getByText('GPA must be 0.00–4.00')).toBeVisible();

  await box(page, 'GPA').fill('3.4');
  await tap(page, 'Save and add another');
  await stored(chapter).toMatchObject([{ firstName: 'Jamie', gpa: 3.4, stage: 'New' }]);
  await page.goto('pnms?stage=New');
  await expect(page.getByRole('button', { name: /Jamie Rivers/ })).toBeVisible();
});

test('acceptance 5: the same email shows a duplicate warning', async ({ chapter, open }) => {
  await chapter.addPnm({ email: 'jamie@example.edu', hometown: 'Austin, TX' });
  const page = await open(chapter.exec, 'pnms/new');
  await line(page).fill('Ava Stone JAMIE@example.edu');
  for (const text of ['Possible duplicate', 'Jamie Rivers', 'Austin, TX', 'Same email']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  await tap(page, 'Keep both');
  await expect(page.getByText('Possible duplicate')).toBeHidden();
  await tap(page, 'Save');
  await stored(chapter).toHaveLength(2);
});

test('what was typed can be added to a near miss', async ({ chapter, open }) => {
  const { id } = await chapter.addPnm({ firstName: 'Michael', interests: ['Golf'] });
  const page = await open(chapter.exec, 'pnms/new');
  await line(page).fill('Mike Rivers 202-555-0143 guitar');
  await expect(page.getByText('Might be Michael Rivers')).toBeVisible();
  await tap(page, 'Add these details to Michael Rivers');
  await expect(page).toHaveURL(new RegExp(id));
  await stored(chapter).toMatchObject([
    { firstName: 'Michael', phone: '202-555-0143', interests: ['Golf', 'Guitar'] },
  ]);
});

test('the draft survives a reload with its corrections, until it is saved', async ({
  chapter,
  open,
}) => {
  const page = await open(chapter.exec, 'pnms/new');
  await line(page).fill('jamie rivers');
  await expect(box(page, 'First name')).toHaveValue('Jamie');
  await box(page, 'First name').fill('Jaymie');
  await expect(page.getByText('Jaymie Rivers')).toBeVisible();
  await page.reload();

  await expect(line(page)).toHaveValue('jamie rivers');
  await line(page).fill('jamie rivers 3.4');
  await expect(box(page, 'GPA')).toHaveValue(/^3\.40?$/);
  await expect(box(page, 'First name')).toHaveValue('Jaymie');
  await tap(page, 'Save and add another');
  await expect(line(page)).toHaveValue('');
  await expect(line(page)).toBeFocused();
  await stored(chapter).toMatchObject([{ firstName: 'Jaymie', gpa: 3.4 }]);
  await page.reload();
  await expect(line(page)).toHaveValue('');
});

test('from the door, saving offline also checks them in', async ({ chapter, open }) => {
  const event = await chapter.addEvent();
  const page = await open(chapter.exec, `pnms/new?line=Ava%20Stone&eventId=${event.id}`);
  await expect(box(page, 'Last name')).toHaveValue('Stone');
  await page.context().setOffline(true);
  await tap(page, 'Save');
  await expect(page.getByText('Ava Stone added and checked in')).toBeVisible();
  await expect(page).toHaveURL(/\/door$/);
  await page.context().setOffline(false);
  await expect.poll(() => chapter.admin.get(`/events/${event.id}/attendance`)).toHaveLength(1);
});

test('several pasted people open the import preview', async ({ chapter, open }) => {
  const page = await open(chapter.exec, 'pnms/new');
  await line(page).fill('Jamie Rivers\t202-555-0143\nAva Stone\t202-555-0177');
  await expect(page).toHaveURL(/import$/);
  await expect(page.getByText('Ava Stone').first()).toBeVisible();
});

test("an edit leaves someone else's changes alone", async ({ chapter, open }) => {
  const { id } = await chapter.addPnm({ phone: '202-555-0143', tags: ['early'] });
  const page = await open(chapter.exec, `pnms/${id}/edit`);
  await box(page, 'Phone').fill('');
  await box(page, 'Tags').fill('legacy');
  await tap(page, 'Add a detail');
  await box(page, 'Label of detail 1').fill('Instagram');
  await box(page, 'Value of detail 1').fill('@jamie');
  await chapter.admin.patch(`/pnms/${id}`, { major: 'Biology', addTags: ['athlete'] });
  await tap(page, 'Save');

  await expect(page).toHaveURL(PNM_PAGE);
  await stored(chapter).toMatchObject([
    {
      phone: null,
      major: 'Biology',
      tags: ['early', 'athlete', 'legacy'],
      details: [{ label: 'Instagram', value: '@jamie' }],
    },
  ]);
});
