import { withCounts } from '@chapter/domain/votes/rules';
import { screen, userEvent } from '@testing-library/react-native';
import { press, renderScreen } from '@testing/render-screen';
import { MY_ID, sampleId, samplePnm } from '@/data/testing/samples';
import { StartVoteSheet } from './StartVoteSheet';
import { VoteList } from './VoteList';
import { VotePage } from './VotePage';

const pnm = samplePnm();
const vote = withCounts(
  {
    id: sampleId(),
    pnmIds: [pnm.id],
    purpose: 'cut',
    status: 'open',
    quorum: 3,
    passPercent: 66,
    openedAt: '2027-01-06T19:00:00.000Z',
    chapterId: pnm.chapterId,
    openedBy: MY_ID,
    liveResults: false,
    closesAt: null,
    closedAt: null,
    stagesAtOpening: {},
  },
  new Map(),
);
const rows = { pnms: [pnm], votes: [vote] };

test('the list opens a vote', async () => {
  const { opened } = await renderScreen(<VoteList />, { rows });
  await press(/Vote to cut · Jamie Rivers/);
  expect(opened).toEqual([{ name: 'Vote', params: { id: vote.id } }]);
});

test('a ballot that the server never got is not shown as cast', async () => {
  const { client } = await renderScreen(<VotePage params={{ id: vote.id }} />, { rows });
  await userEvent.press(await screen.findByRole('radio', { name: 'No, keep' }));
  expect(await screen.findByText('Jamie Rivers · Not voted yet')).toBeOnTheScreen();
  expect(client.calls).toMatchObject([{ body: { pnmId: pnm.id, choice: 'no' } }]);
});

test('an exec is not offered live results', async () => {
  await renderScreen(<StartVoteSheet pnmIds={[pnm.id]} onClose={jest.fn()} />, {
    role: 'exec',
    rows,
  });
  expect(await screen.findByText('Vote on Jamie Rivers')).toBeOnTheScreen();
  expect(screen.queryByText('Live results')).toBeNull();
});
