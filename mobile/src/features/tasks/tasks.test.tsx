import { screen } from '@testing-library/react-native';
import { press, renderScreen } from '@testing/render-screen';
import { sampleTask } from '@/data/testing/samples';
import { TaskList } from './TaskList';

test("an active ticks their own task and only sees another's", async () => {
  const tasks = [
    sampleTask({ dueAt: '2020-01-06T19:00:00.000Z' }),
    sampleTask({ title: 'Buy ice', assigneeIds: [] }),
  ];
  await renderScreen(<TaskList />, { role: 'active', rows: { tasks } });
  expect(screen.getByText('Overdue · 1')).toBeTruthy();
  expect(screen.queryByText('Buy ice')).toBeNull();

  await press('Complete Print name tags', 'checkbox');
  expect(screen.getByText('Done · 1')).toBeTruthy();

  await press('All tasks', 'radio');
  expect(screen.getByText('Buy ice')).toBeTruthy();
  expect(screen.queryByRole('checkbox', { name: 'Complete Buy ice' })).toBeNull();
});
