import { press, renderScreen, typeInto } from '@testing/render-screen';
import { screen } from '@testing-library/react-native';
import { samplePnm } from '@/data/testing/samples';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { NotificationHost } from '@/features/notifications/NotificationHost';
import { AlertList } from '@/features/notifications/AlertList';
import { ChannelList } from './ChannelList';
import { Conversation } from './Conversation';

const channel = (id, kind) => ({ id, name: id, kind, chapterId: 'chapter', pnmId: null });
const message = (position, fields) => ({
  ...{ id: `m${position}`, clientId: `m${position}`, channelId: 'all', position, text: 'Hello' },
  ...{ senderId: 'eve', mentionPnmId: null, execsOnly: false, sentAt: '2099-01-01T00:00:00.000Z' },
  ...fields,
});
const seed = {
  role: 'active',
  rows: {
    channels: [channel('all', 'general'), channel('announcements', 'announcements')],
    messages: [message(1, { mentionPnmId: 'ava' }), message(2, { mentionPnmId: 'gone' })],
    pnms: [samplePnm({ id: 'ava', firstName: 'Ava' })],
  },
};

test('the list counts unread messages and opens a channel', async () => {
  const { opened } = await renderScreen(<ChannelList />, seed);
  expect(screen.queryByRole('button', { name: 'Add channel' })).toBeNull();
  await press(/#all, 2 unread/);
  expect(opened).toEqual([{ name: 'Channel', params: { id: 'all' } }]);
});

test('a channel shows mentions, and a message sent offline as pending', async () => {
  const { opened } = await renderScreen(<Conversation params={{ id: 'all' }} />, seed);
  expect(screen.getByText('Removed PNM')).toBeTruthy();
  await typeInto('Message', 'On my way');
  await press('Send');
  expect(screen.getByText('Pending')).toBeTruthy();
  await press(/Ava/);
  expect(opened).toEqual([{ name: 'Pnm', params: { id: 'ava' } }]);
});

test('a typed @ offers PNMs, and one that is picked is named and mentioned', async () => {
  await renderScreen(<Conversation params={{ id: 'all' }} />, {
    ...seed,
    rows: { ...seed.rows, pnms: [samplePnm({ firstName: 'Maya', lastName: 'Ortiz' })] },
  });
  for (const text of ['Write to me@may', 'Meet @ may', 'She is @rowing_mo', '@may is here now']) {
    await typeInto('Message', text);
    expect(screen.queryByText('Maya Ortiz')).toBeNull();
  }
  await typeInto('Message', 'Who met @maya or');
  await press('Maya Ortiz');
  expect(screen.getByLabelText('Message').props.value).toBe('Who met Maya Ortiz ');
  expect(screen.getByRole('button', { name: 'Remove Maya Ortiz' })).toBeTruthy();
});

test('a message that is too long stays in the box, with the reason', async () => {
  await renderScreen(<Conversation params={{ id: 'all' }} />, seed);
  await typeInto('Message', 'x'.repeat(4001));
  await press('Send');
  expect(screen.getByText(/4,?000/)).toBeTruthy();
  expect(screen.getByLabelText('Message').props.value).toHaveLength(4001);
});

test('a message raises the bell, and opening its notification lowers it', async () => {
  const info = jest.spyOn(console, 'info').mockReturnValue();
  const { opened } = await renderScreen(
    <>
      <NotificationHost />
      <NotificationBell />
      <AlertList />
    </>,
    seed,
  );
  await screen.findByRole('button', { name: 'Notifications, 1 new' });
  await press(/in #all/);
  await screen.findByRole('button', { name: 'Notifications' });
  expect(opened).toEqual([{ name: 'Channel', params: { id: 'all' } }]);
  expect(info).toHaveBeenCalledTimes(1);
});
