import type { Member } from '@chapter/domain/members/schema';
import type { ReactNode } from 'react';
import { Avatar } from '@/ui/Avatar';
import { FeatureCard } from '@/ui/FeatureCard';
import { Inline } from '@/ui/Layout';
import { Pill } from '@/ui/Pill';
import { Text } from '@/ui/Text';
import { ROLE_LOOKS } from './role-looks';

interface MemberCardProps {
  member: Member;
  subtitle: string;
  children?: ReactNode;
}

export function MemberCard({ member, subtitle, children }: MemberCardProps) {
  const { label, hue } = ROLE_LOOKS[member.role];
  return (
    <FeatureCard center>
      <Avatar name={member.displayName} size={64} />
      <Text variant="title" center>
        {member.displayName}
      </Text>
      <Inline>
        <Pill label={label} hue={hue} />
      </Inline>
      <Text variant="secondary" center>
        {subtitle}
      </Text>
      {children}
    </FeatureCard>
  );
}
