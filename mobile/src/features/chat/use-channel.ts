import { threadOf, type Channel } from '@chapter/domain/chat/schema';
import { useRow } from '@/data/hooks';

/** A thread is named for its PNM as they are now, and exists before its first message. */
export function useChannel(id: string): Channel | undefined {
  const pnm = useRow('pnms', id);
  const stored = useRow('channels', id);
  return pnm ? threadOf(pnm) : stored;
}
