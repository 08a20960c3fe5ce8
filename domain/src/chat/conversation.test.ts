import { expect, test } from 'vitest';
import { joinHistory, summarizeChat } from './conversation';

const run = (first, last, shift = 0) =>
  Array.from({ length: last - first + 1 }, (_, index) => ({
    id: `m${first + index}`,
    position: first + index + shift,
  }));

test('history keeps what the moving window leaves behind', () => {
  expect(joinHistory(run(1, 150), run(53, 152))).toEqual(run(1, 152));
  expect(joinHistory(run(1, 50), run(51, 150))).toEqual(run(1, 150));
});

test('history is let go, not shown with a gap, when the window jumps past it', () => {
  expect(joinHistory(run(1, 150), run(152, 251))).toEqual(run(152, 251));
});

test('history is let go when a merge renumbers the thread', () => {
  expect(joinHistory(run(1, 150), run(51, 150, 10))).toEqual(run(51, 150, 10));
});

test("unread counts leave out one's own, what was read and what came before joining", () => {
  const said = (channelId, position, senderId, day) => ({
    id: channelId + position,
    channelId,
    position,
    senderId,
    sentAt: `2027-01-0${day}`,
  });
  const { channels, threads } = summarizeChat(
    [
      { id: 'decor', name: 'Decor', kind: 'custom' },
      { id: 'ava', name: 'Ava', kind: 'pnm' },
      { id: 'bo', name: 'Bo', kind: 'pnm' },
      { id: 'all', name: 'all', kind: 'general' },
    ],
    [
      said('all', 3, 'me', 4),
      said('all', 1, 'other', 3),
      said('all', 2, 'other', 3),
      said('ava', 1, 'other', 1),
      said('bo', 1, 'other', 5),
    ],
    { id: 'me', joinedAt: '2027-01-02' },
    new Map([['all', 1]]),
  );
  const brief = ({ channel, unread, latest }) => [channel.id, unread, latest?.position];
  expect(channels.map(brief)).toEqual([
    ['all', 1, 3],
    ['decor', 0, undefined],
  ]);
  expect(threads.map(brief)).toEqual([
    ['bo', 1, 1],
    ['ava', 0, 1],
  ]);
});
