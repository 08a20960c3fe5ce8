import { listProviders } from '@chapter/domain/identities/endpoints';
import { useCallback } from 'react';
import { useClient } from '@/data/hooks';
import { useOptionalAnswer } from '@/data/use-answer';
import { Button } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';
import { beginSocialSignIn, completeSocialSignIn } from './social-flow';

/** A button for each provider that the operator has set up. */
export function SocialSignIn() {
  const client = useClient();
  const { attempt } = useFeedback();
  const providers = useOptionalAnswer(useCallback(() => client.call(listProviders, {}), [client]));

  async function signIn(id: string) {
    const code = await beginSocialSignIn(client, id);
    if (code) await completeSocialSignIn(client, code);
  }

  return providers?.map(({ id, label }) => (
    <Button
      key={id}
      variant="outline"
      label={`Continue with ${label}`}
      onPress={() => attempt(() => signIn(id))}
    />
  ));
}
