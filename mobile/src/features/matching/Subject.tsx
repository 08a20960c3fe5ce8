import type { RushEvent } from '@chapter/domain/events/schema';
import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { useState } from 'react';
import { useNavigator } from '@/navigation/use-navigator';
import { PickerSheet } from '@/ui/PickerSheet';
import { Row } from '@/ui/Row';
import { usePnmChoices } from '../events/people';
import { EventPicker } from '../pnms/pickers';

const NOBODY: string[] = [];

function PnmChooser({ onClose }: { onClose(): void }) {
  const { setParams } = useNavigator();
  return (
    <PickerSheet
      visible
      title="Choose a PNM"
      items={usePnmChoices(NOBODY)}
      onPick={([pnmId]) => setParams({ pnmId })}
      onClose={onClose}
    />
  );
}

/** Says whose matches are shown, and opens the choice of another: at once, if there is nobody. */
export function PnmSubject({ pnm }: { pnm?: Pnm }) {
  const [choosing, setChoosing] = useState(!pnm);
  return (
    <>
      <Row
        card
        chevron
        icon="person-outline"
        title={pnm ? fullName(pnm) : 'Choose a PNM'}
        subtitle={
          pnm
            ? pnm.interests.join(', ') || 'No interests yet'
            : 'See which actives share their interests'
        }
        onPress={() => setChoosing(true)}
      />
      {choosing && <PnmChooser onClose={() => setChoosing(false)} />}
    </>
  );
}

export function EventSubject({ event, headcount }: { event?: RushEvent; headcount: string }) {
  const { setParams } = useNavigator();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        card
        chevron
        icon="calendar-outline"
        title={event?.title ?? 'Choose an event'}
        subtitle={event ? headcount : `Whole chapter: ${headcount}`}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <EventPicker
          title="Choose an event"
          lead="upcoming"
          noneLabel="Whole chapter"
          current={event?.id}
          onPick={(chosen) => setParams({ eventId: chosen?.id })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
