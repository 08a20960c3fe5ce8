import { editMember } from '@chapter/domain/members/endpoints';
import { ROLES, type Role } from '@chapter/domain/members/roles';
import { isLastAdmin, type Member } from '@chapter/domain/members/schema';
import { useClient, useMe, useMembers } from '@/data/hooks';
import { useFeedback } from '@/ui/feedback';
import { Section } from '@/ui/Section';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { ROLE_LOOKS } from './role-looks';

const OPTIONS = ROLES.map((value) => ({ value, label: ROLE_LOOKS[value].label }));

export function RolePicker({ member }: { member: Member }) {
  const client = useClient();
  const { confirm, attempt } = useFeedback();
  const isMe = useMe().id === member.id;
  const isLast = isLastAdmin(member, useMembers());

  /** The two changes that this admin might not be able to take back. */
  async function isMeant(role: Role) {
    if (isMe) {
      const message = 'Only another admin can make you one again.';
      return confirm({ title: 'Stop being an admin?', message, action: 'Step down', danger: true });
    }
    if (role !== 'admin') return true;
    return confirm({
      title: `Make ${member.displayName} an admin?`,
      message: 'An admin can change roles, remove members and delete the chapter.',
      action: 'Make admin',
    });
  }

  async function change(role: Role) {
    if (role === member.role || !(await isMeant(role))) return;
    await attempt(
      () => client.call(editMember, { params: { id: member.id }, body: { role } }),
      `${member.displayName} is now an ${role}`,
    );
  }

  return (
    <Section title="Role" icon="shield-checkmark">
      <Segmented
        label="Role"
        options={OPTIONS}
        value={member.role}
        onChange={change}
        disabled={isLast}
      />
      <Text variant="secondary">
        {isLast
          ? "You're the only admin. Make someone else an admin before you step down."
          : ROLE_LOOKS[member.role].duties}
      </Text>
    </Section>
  );
}
