import { removeMember } from '@chapter/domain/members/endpoints';
import type { Member } from '@chapter/domain/members/schema';
import { useClient } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';

interface RemoveMemberProps {
  member: Member;
  onRemoved(): void;
}

export function RemoveMember({ member: { id, displayName }, onRemoved }: RemoveMemberProps) {
  const client = useClient();
  const { confirm, attempt } = useFeedback();

  async function remove() {
    const confirmed = await confirm({
      title: `Remove ${displayName}?`,
      message:
        'They lose access at once. Their notes and ballots stay. The invite code is replaced, so that they can’t rejoin with it.',
      action: 'Remove',
      danger: true,
    });
    const call = () => client.call(removeMember, { params: { id } });
    if (confirmed && (await attempt(call, `${displayName} was removed`))) onRemoved();
  }

  return (
    <Button
      label="Remove from chapter"
      icon="person-remove-outline"
      variant="danger"
      onPress={remove}
    />
  );
}
