import { useDeferredValue } from 'react';
import { useChapter } from '@/data/hooks';
import { InterestPrompt } from '@/features/interests/InterestPrompt';
import { YourPnms } from '@/features/pairing/YourPnms';
import { OpenVotes } from '@/features/votes/OpenVotes';
import { Page } from '@/ui/Page';
import { useNow } from '@/ui/use-now';
import { ConversionChart } from './ConversionChart';
import { FirstSteps } from './FirstSteps';
import { Greeting } from './Greeting';
import { MainAction } from './MainAction';
import { Shortcuts } from './Shortcuts';
import { Standing } from './Standing';
import { UpcomingEvents } from './UpcomingEvents';
import { useDashboard } from './use-dashboard';

export function Home() {
  const { name } = useChapter();
  const now = useNow();
  const counts = useDashboard(now);
  const hasPnms = Object.values(counts.stageCounts).some(Boolean);
  // What starts below the screen's edge waits until the top has been painted.
  const isWhole = useDeferredValue(true, false);
  return (
    <Page title="Home" subtitle={name}>
      <Greeting counts={counts} now={now} />
      <MainAction now={now} />
      <OpenVotes />
      <YourPnms />
      {hasPnms ? <Standing counts={counts} /> : <FirstSteps />}
      {isWhole && (
        <>
          {hasPnms && <ConversionChart />}
          <InterestPrompt />
          <Shortcuts />
          <UpcomingEvents now={now} />
        </>
      )}
    </Page>
  );
}
