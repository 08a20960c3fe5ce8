import { screen } from '@testing-library/react-native';
import { press, renderScreen } from '@testing/render-screen';
import { openAuthSessionAsync } from 'expo-web-browser';
import { FIXED_TOKENS } from '@/data/testing/sign-in-stand-in';
import { completeSocialSignIn } from './social-flow';
import { SocialSignIn } from './SocialSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const ANSWERS = {
  '/auth/providers': [{ id: 'campus', label: 'Campus ID' }],
  '/auth/providers/campus/start': { url: 'https://login.example.edu/authorize', secret: 'kept' },
  '/auth/providers/finish': FIXED_TOKENS,
};

async function returnFromBrowser(result) {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result);
  const { client } = await renderScreen(<SocialSignIn />, {
    phase: 'signedOut',
    answer: ({ path }) => ANSWERS[path],
  });
  await screen.findByText('Continue with Campus ID');
  await press('Continue with Campus ID');
  const finishes = () => client.calls.filter(({ path }) => path.endsWith('/finish'));
  return { client, finishes };
}

test('the code that the browser returns is traded once, though Android also sends it as a link', async () => {
  const { client, finishes } = await returnFromBrowser({
    type: 'success',
    url: 'chapterrecruitment://social?code=one-time_1',
  });
  expect(finishes()).toMatchObject([{ body: { code: 'one-time_1', secret: 'kept' } }]);
  await completeSocialSignIn(client, 'one-time_1');
  expect(finishes()).toHaveLength(1);
});

test('closing the browser signs nobody in', async () => {
  const { finishes } = await returnFromBrowser({ type: 'cancel' });
  expect(finishes()).toEqual([]);
});
