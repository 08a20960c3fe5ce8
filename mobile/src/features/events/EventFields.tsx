import { overCapacity } from '@chapter/domain/events/schedule';
import { EVENT_TYPES } from '@chapter/domain/events/schema';
import { useState } from 'react';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { DateTimeField } from '@/ui/form/DateTimeField';
import { FormGroup } from '@/ui/form/FormGroup';
import { PickerField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';
import { Notice } from '@/ui/Notice';
import { asEventInput, endAfter, lengthOf, type EventValues } from './event-values';
import { TYPE_LOOKS } from './looks';
import { useMemberChoices, usePnmChoices } from './people';

const TYPES = EVENT_TYPES.map((value) => ({ value, label: TYPE_LOOKS[value].label }));

interface EventFieldsProps {
  initial: EventValues;
  values: EventValues;
  onEndMoved(endAt: string): unknown;
}

export function EventFields({ initial, values, onEndMoved }: EventFieldsProps) {
  const members = useMemberChoices();
  const pnms = usePnmChoices(initial.expectedPnmIds);
  // Kept apart from the two times, because a browser's input is empty while it is being retyped.
  const [length, setLength] = useState(() => lengthOf(initial));
  const tooMany = overCapacity(asEventInput(values), values.expectedPnmIds.length);

  function keepLength(endAt: string | null) {
    const next = endAt ? lengthOf({ startAt: values.startAt, endAt }) : 0;
    if (next > 0) setLength(next);
  }

  return (
    <>
      <FormGroup title="Basics">
        <TextField name="title" label="Title" required autoFocus={!initial.title} />
        <ChoiceField name="type" label="Type" options={TYPES} />
      </FormGroup>
      <FormGroup title="When and where">
        <DateTimeField
          name="startAt"
          label="Starts"
          required
          onChange={(startAt) => startAt && onEndMoved(endAfter(startAt, length))}
        />
        <DateTimeField name="endAt" label="Ends" required onChange={keepLength} />
        <TextField name="location" label="Location" />
      </FormGroup>
      <FormGroup title="People">
        <PickerField name="hostIds" label="Hosts" items={members} multiple />
        <PickerField
          name="expectedPnmIds"
          label="Expected PNMs"
          items={pnms}
          multiple
          emptyMessage="Add or import PNMs first."
        />
        <TextField
          name="capacity"
          label="Capacity"
          kind="integer"
          hint="How many PNMs fit. Going over only warns."
        />
        {tooMany > 0 && (
          <Notice tone="warning" message={`The expected list is ${tooMany} over capacity.`} />
        )}
      </FormGroup>
      <FormGroup title="Details">
        <TextField name="description" label="Description" multiline />
      </FormGroup>
    </>
  );
}
