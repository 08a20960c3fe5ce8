import { expect, test } from 'vitest';
import { alertsFrom } from './alerts';
import { MAX_ALERTS_OF_A_KIND, notificationEdit } from './schema';

const [BEFORE, AFTER] = ['2027-01-01T00:00:00.000Z', '2027-01-03T00:00:00.000Z'];
const table = (rows = []) => new Map(rows.map((row) => [row.id, row]));

const alerts = ({ tasks, votes, messages, plans, read = [] }) =>
  alertsFrom({
    me: { id: 'me', joinedAt: '2027-01-02T00:00:00.000Z' },
    read: new Map(read),
    members: table([{ id: 'eve', displayName: 'Eve' }]),
    pnms: table([{ id: 'ava', firstName: 'Ava', lastName: 'Stone' }]),
    events: table([{ id: 'tea', title: 'Tea' }]),
    channels: table([
      { id: 'all', name: 'all', kind: 'general' },
      { id: 'news', name: 'announcements', kind: 'announcements' },
    ]),
    tasks: table(tasks),
    votes: table(votes),
    messages: table(messages),
    pairingPlans: table(plans),
  });
const told = (rows) => alerts(rows).map(({ title, body }) => `${title}: ${body}`);

const task = (id, fields) => ({
  ...{ id, title: id, status: 'open', assigneeIds: ['me'], createdBy: 'eve', createdAt: AFTER },
  ...fields,
});

test('a task notifies its assignee while it is open, unless they made it', () => {
  const tasks = [
    task('Order food'),
    task('done', { status: 'done' }),
    task('own', { createdBy: 'me' }),
    task('not mine', { assigneeIds: ['eve'] }),
  ];
  expect(told({ tasks })).toEqual(['Task assigned to you: Order food']);
});

test('an open vote notifies everyone but its opener, even those who joined since', () => {
  const vote = { pnmIds: ['ava'], purpose: 'select', status: 'open', openedBy: 'eve' };
  const votes = [
    { ...vote, id: 'one', openedAt: BEFORE },
    { ...vote, id: 'two', openedAt: AFTER, purpose: 'cut', pnmIds: ['ava', 'bo'] },
    { ...vote, id: 'closed', openedAt: AFTER, status: 'closed' },
    { ...vote, id: 'own', openedAt: AFTER, openedBy: 'me' },
  ];
  expect(told({ votes })).toEqual([
    'A vote is open: Whether to cut 2 PNMs',
    'A vote is open: Whether to select Ava Stone',
  ]);
});

test('each announcement notifies, and the latest message from others in each channel', () => {
  const said = (channelId, position, fields) => ({
    ...{ id: channelId + position, text: channelId + position, channelId, position },
    ...{ senderId: 'eve', sentAt: AFTER, ...fields },
  });
  const messages = [
    said('all', 2),
    said('all', 1),
    said('all', 3, { senderId: 'me' }),
    said('news', 1, { sentAt: BEFORE }),
    said('news', 2),
    said('news', 3),
    said('ava', 1),
  ];
  expect(
    alerts({ messages, read: [['news', 2]] }).map(({ title, body, read }) => [title, body, read]),
  ).toEqual([
    ['Announcement from Eve', 'news2', true],
    ['Announcement from Eve', 'news3', false],
    ['Eve in #all', 'all2', false],
    ['Eve about Ava Stone', 'ava1', false],
  ]);
});

test('a pairing plan notifies each time that someone else publishes it', () => {
  const pairs = [1, 2].map((rotation) => ({ rotation, memberId: 'me', pnmId: 'ava' }));
  const plan = { id: 'tea', eventId: 'tea', pairs, publishedBy: 'eve', publishedAt: AFTER };
  const idOf = (fields) => alerts({ plans: [{ ...plan, ...fields }] })[0]?.id;
  expect(told({ plans: [plan] })).toEqual(['Pairings for Tea: You have 1 PNM']);
  expect(idOf({ publishedAt: '2027-01-04T00:00:00.000Z' })).not.toBe(idOf({}));
  expect(idOf({ publishedAt: BEFORE })).toBeUndefined();
  expect(idOf({ publishedBy: 'me' })).toBeUndefined();
  expect(notificationEdit.safeParse({ seenIds: [idOf({})] }).success).toBe(true);
});

test('a flood of one kind keeps its newest and crowds out no other', () => {
  const tasks = Array.from({ length: 300 }, (_, index) => task(`t${index}`));
  const votes = [{ id: 'v', pnmIds: [], status: 'open', openedBy: 'eve', openedAt: BEFORE }];
  const found = alerts({ tasks, votes });
  expect(found).toHaveLength(MAX_ALERTS_OF_A_KIND + 1);
  expect(found.at(-1).kind).toBe('vote');
});
