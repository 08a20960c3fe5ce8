import type { RushEvent } from '@chapter/domain/events/schema';
import { useRow } from '@/data/hooks';
import { EventGone } from '@/features/events/EventGone';
import type { ScreenProps } from '@/navigation/screen';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';
import { whoCounts } from './describe';
import { PlanEditor } from './PlanEditor';
import { useDraft, useListed } from './use-plan';
import { usePlanActions } from './use-plan-actions';

export function PairingPage({ params }: ScreenProps<'Pairing'>) {
  const event = useRow('events', params.eventId);
  const desk = useDraft(params.eventId);
  if (!event) return <EventGone />;
  return desk ? <PlanEditor event={event} desk={desk} /> : <NoPlan event={event} />;
}

function NoPlan({ event }: { event: RushEvent }) {
  const { make } = usePlanActions(event.id);
  const listed = useListed(event);
  const hasPnms = listed.pnms.length > 0;
  return (
    <Page title="Pairing" subtitle={event.title}>
      <EmptyState
        icon="git-compare-outline"
        title="No plan yet"
        message={hasPnms ? whoCounts(listed) : 'Add or import PNMs, then come back to pair them.'}
      >
        {hasPnms && <Button label="Make a pairing plan" icon="sparkles" onPress={() => make({})} />}
      </EmptyState>
    </Page>
  );
}
