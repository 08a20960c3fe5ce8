import type { PairingDraft } from '@chapter/domain/pairing/schema';
import { useState } from 'react';
import { Counters } from '@/ui/Counters';
import { joinFacts, plural } from '@/ui/format';
import { Row } from '@/ui/Row';
import { SettingsSheet } from './SettingsSheet';
import type { Seat } from './use-seats';

export function PlanSummary({ draft, seats }: { draft: PairingDraft; seats: readonly Seat[] }) {
  const [editing, setEditing] = useState(false);
  const { rotations, faces, useTeams } = draft.settings;
  const paired = seats.filter(({ pair }) => pair).length;
  const unpaired = seats.length - paired;
  return (
    <>
      <Counters
        items={[
          { label: 'Paired', value: paired },
          {
            label: 'Shared interest',
            value: seats.filter(({ pair }) => pair?.ground.score).length,
          },
          { label: 'Unpaired', value: unpaired, hue: unpaired > 0 ? 'orange' : undefined },
        ]}
      />
      <Row
        card
        compact
        chevron
        lines={2}
        icon="options-outline"
        title="Adjust and run again"
        subtitle={joinFacts(
          plural(rotations, 'rotation'),
          `${plural(draft.memberIds.length, 'active')}, up to ${plural(draft.limit, 'PNM')} each`,
          useTeams ? 'bump teams' : `${faces} faces`,
        )}
        onPress={() => setEditing(true)}
      />
      {editing && <SettingsSheet draft={draft} onClose={() => setEditing(false)} />}
    </>
  );
}
