import { groupBy } from '@chapter/domain/common/lists';
import { setRsvp } from '@chapter/domain/events/endpoints';
import type { RushEvent } from '@chapter/domain/events/schema';
import type { Member } from '@chapter/domain/members/schema';
import { useState } from 'react';
import { useClient, useMe, useMembers, useRowsBy } from '@/data/hooks';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { formatNames } from '@/ui/format';
import { Inline } from '@/ui/Layout';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

const ANSWERS = [
  { title: 'Going', going: true },
  { title: 'Not going', going: false },
  { title: 'No reply', going: undefined },
];

const idOf = ({ id }: Member) => id;

/** Who of the chapter is going and, while `open`, the member's own answer. */
export function EventReplies({ event, open }: { event: RushEvent; open: boolean }) {
  const client = useClient();
  const { attempt } = useFeedback();
  const me = useMe();
  const rsvps = useRowsBy('rsvps', 'eventId', event.id);
  const replies = new Map(rsvps.map(({ memberId, going }) => [memberId, going]));
  const byAnswer = groupBy(useMembers(), ({ id }) => replies.get(id));
  const [listing, setListing] = useState(false);
  const who = (going?: boolean) => byAnswer.get(going) ?? [];

  const answerButton = (label: string, going: boolean) => {
    const isMine = replies.get(me.id) === going;
    return (
      <Button
        label={label}
        spokenLabel={isMine ? `${label}, your answer` : label}
        icon={isMine ? 'checkmark' : undefined}
        variant={isMine ? 'primary' : 'outline'}
        small
        grow
        onPress={() =>
          attempt(() => client.call(setRsvp, { params: { id: event.id }, body: { going } }))
        }
      />
    );
  };

  return (
    <Section title="Actives" icon="hand-left-outline">
      <Card rows>
        <Row
          chevron
          title={`${who(true).length} going · ${who(false).length} not · ${who().length} no reply`}
          subtitle={formatNames(who(true).map(({ displayName }) => displayName))}
          onPress={() => setListing(true)}
        />
        {open && (
          <Inline padding="md">
            {answerButton('Going', true)}
            {answerButton('Not going', false)}
          </Inline>
        )}
      </Card>
      <Sheet visible={listing} title="RSVPs" scroll={false} onClose={() => setListing(false)}>
        <List
          sections={ANSWERS.map(({ title, going }) => ({ title, items: who(going) }))}
          keyOf={idOf}
          renderItem={({ displayName }) => (
            <Row
              card
              compact
              title={displayName}
              leading={<Avatar name={displayName} size={32} />}
            />
          )}
        />
      </Sheet>
    </Section>
  );
}
