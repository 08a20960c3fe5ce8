import type { Match, Matches } from '@chapter/domain/matching/matches';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/ui/Card';
import { Section, type Action } from '@/ui/Section';

interface MatchSectionsProps<Other> {
  found: Matches<Other>;
  renderRow(match: Match<Other>): ReactElement;
  /** In place of the matches, where there are none. */
  empty: ReactNode;
  link?: Action;
}

/** The matches, and beneath them the weaker links. */
export function MatchSections<Other>({
  found: { matches, alsoInCommon },
  renderRow,
  empty,
  link,
}: MatchSectionsProps<Other>) {
  return (
    <>
      <Section
        title="Best matches"
        icon="people-outline"
        link={matches.length > 0 ? link : undefined}
      >
        <Card rows={matches.length > 0}>{matches.length > 0 ? matches.map(renderRow) : empty}</Card>
      </Section>
      {alsoInCommon.length > 0 && (
        <Section
          title="Also in common"
          icon="git-compare-outline"
          hue="blue"
          link={matches.length > 0 ? undefined : link}
        >
          <Card rows>{alsoInCommon.map(renderRow)}</Card>
        </Section>
      )}
    </>
  );
}
