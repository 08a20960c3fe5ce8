import { compareText } from '@chapter/domain/common/lists';
import type { PastImport } from '@chapter/domain/spreadsheets/schema';
import { useState } from 'react';
import { useRows, useTable } from '@/data/hooks';
import { ActionSheet } from '@/ui/ActionSheet';
import { Card } from '@/ui/Card';
import { formatCount, formatWhen, joinFacts } from '@/ui/format';
import { Meta } from '@/ui/Meta';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { ExpectAtEvent } from './ExpectAtEvent';
import { changedAnyone, UndoImport } from './UndoImport';

const AT_FIRST = 5;

const summaryOf = ({ created, updated }: PastImport) =>
  joinFacts(
    created > 0 && `${formatCount(created)} new`,
    updated > 0 && `${formatCount(updated)} updated`,
  ) || 'No changes';

export function PastImports() {
  const imports = [...useRows('imports')].sort((a, b) => compareText(b.at, a.at));
  const members = useTable('members');
  const [showsAll, setShowsAll] = useState(false);
  const [menu, setMenu] = useState<PastImport>();
  const [undoing, setUndoing] = useState<string>();
  const [expecting, setExpecting] = useState<string>();
  if (imports.length === 0) return null;

  const shown = showsAll ? imports : imports.slice(0, AT_FIRST);
  return (
    <Section
      title="Earlier imports"
      icon="time-outline"
      link={
        shown.length < imports.length
          ? { label: 'See all', onPress: () => setShowsAll(true) }
          : undefined
      }
    >
      <Card rows>
        {shown.map((past) => (
          <Row
            key={past.id}
            title={past.fileName}
            subtitle={summaryOf(past)}
            status={past.undoneAt && <Pill label="Undone" hue="gray" />}
            chevron={!past.undoneAt}
            onPress={past.undoneAt ? undefined : () => setMenu(past)}
          >
            <Meta
              icon="time-outline"
              text={joinFacts(formatWhen(past.at), members.get(past.byMemberId)?.displayName)}
            />
          </Row>
        ))}
      </Card>
      {menu ? (
        <ActionSheet
          visible
          title={menu.fileName}
          onClose={() => setMenu(undefined)}
          actions={[
            {
              label: 'Expect them at an event',
              icon: 'calendar-outline',
              onPress: () => setExpecting(menu.id),
            },
            changedAnyone(menu) && {
              label: 'Undo',
              icon: 'arrow-undo-outline',
              danger: true,
              onPress: () => setUndoing(menu.id),
            },
          ]}
        />
      ) : null}
      {undoing ? <UndoImport importId={undoing} onClose={() => setUndoing(undefined)} /> : null}
      {expecting ? (
        <ExpectAtEvent importId={expecting} onClose={() => setExpecting(undefined)} />
      ) : null}
    </Section>
  );
}
