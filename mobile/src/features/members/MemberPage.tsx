import { isCurrent } from '@chapter/domain/members/schema';
import { useCan, useMe, useRow } from '@/data/hooks';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { EmptyState } from '@/ui/EmptyState';
import { formatMonth, joinFacts } from '@/ui/format';
import { Page } from '@/ui/Page';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { MemberCard } from './MemberCard';
import { MemberDuties } from './MemberDuties';
import { RemoveMember } from './RemoveMember';
import { RolePicker } from './RolePicker';

export function MemberPage({ params }: ScreenProps<'Member'>) {
  const { backTo } = useNavigator();
  return <MemberDetails id={params.id} onGone={() => backTo('Members')} />;
}

export function MemberDetails({ id, onGone }: { id: string; onGone(): void }) {
  const member = useRow('members', id);
  const isMe = useMe().id === id;
  const canManage = useCan('manageMembers');
  const { navigate } = useNavigator();

  if (!member || !isCurrent(member)) {
    return (
      <Page title="Member">
        <EmptyState
          icon="person-outline"
          title={`${member?.displayName ?? 'This person'} isn't in the chapter`}
          message={member ? 'Their notes and ballots are kept.' : 'The link may be wrong.'}
        >
          <Button label="See all members" onPress={onGone} />
        </EmptyState>
      </Page>
    );
  }

  const { major, hometown, joinedAt, interests } = member;
  return (
    <Page title="Member">
      <MemberCard
        member={member}
        subtitle={joinFacts(major, hometown) || `Joined in ${formatMonth(joinedAt)}`}
      />
      {canManage && <RolePicker member={member} />}
      <Section
        title="Interests"
        icon="heart"
        link={isMe ? { label: 'Edit', onPress: () => navigate('MyInterests') } : undefined}
      >
        {interests.length > 0 ? (
          <ChipRow wrap>
            {interests.map((interest) => (
              <Chip key={interest} label={interest} hue="gold" />
            ))}
          </ChipRow>
        ) : (
          <Text variant="secondary">None yet, so matching has little to go on.</Text>
        )}
      </Section>
      <MemberDuties memberId={member.id} />
      {canManage && !isMe && <RemoveMember member={member} onRemoved={onGone} />}
    </Page>
  );
}
