import { compareText } from '@chapter/domain/common/lists';
import type { BumpTeam } from '@chapter/domain/pairing/schema';
import { useMemo } from 'react';
import { useMembers, useRows } from '@/data/hooks';
import { useMemberNames } from '@/features/events/people';
import { useNavigator } from '@/navigation/use-navigator';
import { EmptyState } from '@/ui/EmptyState';
import { Fab } from '@/ui/Fab';
import { formatNames } from '@/ui/format';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { Row } from '@/ui/Row';
import { hueFor } from '@/ui/theme';

const keyOf = ({ id }: BumpTeam) => id;

export function BumpTeams() {
  const { navigate } = useNavigator();
  const rows = useRows('bumpTeams');
  const teams = useMemo(() => [...rows].sort((a, b) => compareText(a.name, b.name)), [rows]);
  const placed = new Set(teams.flatMap(({ memberIds }) => memberIds));
  const others = useMembers().flatMap(({ id, displayName }) => (placed.has(id) ? [] : displayName));

  return (
    <Page
      title="Bump teams"
      scroll={false}
      fab={<Fab label="Add team" onPress={() => navigate('EditBumpTeam')} />}
    >
      <List
        items={teams}
        keyOf={keyOf}
        renderItem={(team) => <TeamRow team={team} />}
        footer={
          teams.length > 0 &&
          others.length > 0 && (
            <Notice
              title="On no team"
              message={`${formatNames(others)}. A plan treats them as one more team.`}
            />
          )
        }
        empty={
          <EmptyState
            icon="sync-outline"
            title="No bump teams"
            message="Teams are optional. With them, a PNM stays with a few actives, who take turns in a fixed order."
          />
        }
      />
    </Page>
  );
}

function TeamRow({ team }: { team: BumpTeam }) {
  const { navigate } = useNavigator();
  return (
    <Row
      chevron
      stripe={hueFor(team.name)}
      title={team.name}
      subtitle={useMemberNames(team.memberIds).join(' → ')}
      onPress={() => navigate('EditBumpTeam', { id: team.id })}
    />
  );
}
