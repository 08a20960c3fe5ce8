import { screen } from '@testing-library/react-native';
import { press, renderScreen } from '@testing/render-screen';
import { MY_ID, sampleEvent, samplePnm } from '@/data/testing/samples';
import { BumpTeams } from './BumpTeams';
import { PairingPage } from './PairingPage';
import { YourPnms } from './YourPnms';

const event = sampleEvent({ id: 'e1' });
const pnms = [samplePnm({ id: 'p1', firstName: 'Ava', lastName: 'Stone', interests: ['Golf'] })];
const pairs = [{ rotation: 1, pnmId: 'p1', memberId: MY_ID, locked: false }];
const draft = {
  ...{ id: 'e1', eventId: 'e1', revision: 1, canUndo: false, limit: 1, pairs },
  ...{ memberIds: [MY_ID], pnmIds: ['p1'], absentIds: [] },
  settings: { rotations: 1, maxPerActive: null, faces: 'new', useTeams: false },
};
const plan = { id: 'e1', eventId: 'e1', rotations: 1, pairs, publishedBy: MY_ID, publishedAt: '' };

test('a draft says who counts, and publishing needs a connection', async () => {
  await renderScreen(<PairingPage params={{ eventId: 'e1' }} />, {
    role: 'exec',
    rows: { events: [event], pnms, pairingDrafts: [draft] },
  });
  expect(await screen.findByText('Ava Stone')).toBeTruthy();
  expect(screen.getByText(/everyone counts: 1 PNM/)).toBeTruthy();
  await press('Publish');
  expect(await screen.findByText(/You.re offline/)).toBeTruthy();
});

test('an active with nothing in common is told what to ask about', async () => {
  const { opened } = await renderScreen(<YourPnms eventId="e1" />, {
    role: 'active',
    rows: { events: [event], pnms, pairingPlans: [plan] },
  });
  await press(/Ask about Golf/);
  expect(opened).toEqual([{ name: 'Pnm', params: { id: 'p1' } }]);
});

test('a bump team opens for editing', async () => {
  const bumpTeams = [{ id: 't1', name: 'Front room', memberIds: [MY_ID] }];
  const { opened } = await renderScreen(<BumpTeams />, { role: 'exec', rows: { bumpTeams } });
  await press(/Front room/);
  expect(opened).toEqual([{ name: 'EditBumpTeam', params: { id: 't1' } }]);
});
