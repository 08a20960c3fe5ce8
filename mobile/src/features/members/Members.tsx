import { ROLES } from '@chapter/domain/members/roles';
import type { Member } from '@chapter/domain/members/schema';
import { searchBy } from '@chapter/domain/search/words';
import { useMemo, useState } from 'react';
import { useMembers } from '@/data/hooks';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { useOpenItem } from '@/navigation/use-open-item';
import { EmptyState } from '@/ui/EmptyState';
import { Fab } from '@/ui/Fab';
import { plural } from '@/ui/format';
import { List } from '@/ui/List';
import { Page } from '@/ui/Page';
import { QueryField } from '@/ui/QueryField';
import { SplitView } from '@/ui/SplitView';
import { MemberDetails } from './MemberPage';
import { MemberRow } from './MemberRow';
import { ROLE_LOOKS } from './role-looks';

const keyOf = ({ id }: Member) => id;
const textOf = ({ displayName, interests }: Member) => [displayName, ...interests].join(' ');

export function Members({ params }: ScreenProps<'Members'>) {
  const { openId, open, close } = useOpenItem('Member', params.open);
  const members = useMembers();
  const { navigate } = useNavigator();
  const [query, setQuery] = useState('');
  const sections = useMemo(() => {
    const found = searchBy(members, query, textOf);
    return ROLES.map((role) => ({
      title: `${ROLE_LOOKS[role].label}s`,
      items: found.filter((member) => member.role === role),
    }));
  }, [members, query]);

  const list = (
    <Page
      title="Members"
      subtitle={plural(members.length, 'member')}
      scroll={false}
      toolbar={<QueryField onSearch={setQuery} placeholder="Search names or interests" />}
      fab={<Fab label="Invite" icon="person-add" onPress={() => navigate('Invite')} />}
    >
      <List
        query={query}
        sections={sections}
        keyOf={keyOf}
        renderItem={(member) => (
          <MemberRow member={member} selected={member.id === openId} onOpen={open} />
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title="No one matches"
            message="Try another name or interest."
          />
        }
      />
    </Page>
  );

  return (
    <SplitView
      list={list}
      detail={openId && <MemberDetails key={openId} id={openId} onGone={close} />}
      empty={
        <EmptyState
          icon="person-outline"
          title="Choose a member"
          message="Their role, interests and tasks open here."
        />
      }
    />
  );
}
