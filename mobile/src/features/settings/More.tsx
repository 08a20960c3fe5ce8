import { useState } from 'react';
import { useChapter, useMe } from '@/data/hooks';
import { useSignOut } from '@/features/accounts/use-sign-out';
import { MemberCard } from '@/features/members/MemberCard';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { joinFacts } from '@/ui/format';
import type { IconName } from '@/ui/Icon';
import { Page } from '@/ui/Page';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { AppearanceTiles } from './AppearanceTiles';
import { useAreas, type AreaName } from './areas';
import { NameSheet } from './NameSheet';
import { WaysOut } from './WaysOut';

interface Group {
  title: string;
  icon: IconName;
  areas: AreaName[];
}

const GROUPS: Group[] = [
  {
    title: 'Recruitment',
    icon: 'flash',
    areas: [
      'Matching',
      'Votes',
      'Bids',
      'Chat',
      'Forms',
      'Import',
      'Duplicates',
      'Ranking',
      'Interests',
      'BumpTeams',
    ],
  },
  {
    title: 'Chapter',
    icon: 'home',
    areas: ['Members', 'Invite', 'ChapterDetails', 'PnmStages', 'BidStages'],
  },
  {
    title: 'You',
    icon: 'person',
    areas: ['MyInterests', 'Notifications', 'NotificationSettings', 'Account', 'NotSent'],
  },
];

export function More() {
  const { name, school, term } = useChapter();
  const signOut = useSignOut();
  const [renaming, setRenaming] = useState(false);
  return (
    <Page title="More">
      <MemberCard member={useMe()} subtitle={joinFacts(name, school, term)}>
        <Button
          label="Edit name"
          icon="pencil"
          variant="quiet"
          small
          onPress={() => setRenaming(true)}
        />
      </MemberCard>
      {GROUPS.map((group) => (
        <AreaLinks key={group.title} {...group} />
      ))}
      <AppearanceTiles />
      <Button label="Sign out" icon="log-out-outline" variant="outline" onPress={signOut} />
      <WaysOut />
      {renaming && <NameSheet onClose={() => setRenaming(false)} />}
    </Page>
  );
}

function AreaLinks({ areas, ...section }: Group) {
  return (
    <Section {...section}>
      <Card rows>
        {useAreas(areas).map(({ open, ...area }) => (
          <Row key={area.title} {...area} compact chevron onPress={open} />
        ))}
      </Card>
    </Section>
  );
}
