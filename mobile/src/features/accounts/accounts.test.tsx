import { screen } from '@testing-library/react-native';
import { press, renderScreen, typeInto } from '@testing/render-screen';
import { useSession } from '@/data/hooks';
import { signInStandIn } from '@/data/testing/sign-in-stand-in';
import { Text } from '@/ui/Text';
import { SignIn } from './SignIn';

function UntilSignedIn() {
  const { phase } = useSession();
  return phase === 'signedOut' ? <SignIn /> : <Text>Phase: {phase}</Text>;
}

test('signing in says what is missing and sends nothing', async () => {
  const { client } = await renderScreen(<SignIn />, { phase: 'signedOut' });
  await typeInto('Email', 'riley@example.edu');
  await press('Sign in');
  expect(await screen.findByText('Password is required')).toBeOnTheScreen();
  expect(client.calls.filter(({ method }) => method !== 'GET')).toEqual([]);
});

test.each([
  ['bad', 'That email and password do not match'],
  ['anything else', 'Phase: noChapter'],
])('the password "%s" leads to "%s"', async (password, shown) => {
  await renderScreen(<UntilSignedIn />, { phase: 'signedOut', answer: signInStandIn });
  await typeInto('Email', 'riley@example.edu');
  await typeInto('Password', password);
  await press('Sign in');
  expect(await screen.findByText(shown)).toBeOnTheScreen();
});
