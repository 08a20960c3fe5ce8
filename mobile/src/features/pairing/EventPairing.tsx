import type { RushEvent } from '@chapter/domain/events/schema';
import { useCan, useRow } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { joinFacts, plural } from '@/ui/format';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { whoCounts } from './describe';
import { useListed } from './use-plan';
import { usePlanActions } from './use-plan-actions';

export function EventPairing({ event }: { event: RushEvent }) {
  const { navigate } = useNavigator();
  const draft = useRow('pairingDrafts', event.id);
  const published = useRow('pairingPlans', event.id);
  if (!useCan('planPairings')) return null;
  const open = () => navigate('Pairing', { eventId: event.id });

  return (
    <Section title="Pairing" icon="git-compare-outline">
      {draft ? (
        <Row
          card
          chevron
          title="Pairing plan"
          subtitle={joinFacts(
            plural(draft.pnmIds.length, 'PNM'),
            plural(draft.settings.rotations, 'rotation'),
          )}
          status={
            <Pill label={published ? 'Published' : 'Draft'} hue={published ? 'green' : 'orange'} />
          }
          onPress={open}
        />
      ) : (
        <FirstPlan event={event} onOpen={open} />
      )}
    </Section>
  );
}

function FirstPlan({ event, onOpen }: { event: RushEvent; onOpen(): void }) {
  const { make } = usePlanActions(event.id);
  const listed = useListed(event);
  return (
    <Card>
      <Text variant="strong">Give every PNM an active to talk to</Text>
      <Text variant="secondary">{whoCounts(listed)}</Text>
      <Button
        label="Make a pairing plan"
        icon="sparkles"
        variant="outline"
        disabled={listed.pnms.length === 0}
        onPress={async () => (await make({})) && onOpen()}
      />
    </Card>
  );
}
