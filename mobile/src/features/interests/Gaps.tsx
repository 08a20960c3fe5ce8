import { groupBy } from '@chapter/domain/common/lists';
import { openSuggestions } from '@chapter/domain/interests/suggestions';
import { inPlay } from '@chapter/domain/matching/people';
import { useMemo } from 'react';
import { useRows } from '@/data/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { idOf, PersonRow, type Someone } from '../matching/PersonRow';
import { usePeople } from '../matching/use-people';

const hasNone = ({ interests }: Someone) => interests.length === 0;

/** Whom matching can't help yet. */
export function Gaps() {
  const { members, pnms } = inPlay(usePeople());
  const notes = useRows('notes');

  const sections = useMemo(() => {
    const suggesting = groupBy(
      notes.filter(({ suggestedInterests }) => suggestedInterests.length > 0),
      ({ pnmId }) => pnmId,
    );
    return [
      {
        title: 'Suggestions waiting',
        items: pnms.filter((pnm) => openSuggestions(pnm, suggesting.get(pnm.id) ?? []).length > 0),
      },
      { title: 'Members with none', items: members.filter(hasNone) },
      { title: 'PNMs with none', items: pnms.filter(hasNone) },
    ];
  }, [members, pnms, notes]);

  return (
    <List<Someone>
      sections={sections}
      keyOf={idOf}
      renderItem={(person) => <PersonRow card person={person} />}
      empty={
        <EmptyState
          icon="checkmark-done"
          title="Everyone has interests"
          message="Matching has something to go on for every member and PNM."
        />
      }
    />
  );
}
