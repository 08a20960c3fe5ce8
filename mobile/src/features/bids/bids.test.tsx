import { screen } from '@testing-library/react-native';
import { press, renderScreen } from '@testing/render-screen';
import { samplePnm } from '@/data/testing/samples';
import { BidBoard } from './board/BidBoard';
import { edgeSpeed } from './board/geometry';

const pnm = samplePnm();
const rows = { pnms: [pnm, samplePnm({ firstName: 'Noor', stage: 'Cut' })] };

test('an exec moves a bid by tapping its card', async () => {
  const { client } = await renderScreen(<BidBoard />, { role: 'exec', rows });
  expect(screen.queryByText('Noor Rivers')).toBeNull();
  await press(/Jamie Rivers/);
  await press('Offered');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(client.calls).toMatchObject([{ body: { bidStage: 'Offered' } }]);
});

test("an active's tap opens the PNM", async () => {
  const { opened } = await renderScreen(<BidBoard />, { role: 'active', rows });
  await press(/Jamie Rivers/);
  expect(opened).toEqual([{ name: 'Pnm', params: { id: pnm.id } }]);
});

test('a card picked up at an edge scrolls the board only once it is pushed further', () => {
  expect(edgeSpeed(350, 350, 390)).toBe(0);
  expect(edgeSpeed(380, 350, 390)).toBeGreaterThan(0);
  expect(edgeSpeed(200, 350, 390)).toBe(0);
  expect(edgeSpeed(10, 350, 390)).toBeLessThan(0);
});
