import { changedFields } from '@chapter/domain/common/changes';
import { expectedEdit } from '@chapter/domain/events/expected';
import { addEvent, editEvent } from '@chapter/domain/events/endpoints';
import { inviteesFor } from '@chapter/domain/events/from-interest';
import { newEvent } from '@chapter/domain/events/schema';
import { peopleAt } from '@chapter/domain/matching/people';
import { useState } from 'react';
import { useClient, useRow, useRows } from '@/data/hooks';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { useFeedback } from '@/ui/feedback';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { useDiscardGuard } from '@/ui/form/use-discard-guard';
import { useForm } from '@/ui/form/use-form';
import { plural } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import {
  asEventInput,
  blankValues,
  copiedValues,
  valuesOf,
  type EventValues,
} from './event-values';
import { EventFields } from './EventFields';
import { EventGone } from './EventGone';

/** Fixed as the screen opens, so that a live change never replaces what is being typed. */
function useStartingValues(params: ScreenProps<'EditEvent'>['params']): EventValues | undefined {
  const { id, copyOf, title = '', interest, fromEventId } = params;
  const source = useRow('events', id ?? copyOf ?? fromEventId);
  const chapter = {
    members: useRows('members'),
    pnms: useRows('pnms'),
    rsvps: useRows('rsvps'),
    attendance: useRows('attendance'),
  };

  function starting() {
    if (id) return source && valuesOf(source);
    if (copyOf) return source && copiedValues(source, Date.now());
    const invitees =
      interest && inviteesFor(interest, source ? peopleAt(source, chapter) : chapter);
    return { ...blankValues(Date.now()), title: title || (interest ?? ''), ...(invitees || {}) };
  }

  const [values, setValues] = useState(starting);
  // A link may be opened before its event has reached this device.
  if (!values && source) setValues(starting());
  return values;
}

export function EditEvent({ params }: ScreenProps<'EditEvent'>) {
  const initial = useStartingValues(params);
  return initial ? <EventForm params={params} initial={initial} /> : <EventGone />;
}

function EventForm({ params, initial }: ScreenProps<'EditEvent'> & { initial: EventValues }) {
  const { id, copyOf, interest } = params;
  const client = useClient();
  const { goBack, replace } = useNavigator();
  const { toast } = useFeedback();
  const [clientId] = useState(client.newId);

  const form = useForm({
    schema: newEvent,
    initialValues: initial,
    prepare: asEventInput,
    async onSubmit(fields) {
      if (!id) {
        const planned = await client.call(addEvent, { body: fields }, { clientId });
        toast('Event planned');
        return replace('Event', { id: planned.id });
      }
      const { expectedPnmIds = [], ...facts } = fields;
      const body = {
        ...changedFields(asEventInput(initial), facts),
        ...expectedEdit(initial.expectedPnmIds, expectedPnmIds),
      };
      if (Object.keys(body).length > 0) {
        await client.call(editEvent, { params: { id }, body });
        toast('Event saved');
      }
      goBack();
    },
  });
  useDiscardGuard(form.dirty);

  return (
    <Form form={form}>
      <Page
        title={id ? 'Edit event' : copyOf ? 'Copy event' : 'Plan an event'}
        footer={<SubmitButton label="Save event" />}
      >
        {interest ? (
          <Notice
            icon="sparkles"
            message={`${plural(initial.hostIds.length, 'active')} and ${plural(initial.expectedPnmIds.length, 'PNM')} who are into ${interest} are filled in as hosts and guests.`}
          />
        ) : null}
        <EventFields
          initial={initial}
          values={form.values}
          onEndMoved={(endAt) => form.setFieldValue('endAt', endAt)}
        />
      </Page>
    </Form>
  );
}
