import { screen } from '@testing-library/react-native';
import { press, renderScreen, typeInto } from '@testing/render-screen';
import { MY_ID, sampleEvent, samplePnm, sampleTask } from '@/data/testing/samples';
import { PnmStages } from '@/features/chapters/PnmStages';
import { MemberPage } from '@/features/members/MemberPage';
import { Search } from '@/features/search/Search';
import { More } from '@/features/settings/More';
import { Home } from './Home';

const hoursAway = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

test('Home leads to the door of an event under way, and keeps Add PNM at hand', async () => {
  const event = sampleEvent({ startAt: hoursAway(-1), endAt: hoursAway(1) });
  const { opened } = await renderScreen(<Home />, {
    role: 'exec',
    rows: { events: [event], pnms: [samplePnm({ stage: 'Met' })] },
  });
  expect(screen.getByLabelText('1 of 1 reached Met')).toBeOnTheScreen();
  await press('Check in');
  await press('Add PNM');
  await press('Met: 1');
  expect(opened).toMatchObject([
    { name: 'Door', params: { eventId: event.id } },
    { name: 'AddPnm' },
    { name: 'Pnms', params: { stage: 'Met' } },
  ]);
});

test.each([
  ['Home', Home, 'Matching'],
  ['More', More, 'Members'],
])("%s shows an active none of the execs' tools", async (_, Screen, shown) => {
  await renderScreen(<Screen />, { role: 'active' });
  expect(screen.getByText(shown)).toBeOnTheScreen();
  expect(screen.queryByText(/Add PNM|first PNM|Import|AI sort|Delete chapter/)).toBeNull();
});

test('search finds a task', async () => {
  await renderScreen(<Search />, { rows: { tasks: [sampleTask({ title: 'Buy ice' })] } });
  await typeInto('Search the chapter', 'ice');
  expect(await screen.findByText('Buy ice')).toBeOnTheScreen();
});

test("the only admin can't step down", async () => {
  await renderScreen(<MemberPage params={{ id: MY_ID }} />, { role: 'admin' });
  expect(screen.getByRole('radio', { name: 'Exec' })).toBeDisabled();
});

test("a stage with a PNM in it can't be deleted", async () => {
  await renderScreen(<PnmStages />, {
    role: 'admin',
    rows: { pnms: [samplePnm({ stage: 'Met' })] },
  });
  await press('Delete Met');
  expect(await screen.findByText('Move 1 PNM out of “Met” before deleting it')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Met')).toBeOnTheScreen();
});
