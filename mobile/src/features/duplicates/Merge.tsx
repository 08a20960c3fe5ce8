import { conflictsBetween } from '@chapter/domain/duplicates/conflicts';
import { mergePnms } from '@chapter/domain/duplicates/endpoints';
import {
  mergedPnm,
  overflowOf,
  suggestedPicks,
  type MergePicks,
} from '@chapter/domain/duplicates/merge';
import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { useState } from 'react';
import { useChapter, useClient, useRow, useRowsBy } from '@/data/hooks';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { useFeedback } from '@/ui/feedback';
import { formatDate, joinFacts, plural } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { PnmRow } from '../pnms/PnmRow';
import { ConflictChoice } from './ConflictChoice';

const TITLE = 'Merge PNMs';

export function Merge({ params }: ScreenProps<'Merge'>) {
  const { backTo, replace } = useNavigator();
  const survivor = useRow('pnms', params.id);
  const other = useRow('pnms', params.otherId);
  if (survivor && other && survivor !== other)
    return <Comparison key={survivor.id + other.id} survivor={survivor} other={other} />;

  const merged = survivor === other && survivor;
  return (
    <Page title={TITLE}>
      <EmptyState
        icon="git-merge-outline"
        title={merged ? 'These are one profile now' : 'One of them has been deleted'}
      >
        {merged && (
          <Button
            label={`Open ${fullName(merged)}`}
            onPress={() => replace('Pnm', { id: merged.id })}
          />
        )}
        <Button label="See duplicates" variant="outline" onPress={() => backTo('Duplicates')} />
      </EmptyState>
    </Page>
  );
}

function Comparison({ survivor, other }: { survivor: Pnm; other: Pnm }) {
  const client = useClient();
  const { backTo } = useNavigator();
  const { confirm, attempt } = useFeedback();
  const [chosen, setChosen] = useState<MergePicks>({});
  const picks = { ...suggestedPicks(survivor, useChapter()), ...chosen };
  const conflicts = conflictsBetween(survivor, other);
  const merged = mergedPnm(survivor, other, picks);
  const overflow = overflowOf(merged);

  async function merge() {
    const sure = await confirm({
      title: `Merge into one ${fullName(merged)}?`,
      message: 'They can’t be split again.',
      action: 'Merge',
    });
    const work = () =>
      client.call(mergePnms, { params: { id: survivor.id }, body: { otherId: other.id, picks } });
    if (sure && (await attempt(work, `Merged into ${fullName(merged)}`))) backTo('Duplicates');
  }

  return (
    <Page
      title={TITLE}
      footer={<Button label="Merge profiles" grow disabled={overflow !== null} onPress={merge} />}
    >
      {overflow && <Notice tone="error" title="Too much for one profile" message={overflow} />}
      <Card rows>
        <Profile pnm={survivor} />
        <Profile pnm={other} />
      </Card>
      <Notice message="The merged profile keeps the notes, check-ins, tasks, interests and history of both." />
      <Section title="Where they differ" icon="git-compare-outline" count={conflicts.length}>
        <Text variant="secondary">
          {conflicts.length === 0
            ? 'Nothing to choose: each fills in what the other lacks.'
            : 'Choose what the profile shows. A name, contact or school fact that you pass over is kept under its details.'}
        </Text>
        {conflicts.map((conflict) => (
          <ConflictChoice
            key={conflict.field}
            conflict={conflict}
            profiles={{ survivor, other }}
            picked={picks[conflict.field] ?? 'survivor'}
            onPick={(side) => setChosen({ ...chosen, [conflict.field]: side })}
          />
        ))}
      </Section>
    </Page>
  );
}

function Profile({ pnm }: { pnm: Pnm }) {
  const notes = useRowsBy('notes', 'pnmId', pnm.id).length;
  const checkIns = useRowsBy('attendance', 'pnmId', pnm.id).length;
  const facts = [plural(notes, 'note'), plural(checkIns, 'check-in'), formatDate(pnm.createdAt)];
  return <PnmRow pnm={pnm} subtitle={joinFacts(...facts)} />;
}
