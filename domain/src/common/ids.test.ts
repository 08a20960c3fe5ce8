import { expect, test } from 'vitest';
import * as z from 'zod';
import { ownId } from './fields';
import { timeOrdered } from './ids';

test('a later id sorts after an earlier one, and both pass as ids', () => {
  const now = Date.parse('2027-01-06T19:00:00Z');
  const earlier = timeOrdered('ffffffff-ffff-4fff-bfff-ffffffffffff', now);
  const later = timeOrdered('00000000-0000-4000-8000-000000000000', now + 1);
  expect(earlier < later).toBe(true);
  for (const id of [earlier, later]) expect(z.uuidv7().parse(ownId.parse(id))).toBe(id);
});
