import type { Member } from '@chapter/domain/members/schema';
import { memo } from 'react';
import { useNavigator } from '@/navigation/use-navigator';
import { Avatar } from '@/ui/Avatar';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { ROLE_LOOKS } from './role-looks';

export const MemberRow = memo(function MemberRow({ member }: { member: Member }) {
  const { navigate } = useNavigator();
  const { label, hue } = ROLE_LOOKS[member.role];
  return (
    <Row
      card
      compact
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={member.interests.join(', ') || 'No interests yet'}
      status={<Pill label={label} hue={hue} />}
      onPress={() => navigate('Member', { id: member.id })}
    />
  );
});
