import type { Dashboard } from '@chapter/domain/home/dashboard';
import { useChapter } from '@/data/hooks';
import { stageHue } from '@/features/pnms/stage-hue';
import { useNavigator } from '@/navigation/use-navigator';
import { Counters } from '@/ui/Counters';
import { Section } from '@/ui/Section';

/** Where the PNMs and their bids stand now. */
export function Standing({ counts }: { counts: Dashboard }) {
  const { pnmStages } = useChapter();
  const { navigate } = useNavigator();
  const openBids = () => navigate('Bids');
  return (
    <>
      <Section
        title="PNMs by stage"
        icon="people"
        link={{ label: 'See all', onPress: () => navigate('Pnms') }}
      >
        <Counters
          items={pnmStages.map((stage) => ({
            label: stage,
            value: counts.stageCounts[stage] ?? 0,
            hue: stageHue(pnmStages, stage),
            onPress: () => navigate('Pnms', { stage }),
          }))}
        />
      </Section>
      <Section title="Bids" icon="ribbon">
        <Counters
          items={[
            { label: 'Bids offered', value: counts.bidsOffered, hue: 'gold', onPress: openBids },
            { label: 'Bids accepted', value: counts.bidsAccepted, hue: 'green', onPress: openBids },
          ]}
        />
      </Section>
    </>
  );
}
