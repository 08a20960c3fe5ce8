import { endMerge } from '@chapter/domain/interests/endpoints';
import { categoryOf } from '@chapter/domain/interests/related';
import type { InterestCount } from '@chapter/domain/interests/counts';
import type { InterestMerge } from '@chapter/domain/interests/schema';
import { likelyTypos, type Typo } from '@chapter/domain/interests/typos';
import { searchBy } from '@chapter/domain/search/words';
import { useMemo, useState } from 'react';
import { useClient } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useFeedback } from '@/ui/feedback';
import { formatCount, joinFacts } from '@/ui/format';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { SearchField } from '@/ui/SearchField';
import { MergeSheet } from './MergeSheet';
import { useChapterInterests } from './use-chapter-interests';

type Entry = InterestCount | Typo | InterestMerge;

const nameOf = (entry: Entry) => ('name' in entry ? entry.name : `${entry.from} → ${entry.to}`);

/** Every interest in use, and the merges in force. */
export function Vocabulary() {
  const client = useClient();
  const { attempt } = useFeedback();
  const chapter = useChapterInterests();
  const { typos, others } = useMemo(() => {
    const typos = likelyTypos(chapter);
    const names = new Set(typos.map(({ name }) => name));
    return { typos, others: chapter.counts.filter(({ name }) => !names.has(name)) };
  }, [chapter]);
  const [query, setQuery] = useState('');
  const [merging, setMerging] = useState<{ name: string; meant?: string }>();
  const found = (entries: readonly Entry[]) =>
    query.trim() ? searchBy(entries, query, nameOf) : entries;

  const stop = ({ from }: InterestMerge) =>
    attempt(() => client.call(endMerge, { body: { from } }), `From now on, ${from} stays ${from}`);

  const renderItem = (entry: Entry) =>
    'name' in entry ? (
      <Row
        card
        compact
        chevron
        title={entry.name}
        subtitle={joinFacts(
          `Listed by ${formatCount(entry.count)}`,
          'meant' in entry ? `${entry.meant}?` : (categoryOf(entry.name) ?? 'The chapter’s own'),
        )}
        onPress={() => setMerging(entry)}
      />
    ) : (
      <Row
        card
        compact
        title={nameOf(entry)}
        trailing={
          <Button
            small
            variant="outline"
            label="Stop"
            spokenLabel={`Stop merging ${entry.from}`}
            onPress={() => stop(entry)}
          />
        }
      />
    );

  return (
    <>
      <List
        header={<SearchField onSearch={setQuery} placeholder="Search interests" />}
        sections={[
          { title: 'Likely typos', items: found(typos) },
          { title: 'Merged', items: found(chapter.merges) },
          { title: 'Tap one to merge or rename it', items: found(others) },
        ]}
        keyOf={nameOf}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="sparkles-outline"
            title={query ? 'No interest like that' : 'No interests yet'}
            message="Interests appear here once a member or a PNM lists them."
          />
        }
      />
      {merging && (
        <MergeSheet
          from={merging.name}
          meant={merging.meant}
          onClose={() => setMerging(undefined)}
        />
      )}
    </>
  );
}
