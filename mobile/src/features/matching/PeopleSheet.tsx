import type { People } from '@chapter/domain/matching/people';
import type { ReactNode } from 'react';
import { useNavigator } from '@/navigation/use-navigator';
import { EmptyState } from '@/ui/EmptyState';
import { Stack } from '@/ui/Layout';
import { List } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';
import { idOf, isMember, PersonRow, type Someone } from './PersonRow';

interface PeopleSheetProps {
  title: string;
  people: People;
  actions?: ReactNode;
  onClose(): void;
}

export function PeopleSheet({ people: { members, pnms }, ...sheet }: PeopleSheetProps) {
  const { navigate } = useNavigator();
  const open = (person: Someone) => {
    sheet.onClose();
    navigate(isMember(person) ? 'Member' : 'Pnm', { id: person.id });
  };
  return (
    <Sheet visible scroll={false} {...sheet}>
      <Stack grow>
        <List<Someone>
          sections={[
            { title: 'Actives', items: members },
            { title: 'PNMs', items: pnms },
          ]}
          keyOf={idOf}
          renderItem={(person) => (
            <PersonRow
              card
              person={person}
              subtitle={person.interests.join(', ') || 'No interests yet'}
              onPress={() => open(person)}
            />
          )}
          empty={
            <EmptyState
              compact
              icon="people-outline"
              title="Nobody yet"
              message="More interests on either side make more matches."
            />
          }
        />
      </Stack>
    </Sheet>
  );
}
