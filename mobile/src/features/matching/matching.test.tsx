import { screen } from '@testing-library/react-native';
import { press, renderScreen } from '@testing/render-screen';
import { sampleMember, samplePnm } from '@/data/testing/samples';
import { Matching } from './Matching';

const rows = {
  members: [sampleMember({ id: 'casey', displayName: 'Casey Brooks', interests: ['Golf'] })],
  pnms: [samplePnm({ id: 'jamie', interests: ['Golf', 'Chess'] })],
};

test("shows a PNM's matches, with no assigning for an active", async () => {
  await renderScreen(<Matching params={{ pnmId: 'jamie' }} />, { role: 'active', rows });
  expect(screen.getByText('Casey Brooks')).toBeTruthy();
  expect(screen.queryByText('Make point person')).toBeNull();
});

test('an exec makes a match the point person while offline', async () => {
  await renderScreen(<Matching params={{ pnmId: 'jamie' }} />, { role: 'exec', rows });
  await press('Make point person: Casey Brooks');
  expect(await screen.findByText('Point person')).toBeTruthy();
});
