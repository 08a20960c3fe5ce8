import { expect, test } from './support/fixtures';

test('a merge keeps the picks, and an offline note lands on the survivor', async ({
  chapter,
  open,
}) => {
  const survivor = await chapter.addPnm({ phone: '202-555-0101' });
  const other = await chapter.addPnm({ phone: '202-555-0199', major: 'Biology' });
  const active = await open(chapter.active, `pnms/${other.id}`);
  await active.getByRole('textbox', { name: 'Your note' }).fill('Written in the basement');
  await active.context().setOffline(true);
  await active.getByRole('button', { name: 'Add note' }).click();

  const exec = await open(chapter.exec, 'pnms');
  await exec.getByRole('button', { name: 'List tools' }).click();
  await exec.getByRole('button', { name: /Duplicates.*1 to check/ }).click();
  await exec.getByRole('button', { name: /^Merge Jamie/ }).click();
  await exec.getByRole('radio', { name: '202-555-0199' }).click();
  await exec.getByRole('button', { name: 'Merge profiles' }).click();
  await exec.getByRole('button', { name: 'Merge', exact: true }).click();
  await expect(exec.getByText('No duplicates')).toBeVisible();
  expect(await chapter.admin.get('/pnms')).toMatchObject([
    { id: survivor.id, phone: '202-555-0199', major: 'Biology' },
  ]);

  await active.context().setOffline(false);
  await expect(active.getByText('Other phone')).toBeVisible();
  await expect(active.getByRole('article')).toContainText(['Written in the basement']);
  await expect.poll(() => chapter.admin.get(`/pnms/${survivor.id}/notes`)).toHaveLength(1);
});

test('"Not the same" holds for every exec, and can be undone', async ({ chapter, open }) => {
  await chapter.addPnm({ firstName: 'Mike' });
  await chapter.addPnm({ firstName: 'Michael' });
  const admin = await open(chapter.admin, 'duplicates');
  const exec = await open(chapter.exec, 'duplicates');
  await expect(admin.getByText('Another form of the first name')).toBeVisible();
  await exec.getByRole('button', { name: /^Not the same/ }).click();
  await expect(admin.getByText('No duplicates')).toBeVisible();
  await exec.getByRole('button', { name: 'Undo' }).click();
  await expect(admin.getByRole('heading', { name: /Might be/ })).toBeVisible();
});
