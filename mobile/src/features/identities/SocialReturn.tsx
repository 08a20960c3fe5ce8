import { useEffect, useState } from 'react';
import { messageOf } from '@/data/errors';
import { useClient } from '@/data/hooks';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { ErrorState } from '@/ui/ErrorState';
import { Loading } from '@/ui/Loading';
import { Page } from '@/ui/Page';
import { completeSocialSignIn } from './social-flow';

/** Where a provider's page returns to. */
export function SocialReturn({ params: { code = '' } }: ScreenProps<'SocialReturn'>) {
  const client = useClient();
  const { backTo } = useNavigator();
  const [problem, setProblem] = useState<string>();
  useEffect(() => {
    completeSocialSignIn(client, code).catch((error: unknown) => setProblem(messageOf(error)));
  }, [client, code]);

  return (
    <Page title="Signing in">
      {problem ? (
        <ErrorState title="Not signed in" message={problem} onRetry={() => backTo('SignIn')} />
      ) : (
        <Loading message="Signing you in" />
      )}
    </Page>
  );
}
