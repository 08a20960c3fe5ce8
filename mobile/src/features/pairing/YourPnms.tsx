import {
  eventInHand,
  explainPairs,
  NOTHING_IN_COMMON,
  pairsFor,
  type Explained,
} from '@chapter/domain/pairing/review';
import { fullName } from '@chapter/domain/pnms/schema';
import { useMemo, useState } from 'react';
import { useMe, useRow, useRows, useRowsBy, useTable } from '@/data/hooks';
import { NoteComposer } from '@/features/notes/NoteComposer';
import { PnmAvatar } from '@/features/photos/PnmAvatar';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { formatWhen, joinFacts } from '@/ui/format';
import { IconButton } from '@/ui/IconButton';
import { Meta } from '@/ui/Meta';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { useNow } from '@/ui/use-now';

const AT_FIRST = 12;

/** The member's pairs at one event. On Home, that is the event they need now. */
export function YourPnms({ eventId }: { eventId?: string }) {
  const me = useMe();
  const now = Number(useNow());
  const plans = useRows('pairingPlans');
  const events = useTable('events');
  const pnms = useTable('pnms');
  const dontPairs = useRowsBy('dontPairs', 'memberId', me.id);
  const [all, setAll] = useState(false);
  const [notingId, setNotingId] = useState<string>();
  const noting = useRow('pnms', notingId);

  const mine = useMemo(
    () => new Map(plans.map((plan) => [plan.eventId, pairsFor(me.id, plan, dontPairs)])),
    [plans, me.id, dontPairs],
  );
  const withPairs = [...mine].flatMap(([id, pairs]) => (pairs.length > 0 && events.get(id)) || []);
  const event = eventId ? events.get(eventId) : eventInHand(withPairs, now);
  const pairs = (event && mine.get(event.id)) ?? [];
  const guests = explainPairs(pairs, {
    members: [me],
    pnms: pairs.flatMap(({ pnmId }) => pnms.get(pnmId) ?? []),
  });
  if (!event || guests.length === 0) return null;

  return (
    <Section title="Your PNMs" icon="chatbubbles-outline" count={guests.length}>
      {!eventId && (
        <Meta icon="calendar-outline" text={joinFacts(event.title, formatWhen(event.startAt))} />
      )}
      <Card rows>
        {(all ? guests : guests.slice(0, AT_FIRST)).map((pair) => (
          <Guest key={pair.pnmId} pair={pair} onNote={() => setNotingId(pair.pnmId)} />
        ))}
      </Card>
      {!all && guests.length > AT_FIRST && (
        <Button label="Show all" variant="quiet" onPress={() => setAll(true)} />
      )}
      {noting && (
        <Sheet visible title={`Note on ${fullName(noting)}`} onClose={() => setNotingId(undefined)}>
          <NoteComposer pnm={noting} onAdded={() => setNotingId(undefined)} />
        </Sheet>
      )}
    </Section>
  );
}

function Guest({ pair: { pnm, rotation, reason }, onNote }: { pair: Explained; onNote(): void }) {
  const { navigate } = useNavigator();
  const theirs =
    pnm.interests.length > 0
      ? `Ask about ${pnm.interests.slice(0, 3).join(', ')}`
      : 'Find out what they’re into';
  return (
    <Row
      leading={<PnmAvatar pnm={pnm} size={52} />}
      title={fullName(pnm)}
      subtitle={joinFacts(`Rotation ${rotation}`, pnm.pnmNumber && `#${pnm.pnmNumber}`)}
      onPress={() => navigate('Pnm', { id: pnm.id })}
      trailing={
        <IconButton
          icon="create-outline"
          label={`Write a note on ${fullName(pnm)}`}
          onPress={onNote}
        />
      }
    >
      <Meta
        icon="chatbubbles-outline"
        text={reason === NOTHING_IN_COMMON ? theirs : reason}
        hue="gold"
        lines={3}
      />
    </Row>
  );
}
