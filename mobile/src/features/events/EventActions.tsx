import { deleteEvent } from '@chapter/domain/events/endpoints';
import type { RushEvent } from '@chapter/domain/events/schema';
import { useState } from 'react';
import { useClient, useRowsBy } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { ActionSheet } from '@/ui/ActionSheet';
import { useFeedback } from '@/ui/feedback';
import { plural } from '@/ui/format';
import { IconButton } from '@/ui/IconButton';

export function EventActions({ event, onDeleted }: { event: RushEvent; onDeleted?(): void }) {
  const { id, title } = event;
  const client = useClient();
  const { navigate } = useNavigator();
  const { confirm, attempt } = useFeedback();
  const came = useRowsBy('attendance', 'eventId', id).length;
  const [open, setOpen] = useState(false);

  async function remove() {
    const sure = await confirm({
      title: `Delete ${title}?`,
      message: `Its RSVPs${came > 0 ? ` and ${plural(came, 'check-in')}` : ''} go with it. Linked tasks stay.`,
      action: 'Delete',
      danger: true,
    });
    const send = () => client.call(deleteEvent, { params: { id } });
    if (sure && (await attempt(send, 'Event deleted'))) onDeleted?.();
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label="Edit event"
        onPress={() => navigate('EditEvent', { id })}
      />
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setOpen(true)} />
      <ActionSheet
        visible={open}
        title={title}
        onClose={() => setOpen(false)}
        actions={[
          {
            label: 'Copy to another time',
            icon: 'copy-outline',
            onPress: () => navigate('EditEvent', { copyOf: id }),
          },
          { label: 'Delete event', icon: 'trash-outline', danger: true, onPress: remove },
        ]}
      />
    </>
  );
}
