import { talkingPoints, type CommonGround } from '@chapter/domain/matching/common-ground';
import { coupleKey, whoHasMet } from '@chapter/domain/matching/met';
import type { Member } from '@chapter/domain/members/schema';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { useCan, useRows, useRowsBy } from '@/data/hooks';
import { joinFacts } from '@/ui/format';
import { Stack } from '@/ui/Layout';
import { ScoreRing } from '@/ui/ScoreRing';
import { Text } from '@/ui/Text';
import { useNow } from '@/ui/use-now';
import { MatchActions } from './MatchActions';
import { PersonRow } from './PersonRow';
import { SharedInterests } from './SharedInterests';

interface MatchRowProps {
  member: Member;
  pnm: Pnm;
  /** Which of the two the row is about. */
  shows: 'member' | 'pnm';
  ground: CommonGround;
}

function useHaveMet(member: Member, pnm: Pnm): boolean {
  const encounters = {
    notes: useRowsBy('notes', 'pnmId', pnm.id),
    events: useRows('events'),
    pairingPlans: useRows('pairingPlans'),
  };
  const now = new Date(useNow()).toISOString();
  return whoHasMet(encounters, now).has(coupleKey({ pnmId: pnm.id, memberId: member.id }));
}

export function MatchRow({ member, pnm, shows, ground }: MatchRowProps) {
  const met = useHaveMet(member, pnm);
  const mayAssign = useCan('managePnms') && shows === 'member';
  const otherLinks = talkingPoints({ ...ground, shared: [] }).slice(0, 2);
  return (
    <Stack gap="none">
      <PersonRow
        person={shows === 'member' ? member : pnm}
        subtitle={met ? 'Have met' : 'Not met yet'}
        status={ground.score > 0 && <ScoreRing value={ground.score} label="Match" />}
      >
        <SharedInterests names={ground.shared} />
        {otherLinks.length > 0 && <Text variant="meta">{joinFacts(...otherLinks)}</Text>}
      </PersonRow>
      {mayAssign && <MatchActions member={member} pnm={pnm} shared={ground.shared} />}
    </Stack>
  );
}
