import type { Member } from '@chapter/domain/members/schema';
import { memo } from 'react';
import { useNavigator } from '@/navigation/use-navigator';
import { Avatar } from '@/ui/Avatar';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { ROLE_LOOKS } from './role-looks';

interface MemberRowProps {
  member: Member;
  selected?: boolean;
  /** In place of opening the member's own screen. */
  onOpen?(member: Member): void;
}

export const MemberRow = memo(function MemberRow({ member, selected, onOpen }: MemberRowProps) {
  const { navigate } = useNavigator();
  const { label, hue } = ROLE_LOOKS[member.role];
  return (
    <Row
      card
      compact
      selected={selected}
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={member.interests.join(', ') || 'No interests yet'}
      status={member.role !== 'active' && <Pill label={label} hue={hue} />}
      onPress={() => (onOpen ? onOpen(member) : navigate('Member', { id: member.id }))}
    />
  );
});
