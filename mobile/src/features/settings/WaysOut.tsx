import { removeMember } from '@chapter/domain/members/endpoints';
import { isLastAdmin } from '@chapter/domain/members/schema';
import { useState } from 'react';
import { useCan, useChapter, useClient, useConnection, useMe, useMembers } from '@/data/hooks';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { plural } from '@/ui/format';
import { Row } from '@/ui/Row';
import { DeleteChapterSheet } from './DeleteChapterSheet';

/** Leaving the chapter, and deleting it. */
export function WaysOut() {
  const client = useClient();
  const me = useMe();
  const { name } = useChapter();
  const { pending, notSent } = useConnection();
  const { confirm, attempt } = useFeedback();
  const isLast = isLastAdmin(me, useMembers());
  const canDelete = useCan('manageChapter');
  const [deleting, setDeleting] = useState(false);

  async function leave() {
    const unsent = pending + notSent;
    const loss = unsent > 0 ? ` ${plural(unsent, 'unsent change')} will be lost.` : '';
    const confirmed = await confirm({
      title: `Leave ${name}?`,
      message: `Your notes and ballots stay. You'll need an invite code to come back.${loss}`,
      action: 'Leave',
      danger: true,
    });
    if (confirmed) await attempt(() => client.call(removeMember, { params: { id: me.id } }));
  }

  return (
    <>
      <Card rows>
        <Row
          icon="exit-outline"
          hue="gray"
          title="Leave chapter"
          subtitle={isLast ? "You're the only admin. Make someone else an admin first." : undefined}
          danger={!isLast}
          onPress={isLast ? undefined : leave}
        />
        {canDelete && (
          <Row
            icon="trash-outline"
            title="Delete chapter"
            danger
            onPress={() => setDeleting(true)}
          />
        )}
      </Card>
      {deleting && <DeleteChapterSheet onClose={() => setDeleting(false)} />}
    </>
  );
}
