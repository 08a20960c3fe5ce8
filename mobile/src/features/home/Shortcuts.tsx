import { useAreas, type AreaName } from '@/features/settings/areas';
import { useNavigator } from '@/navigation/use-navigator';
import { Section } from '@/ui/Section';
import { Tile, TileGrid } from '@/ui/Tile';

const SHORTCUTS: AreaName[] = [
  'Matching',
  'Votes',
  'Bids',
  'Forms',
  'Import',
  'Ranking',
  'Members',
  'MyInterests',
  'Notifications',
];

export function Shortcuts() {
  const { navigate } = useNavigator();
  return (
    <Section
      title="Shortcuts"
      icon="flash"
      link={{ label: 'See all', onPress: () => navigate('More') }}
    >
      <TileGrid>
        {useAreas(SHORTCUTS).map(({ title, icon, open }) => (
          <Tile key={title} icon={icon} label={title} onPress={open} />
        ))}
      </TileGrid>
    </Section>
  );
}
