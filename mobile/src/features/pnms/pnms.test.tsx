import { screen, waitFor } from '@testing-library/react-native';
import { press, renderScreen, typeInto } from '@testing/render-screen';
import { sampleNote, samplePnm } from '@/data/testing/samples';
import { Duplicates } from '../duplicates/Duplicates';
import { Merge } from '../duplicates/Merge';
import { PnmDetail, Pnms } from './Pnms';

const jamie = samplePnm({ hometown: 'Austin', avgRating: 4 });
const twin = samplePnm({ hometown: 'Dallas', stage: 'Cut', createdAt: '2027-01-07T00:00:00.000Z' });
const zoe = samplePnm({ firstName: 'Zoë', lastName: 'Park', formerIds: ['merged-away'] });
const rows = {
  pnms: [jamie, twin, zoe],
  notes: [sampleNote({ pnmId: jamie.id, authorId: 'someone', rating: 4 })],
};

test('the list hides cut PNMs, searches and opens a profile', async () => {
  const { opened } = await renderScreen(<Pnms params={{}} />, { role: 'active', rows });
  expect(screen.getAllByText('Jamie Rivers')).toHaveLength(1);
  await typeInto('Search PNMs', 'zoe');
  await waitFor(() => expect(screen.queryByText('Jamie Rivers')).toBeNull());
  await press(/Zoë Park/);
  expect(opened).toEqual([{ name: 'Pnm', params: { id: zoe.id } }]);
});

test('a note written offline counts toward the average at once', async () => {
  await renderScreen(<PnmDetail params={{ id: jamie.id }} />, { role: 'active', rows });
  await press('5 stars', 'radio');
  await press('Add note');
  expect(screen.getByText('4.50')).toBeTruthy();
  expect(screen.getAllByRole('button', { name: 'Delete note' })).toHaveLength(1);
});

test('a merged-away id opens the survivor', async () => {
  await renderScreen(<PnmDetail params={{ id: 'merged-away' }} />, { role: 'exec', rows });
  expect(screen.getByRole('heading', { name: 'Zoë Park' })).toBeTruthy();
});

test('a duplicate leads to a merge into the older profile', async () => {
  const { opened } = await renderScreen(<Duplicates />, { role: 'exec', rows });
  await press(/^Merge Jamie/);
  expect(opened).toEqual([{ name: 'Merge', params: { id: jamie.id, otherId: twin.id } }]);
});

test('a merge starts from the stage that someone chose', async () => {
  await renderScreen(<Merge params={{ id: jamie.id, otherId: twin.id }} />, { role: 'exec', rows });
  expect(screen.getByRole('radio', { name: 'Cut', checked: true })).toBeTruthy();
  expect(screen.getByRole('radio', { name: 'Austin', checked: true })).toBeTruthy();
});
