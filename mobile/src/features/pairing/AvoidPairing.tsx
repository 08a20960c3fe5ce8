import { addDontPair, deleteDontPair } from '@chapter/domain/pairing/endpoints';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { useState } from 'react';
import { useCan, useClient, useMe, useRowsBy, useTable } from '@/data/hooks';
import { useMemberChoices } from '@/features/events/people';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { IconButton } from '@/ui/IconButton';
import { PickerSheet } from '@/ui/PickerSheet';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';

export function AvoidPairing({ pnm }: { pnm: Pnm }) {
  const client = useClient();
  const me = useMe();
  const { attempt } = useFeedback();
  const plansPairings = useCan('planPairings');
  const members = useTable('members');
  const choices = useMemberChoices();
  const marks = useRowsBy('dontPairs', 'pnmId', pnm.id);
  const [picking, setPicking] = useState(false);
  const own = marks.find(({ memberId, authorId }) => memberId === me.id && authorId === me.id);
  const nameOf = (id: string) => members.get(id)?.displayName ?? 'A former member';

  const add = (memberId?: string) =>
    attempt(
      () => client.call(addDontPair, { body: { pnmId: pnm.id, memberId } }),
      'Plans will keep them apart',
    );
  const remove = (id: string) =>
    attempt(() => client.call(deleteDontPair, { params: { id } }), 'They can be paired again');

  return (
    <Section title="Pairing" icon="git-compare-outline">
      <Card rows>
        <SwitchRow
          title={`Don’t pair me with ${pnm.firstName}`}
          subtitle="Only you and execs can see this"
          value={!!own}
          onChange={() => (own ? remove(own.id) : add())}
        />
        {marks
          .filter((mark) => mark !== own)
          .map(({ id, memberId, authorId }) => (
            <Row
              key={id}
              compact
              title={`Not with ${nameOf(memberId)}`}
              subtitle={
                authorId === memberId ? 'At their own request' : `Set by ${nameOf(authorId)}`
              }
              trailing={
                <IconButton
                  icon="close"
                  variant="plain"
                  label={`Allow pairing with ${nameOf(memberId)}`}
                  onPress={() => remove(id)}
                />
              }
            />
          ))}
        {plansPairings && (
          <Row
            compact
            chevron
            title="Keep apart from another member"
            onPress={() => setPicking(true)}
          />
        )}
      </Card>
      <PickerSheet
        visible={picking}
        title={`Don’t pair ${pnm.firstName} with`}
        items={choices}
        onPick={([memberId]) => add(memberId)}
        onClose={() => setPicking(false)}
      />
    </Section>
  );
}
