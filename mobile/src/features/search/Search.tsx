import { CUT } from '@chapter/domain/chapters/stages';
import type { TaskClock } from '@chapter/domain/tasks/groups';
import { memo, useState } from 'react';
import { EventLine } from '@/features/events/EventLine';
import { MemberRow } from '@/features/members/MemberRow';
import { PnmRow } from '@/features/pnms/PnmRow';
import { useTaskClock } from '@/features/tasks/task-clock';
import { TaskRow } from '@/features/tasks/TaskRow';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { joinFacts } from '@/ui/format';
import { Inline } from '@/ui/Layout';
import { List } from '@/ui/List';
import { Page } from '@/ui/Page';
import { QueryField } from '@/ui/QueryField';
import { useResults, type Result } from './use-results';

const keyOf = ({ row }: Result) => row.id;

export function Search() {
  const [query, setQuery] = useState('');
  const clock = useTaskClock();
  const [chosen, setChosen] = useState<string>();
  const found = useResults(query).filter(({ items }) => items.length > 0);
  const narrowed = found.filter(({ title }) => title === chosen);
  return (
    <Page
      title="Search"
      scroll={false}
      toolbar={<QueryField onSearch={setQuery} placeholder="Search the chapter" autoFocus />}
    >
      <List
        query={query}
        sections={narrowed.length > 0 ? narrowed : found}
        header={
          // Dozens of PNMs would otherwise bury the one event or member that was sought.
          found.length > 1 && (
            <Inline wrap>
              {found.map(({ title, items }) => (
                <Chip
                  key={title}
                  label={`${title} ${items.length}`}
                  selected={title === chosen}
                  onPress={() => setChosen(title === chosen ? undefined : title)}
                />
              ))}
            </Inline>
          )
        }
        keyOf={keyOf}
        renderItem={(result) => <ResultRow {...result} clock={clock} />}
        empty={
          query ? (
            <EmptyState
              icon="search-outline"
              title="Nothing found"
              message="Check the spelling, or try fewer letters."
            />
          ) : (
            <EmptyState
              icon="search-outline"
              title="Find anyone or anything"
              message="PNMs, events, tasks and members. A PNM's number, phone or email works too."
            />
          )
        }
      />
    </Page>
  );
}

const ResultRow = memo(function ResultRow({ kind, row, clock }: Result & { clock: TaskClock }) {
  switch (kind) {
    case 'pnm': {
      // The row marks a cut PNM itself.
      const stage = row.stage === CUT ? null : row.stage;
      return <PnmRow card pnm={row} subtitle={joinFacts(stage, row.major, row.hometown)} />;
    }
    case 'event':
      return <EventLine event={row} />;
    case 'task':
      return <TaskRow task={row} clock={clock} />;
    case 'member':
      return <MemberRow member={row} />;
  }
});
