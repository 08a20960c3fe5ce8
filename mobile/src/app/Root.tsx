import type { Client } from '@/data/client';
import { ClientProvider } from '@/data/ClientProvider';
import { useSession } from '@/data/hooks';
import { AppNavigator } from '@/navigation/AppNavigator';
import { ErrorBoundary } from '@/navigation/ErrorBoundary';
import { FirstSync } from './FirstSync';
import { Look } from './Look';
import { MemberRoot } from './MemberRoot';

export function Root({ client }: { client: Client }) {
  return (
    <ClientProvider client={client}>
      <Look>
        <ErrorBoundary title="Chapter Recruitment">
          <CurrentPhase />
        </ErrorBoundary>
      </Look>
    </ClientProvider>
  );
}

function CurrentPhase() {
  const { phase } = useSession();
  if (phase === 'starting' || phase === 'loading') return <FirstSync />;
  return <AppNavigator phase={phase} MemberRoot={MemberRoot} />;
}
