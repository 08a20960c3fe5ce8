import { expect, test, vi } from 'vitest';
import { startCall, startText } from './contact';
import { openUrl } from './open-url';

vi.mock('./open-url', () => ({ openUrl: vi.fn() }));

test.each([
  ['(202) 555-0143', '2025550143'],
  ['202-555-0143 x12', '2025550143'],
  ['+44 (0)20 7946 0958', '+442079460958'],
])('%s is dialled as %s', async (phone, dialled) => {
  await startCall(phone);
  expect(openUrl).toHaveBeenLastCalledWith(`tel:${dialled}`);
  await startText(phone);
  expect(openUrl).toHaveBeenLastCalledWith(`sms:${dialled}`);
});
