import { screen } from '@testing-library/react-native';
import { renderScreen, settle } from '@testing/render-screen';
import { sampleId, sampleTask } from '@/data/testing/samples';
import { changeBadge } from './badge';
import { NotificationBell } from './NotificationBell';
import { NotificationHost } from './NotificationHost';

test('the bell counts a pushed notification whose badge was never stored', async () => {
  const task = sampleTask({ createdBy: sampleId() });
  const { client } = await renderScreen(
    <>
      <NotificationHost />
      <NotificationBell />
    </>,
    { role: 'active', rows: { tasks: [task] } },
  );
  await settle(() => {
    changeBadge(client, () => 0);
    client.setValue('notifications.pushed', [`task:${task.id}`]);
  });
  expect(screen.getByRole('button', { name: 'Notifications, 1 new' })).toBeTruthy();
});
