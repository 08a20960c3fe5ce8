import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import type { Vote } from '@chapter/domain/votes/schema';
import { useChapter, useRow, useRowsBy } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { FeatureCard } from '@/ui/FeatureCard';
import { formatNames, joinFacts, plural } from '@/ui/format';
import { Inline } from '@/ui/Layout';
import { Pill } from '@/ui/Pill';
import { Rating } from '@/ui/Stars';
import { Text } from '@/ui/Text';
import { usePhoto } from '../photos/use-photo';
import { numberOf } from '../pnms/describe';
import { stageHue } from '../pnms/stage-hue';
import { describeTally } from './wording';

const MAX_INTERESTS = 5;

/** The PNM being voted on, and how the vote on them stands. */
export function Candidate({ vote, pnmId }: { vote: Vote; pnmId: string }) {
  const pnm = useRow('pnms', pnmId);
  const { navigate } = useNavigator();
  const events = useRowsBy('attendance', 'pnmId', pnmId).length;
  const notes = useRowsBy('notes', 'pnmId', pnmId).length;
  const { pnmStages } = useChapter();
  if (!pnm) return null;
  const tally = vote.tallies?.[pnmId];
  const year = pnm.gradYear && `Class of ${pnm.gradYear}`;
  const facts = [
    joinFacts(numberOf(pnm), pnm.major, year, pnm.hometown),
    formatNames(pnm.interests, MAX_INTERESTS),
  ];

  return (
    <FeatureCard center>
      <Portrait pnm={pnm} />
      <Text variant="title" center role="heading" aria-level={2}>
        {fullName(pnm)}
      </Text>
      <Inline wrap justify="center">
        <Pill label={pnm.stage} hue={stageHue(pnmStages, pnm.stage)} />
        {pnm.avgRating !== null && <Rating value={pnm.avgRating} />}
        <Text variant="meta">{joinFacts(plural(events, 'event'), plural(notes, 'note'))}</Text>
      </Inline>
      {facts.filter(Boolean).map((line) => (
        <Text key={line} variant="secondary" center>
          {line}
        </Text>
      ))}
      <Text variant="strong" center>
        {joinFacts(`${vote.turnout[pnmId] ?? 0} voted`, tally && describeTally(tally))}
      </Text>
      <Button
        small
        variant="quiet"
        label="Open profile"
        onPress={() => navigate('Pnm', { id: pnm.id })}
      />
    </FeatureCard>
  );
}

function Portrait({ pnm }: { pnm: Pnm }) {
  return <Avatar square size={144} name={fullName(pnm)} source={usePhoto(pnm, 'full')} />;
}
