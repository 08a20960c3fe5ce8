import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { FeedbackProvider, useFeedback } from '.';
import { ThemeProvider } from '../theme';

beforeEach(() => jest.useFakeTimers());

const wrapper = ({ children }) => (
  <ThemeProvider scheme="light">
    <FeedbackProvider>{children}</FeedbackProvider>
  </ThemeProvider>
);
const start = () => renderHook(useFeedback, { wrapper }).result.current;

it('asks questions one at a time and gives each its own answer', async () => {
  const { confirm } = start();
  let answers;
  await act(async () => {
    answers = Promise.all([
      confirm({ title: 'Delete this task?', action: 'Delete' }),
      confirm({ title: 'Leave the chapter?', action: 'Leave' }),
    ]);
  });
  expect(screen.queryByText('Leave the chapter?')).toBeNull();
  fireEvent.press(await screen.findByText('Delete'));
  await screen.findByText('Leave the chapter?');
  fireEvent.press(screen.getByText('Cancel'));
  expect(await answers).toEqual([true, false]);
});

it('shows a failure in place of the success message', async () => {
  const { attempt } = start();
  await act(async () => {
    expect(await attempt(() => Promise.reject(new Error("You're offline")), 'Saved')).toBe(false);
  });
  expect(screen.getByText("You're offline")).toBeTruthy();
  expect(screen.queryByText('Saved')).toBeNull();
});

it('offers Undo, and says so when undoing fails', async () => {
  const { attempt } = start();
  const undo = () => {
    throw new Error('That task was deleted');
  };
  await act(async () => expect(await attempt(async () => {}, 'Done', { undo })).toBe(true));
  fireEvent.press(screen.getByText('Undo'));
  expect(await screen.findByText('That task was deleted')).toBeTruthy();
});
