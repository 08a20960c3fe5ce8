import type { RushEvent } from '@chapter/domain/events/schema';
import {
  DOOR_MARGIN_HOURS,
  doorIsOpen,
  formPath,
  newestFirst,
  worksAtDoor,
} from '@chapter/domain/forms/rules';
import type { InterestForm } from '@chapter/domain/forms/schema';
import { useState } from 'react';
import { useRow, useRows } from '@/data/hooks';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { Notice } from '@/ui/Notice';
import { QrCode } from '@/ui/QrCode';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useNow } from '@/ui/use-now';
import { FormLink } from './FormLink';
import { usePublicUrl } from './use-public-url';

/** Lets the line check itself in. It shows once a published form creates PNMs by itself. */
export function DoorQr({ eventId }: { eventId: string }) {
  const event = useRow('events', eventId);
  const [newest, ...older] = useRows('forms').filter(worksAtDoor).sort(newestFirst);
  return event && newest ? <DoorCode event={event} forms={[newest, ...older]} /> : null;
}

interface DoorCodeProps {
  event: RushEvent;
  forms: [InterestForm, ...InterestForm[]];
}

function DoorCode({ event, forms }: DoorCodeProps) {
  const [open, setOpen] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const now = useNow();
  const form = forms.find(({ id }) => id === chosenId) ?? forms[0];
  const link = usePublicUrl() + formPath(form, event.id);

  return (
    <>
      <Row
        card
        compact
        chevron
        icon="qr-code-outline"
        title="Show the check-in QR code"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Scan to check in" onClose={() => setOpen(false)}>
        {forms.length > 1 && (
          <ChipRow>
            {forms.map(({ id, title }) => (
              <Chip
                key={id}
                label={title}
                selected={id === form.id}
                onPress={() => setChosenId(id)}
              />
            ))}
          </ChipRow>
        )}
        <QrCode value={link} label={`QR code to check in to ${event.title}`} />
        <Text variant="secondary" center>
          Sending “{form.title}” checks you in to {event.title}.
        </Text>
        {!doorIsOpen(event, new Date(now).toISOString()) && (
          <Notice
            tone="warning"
            message={`This code checks people in from ${DOOR_MARGIN_HOURS} hours before the event until ${DOOR_MARGIN_HOURS} hours after it. Right now it only opens the form.`}
          />
        )}
        <FormLink link={link} />
      </Sheet>
    </>
  );
}
