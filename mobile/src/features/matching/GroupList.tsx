import { interestGroups, type InterestGroup } from '@chapter/domain/matching/groups';
import type { People } from '@chapter/domain/matching/people';
import { useMemo, useState, type ReactNode } from 'react';
import { useCan } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { formatNames, joinFacts, plural } from '@/ui/format';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { hueFor } from '@/ui/theme';
import { PeopleSheet } from './PeopleSheet';
import { nameOf } from './PersonRow';

interface GroupListProps {
  people: People;
  header: ReactNode;
  eventId?: string;
}

const keyOf = ({ interest }: InterestGroup) => interest;
export const headcount = ({ members, pnms }: People) =>
  joinFacts(plural(pnms.length, 'PNM'), plural(members.length, 'active'));

/** Actives and PNMs around each common interest, largest first. */
export function GroupList({ people, header, eventId }: GroupListProps) {
  const { navigate } = useNavigator();
  const mayPlan = useCan('manageEvents');
  const { groups, ungrouped } = useMemo(() => interestGroups(people), [people]);
  const [open, setOpen] = useState<People & { interest?: string }>();
  const close = () => setOpen(undefined);

  function planEvent(interest: string) {
    close();
    navigate('EditEvent', { title: `${interest} hangout`, interest, fromEventId: eventId });
  }

  return (
    <>
      <List
        header={
          <>
            {header}
            {ungrouped.members.length + ungrouped.pnms.length > 0 && (
              <Row
                stripe="gray"
                chevron
                title="In no group"
                subtitle={headcount(ungrouped)}
                onPress={() => setOpen(ungrouped)}
              />
            )}
          </>
        }
        items={groups}
        keyOf={keyOf}
        renderItem={(group) => (
          <Row
            stripe={hueFor(group.interest)}
            chevron
            title={group.interest}
            subtitle={headcount(group)}
            onPress={() => setOpen(group)}
          >
            <Text variant="meta">{formatNames(group.pnms.map(nameOf))}</Text>
          </Row>
        )}
        empty={
          <EmptyState
            icon="people-circle-outline"
            title="No groups yet"
            message="A group forms once an active and a PNM list the same interest."
          />
        }
      />
      {open && (
        <PeopleSheet
          title={open.interest ?? 'In no group'}
          people={open}
          onClose={close}
          actions={
            mayPlan &&
            open.interest && (
              <Button
                grow
                icon="calendar-outline"
                label="Plan an event for this group"
                onPress={() => planEvent(open.interest ?? '')}
              />
            )
          }
        />
      )}
    </>
  );
}
