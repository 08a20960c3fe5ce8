import { rankActives, type RankedActive } from '@chapter/domain/matching/event-ranking';
import type { People } from '@chapter/domain/matching/people';
import { useMemo, useState, type ReactNode } from 'react';
import { EmptyState } from '@/ui/EmptyState';
import { plural } from '@/ui/format';
import { List } from '@/ui/List';
import { PeopleSheet } from './PeopleSheet';
import { PersonRow } from './PersonRow';
import { SharedInterests } from './SharedInterests';

const keyOf = ({ member }: RankedActive) => member.id;

/** Actives by how many of these PNMs they match. */
export function ActiveRanking({ people, header }: { people: People; header: ReactNode }) {
  const ranked = useMemo(() => rankActives(people), [people]);
  const [open, setOpen] = useState<RankedActive>();
  return (
    <>
      <List
        header={header}
        items={people.pnms.length > 0 ? ranked : []}
        keyOf={keyOf}
        renderItem={(active) => (
          <PersonRow
            card
            chevron
            person={active.member}
            subtitle={`Matches ${plural(active.matchCount, 'PNM')}`}
            onPress={() => setOpen(active)}
          >
            <SharedInterests names={active.shared} />
          </PersonRow>
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title="Nobody to match yet"
            message="Add PNMs with their interests, and the actives rank here."
          />
        }
      />
      {open && (
        <PeopleSheet
          title={`PNMs for ${open.member.displayName}`}
          people={{ members: [], pnms: open.matched() }}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
