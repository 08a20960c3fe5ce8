import * as z from 'zod';
import type { Client } from '@/data/client';
import { useStored } from '@/data/hooks';

/** The in-app badge, which each push raises by one. */
const KEY = 'notifications.badge';
const count = z.number().catch(0);

export const useBadge = () => useStored(KEY, count, 0)[0];

export function changeBadge(client: Client, change: (now: number) => number) {
  const now = count.parse(client.store.getState().stored.get(KEY));
  const next = change(now);
  if (next !== now) client.setValue(KEY, next);
}
