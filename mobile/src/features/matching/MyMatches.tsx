import { matchesForMember } from '@chapter/domain/matching/matches';
import { useMemo } from 'react';
import { useMe } from '@/data/hooks';
import { Text } from '@/ui/Text';
import { InterestPrompt } from '../interests/InterestPrompt';
import { MatchRow } from './MatchRow';
import { MatchSections } from './MatchSections';
import { usePeople } from './use-people';

export function MyMatches() {
  const [me, people] = [useMe(), usePeople()];
  const found = useMemo(() => matchesForMember(me, people), [me, people]);
  return (
    <>
      <InterestPrompt />
      <MatchSections
        found={found}
        renderRow={({ person, ...ground }) => (
          <MatchRow key={person.id} shows="pnm" member={me} pnm={person} ground={ground} />
        )}
        empty={
          <Text variant="secondary">
            No PNM shares enough of your interests yet. Matches appear as PNMs and their interests
            are added.
          </Text>
        }
      />
    </>
  );
}
