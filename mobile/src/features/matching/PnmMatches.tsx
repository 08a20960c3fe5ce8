import { matchesForPnm } from '@chapter/domain/matching/matches';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { useMemo, useState } from 'react';
import { Text } from '@/ui/Text';
import { MatchRow } from './MatchRow';
import { MatchSections } from './MatchSections';
import { usePeople } from './use-people';

const PREVIEW = 3;

/** The actives who share a PNM's interests. Unless `whole`, it starts with the best few. */
export function PnmMatches({ pnm, whole = false }: { pnm: Pnm; whole?: boolean }) {
  const people = usePeople();
  const all = useMemo(() => matchesForPnm(pnm, people), [pnm, people]);
  const [expanded, setExpanded] = useState(whole);
  const total = all.matches.length + all.alsoInCommon.length;
  const preview = {
    matches: all.matches.slice(0, PREVIEW),
    alsoInCommon: all.alsoInCommon.slice(0, Math.max(0, PREVIEW - all.matches.length)),
  };

  return (
    <MatchSections
      found={expanded ? all : preview}
      link={
        whole || total <= PREVIEW
          ? undefined
          : {
              label: expanded ? 'Show fewer' : `Show all ${total}`,
              onPress: () => setExpanded(!expanded),
            }
      }
      renderRow={({ person, ...ground }) => (
        <MatchRow key={person.id} shows="member" member={person} pnm={pnm} ground={ground} />
      )}
      empty={
        <Text variant="secondary">
          {pnm.interests.length === 0
            ? `Nobody knows what ${pnm.firstName} is into yet. Ask, and add it to a note.`
            : `No member shares enough of ${pnm.firstName}’s interests yet.`}
        </Text>
      }
    />
  );
}
