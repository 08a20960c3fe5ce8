import { expect, onTestFinished, test, vi } from 'vitest';
import { createLocalPush } from './push';

async function sendWith(permission) {
  const info = vi.spyOn(console, 'info').mockReturnValue();
  onTestFinished(() => info.mockRestore());
  const raiseBadge = vi.fn();
  const push = createLocalPush({ readPermission: () => permission, raiseBadge });
  expect(await push.register()).toBe(permission);
  await push.send('member', 'A vote is open', 'Whether to cut 2 PNMs');
  return {
    badges: raiseBadge.mock.calls.length,
    lines: info.mock.calls.map((call) => call.slice(1)),
  };
}

test('a push writes to the console and raises the badge', async () => {
  expect(await sendWith('granted')).toEqual({
    badges: 1,
    lines: [['member', 'A vote is open', 'Whether to cut 2 PNMs']],
  });
});

test('with permission denied, a push only raises the badge', async () => {
  expect(await sendWith('denied')).toEqual({ badges: 1, lines: [] });
});
