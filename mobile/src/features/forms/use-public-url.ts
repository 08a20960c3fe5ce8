import { getFormsAddress } from '@chapter/domain/forms/endpoints';
import { useEffect } from 'react';
import * as z from 'zod';
import { useClient, useConnection, useStored } from '@/data/hooks';

const address = z.string();

/** What a form's or an invitation's link starts with. The server's word is kept, so a door without signal has it. */
export function usePublicUrl(): string {
  const client = useClient();
  const { online } = useConnection();
  const [publicUrl, setPublicUrl] = useStored('publicUrl', address, client.serverUrl);

  useEffect(() => {
    if (!online) return;
    client
      .call(getFormsAddress, {})
      .then((answer) => setPublicUrl(answer.publicUrl ?? undefined))
      // The last known address serves until the next try.
      .catch(() => undefined);
  }, [client, online, setPublicUrl]);

  return publicUrl;
}
