import { Refusal } from '@chapter/domain/api/refusal';
import { render, screen } from '@testing-library/react-native';
import { press, settle } from '@testing/render-screen';
import { samplePnm } from '@/data/testing/samples';
import { seededClient } from '@/data/testing/seeded-client';
import { openOnArrival } from '@/navigation/held-link';
import { Root } from './Root';

// The shell alone: every screen is a page with its title, and Home leads to two others.
jest.mock('@/navigation/registry', () => {
  const { SHARED_ROUTES } = jest.requireActual('@/navigation/routes');
  const { useNavigator } = jest.requireActual('@/navigation/use-navigator');
  const { Button } = jest.requireActual('@/ui/Button');
  const { Page } = jest.requireActual('@/ui/Page');
  const pageFor = (name) =>
    function Titled() {
      const { navigate } = useNavigator();
      return (
        <Page title={`${name} page`}>
          <Button label="Open a PNM" onPress={() => navigate('Pnm', { id: 'p1' })} />
          <Button label="Open import" onPress={() => navigate('Import')} />
        </Page>
      );
    };
  const registry = new Map(
    Object.entries(SHARED_ROUTES).map(([name, route]) => [
      name,
      { ...route, component: pageFor(name) },
    ]),
  );
  const load = jest
    .fn()
    .mockRejectedValueOnce(new Error('No network'))
    .mockResolvedValue(pageFor('Import'));
  registry.set('Import', { ...SHARED_ROUTES.Import, permission: 'managePnms', load });
  return { registry };
});
// The phone keeps the latest link until it is cleared.
let mockLink: string | null = null;
let mockListener: (event: { url: string }) => void;
jest.mock('expo-linking', () => ({
  createURL: () => 'chapterrecruitment://',
  getLinkingURL: () => mockLink,
  clearInitialURL: () => (mockLink = null),
  addEventListener: (_type, listener) => ((mockListener = listener), { remove() {} }),
}));
jest.mock('@/features/chat/ChatButton', () => ({ ChatButton: () => null }));
jest.mock('@/features/notifications/NotificationHost', () => ({ NotificationHost: () => null }));

async function start(seed) {
  const client = await seededClient(seed);
  render(<Root client={client} />);
  await screen.findByText(/ page$/);
  return client;
}

test.each([
  ['signedOut', 'SignIn page'],
  ['noChapter', 'ChapterSetup page'],
  [undefined, 'Home page'],
])('the phase %s starts at %s', async (phase, title) => {
  await start({ phase });
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a screen opens in the current tab, hides the one beneath and leads back to it', async () => {
  await start();
  await press('Tasks', 'tab');
  await press('Open a PNM');
  expect(screen.getByText('Pnm page')).toBeOnTheScreen();
  expect(screen.queryByText('Tasks page')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Tasks' })).toBeSelected();
  await press('Back');
  expect(screen.getByText('Tasks page')).toBeOnTheScreen();
});

test('a held link opens once its phase is reached, and signing out leaves it', async () => {
  openOnArrival('Votes');
  const client = await start({ role: 'active' });
  expect(await screen.findByText('Votes page')).toBeOnTheScreen();
  await settle(client.signOut);
  expect(screen.getByText('SignIn page')).toBeOnTheScreen();
});

test('the launch link and a later one each open their screen once', async () => {
  mockLink = 'chapterrecruitment://votes';
  await start();
  expect(screen.getByText('Votes page')).toBeOnTheScreen();
  expect(mockLink).toBeNull();

  await settle(() => mockListener({ url: (mockLink = 'chapterrecruitment://pnms/p1') }));
  expect(screen.getByText('Pnm page')).toBeOnTheScreen();
  screen.unmount();
  await start();
  expect(screen.getByText('Home page')).toBeOnTheScreen();
});

test('a screen needs its permission', async () => {
  await start({ role: 'active' });
  await press('Open import');
  expect(screen.getByText("Your role can't open this")).toBeOnTheScreen();
});

test('a screen that fails to download can be tried again', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await start({ role: 'exec' });
  await press('Open import');
  await settle();
  await press('Try again');
  expect(await screen.findByText('Import page')).toBeOnTheScreen();
});

describe('a queued note', () => {
  const pnm = samplePnm();
  const queue = (client) => settle(() => client.queue('addNote', { pnmId: pnm.id, text: 'Kind' }));

  test('is counted while offline', async () => {
    await queue(await start({ rows: { pnms: [pnm] } }));
    expect(await screen.findByText('Offline · 1 change waiting to send')).toBeOnTheScreen();
  });

  test("shows the server's refusal, and leads to Not sent", async () => {
    const answer = () => new Refusal(404, 'not_found', 'That PNM no longer exists');
    await queue(await start({ rows: { pnms: [pnm] }, answer }));
    expect(await screen.findByText('That PNM no longer exists')).toBeOnTheScreen();
    await press(/1 change not sent/);
    expect(screen.getByText('NotSent page')).toBeOnTheScreen();
  });
});
