import { useMe } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Row } from '@/ui/Row';

export function InterestPrompt() {
  const { navigate } = useNavigator();
  if (useMe().interests.length > 0) return null;
  return (
    <Row
      stripe="gold"
      chevron
      icon="sparkles-outline"
      title="Add your interests"
      subtitle="Pick a few, and see which PNMs you would get on with."
      onPress={() => navigate('MyInterests')}
    />
  );
}
