import type { PhotoSize } from '@chapter/domain/photos/photo';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useClient } from '@/data/hooks';
import type { State } from '@/data/store';
import { ignore } from '@/data/timing';
import { photoStoreOf } from './photo-store';

/** A source for `Avatar`, or null while there is nothing to show. */
export function usePhoto({ id, photoUrl }: Pick<Pnm, 'id' | 'photoUrl'>, size: PhotoSize) {
  const client = useClient();
  const [loaded, setLoaded] = useState<{ id: string; photoUrl: string; uri: string }>();
  const isMissing = photoUrl !== null && photoUrl !== loaded?.photoUrl;
  const online = useSelector((state: State) => isMissing && state.connection.online);

  // Runs again when the connection returns.
  useEffect(() => {
    if (!photoUrl || !isMissing) return;
    let wanted = true;
    void photoStoreOf(client)
      ?.load(photoUrl, size)
      .then((uri) => wanted && uri && setLoaded({ id, photoUrl, uri }), ignore);
    return () => void (wanted = false);
  }, [client, id, photoUrl, size, isMissing, online]);

  // A queued photo stays up until the server's copy of it has loaded.
  const last = loaded?.id === id ? loaded.uri : undefined;
  const uri = photoUrl && ((isMissing && photoStoreOf(client)?.peek(photoUrl)) || last);
  return useMemo(() => (uri ? { uri } : null), [uri]);
}
