import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Inline } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';
import { useInvite } from './use-invite';

export function InviteCode() {
  const { code, copyCode, share } = useInvite();
  return (
    <Card>
      <Text variant="secondary" center>
        Anyone with this code can join as an active.
      </Text>
      <Text variant="display" hue="gold" center selectable style={useStyles().code}>
        {code}
      </Text>
      <Inline wrap>
        <Button label="Copy code" icon="copy-outline" variant="outline" grow onPress={copyCode} />
        <Button label="Share" icon="share-outline" grow onPress={share} />
      </Inline>
    </Card>
  );
}

const useStyles = makeStyles(({ tint }) => ({
  code: {
    letterSpacing: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: tint.gold.border,
    backgroundColor: tint.gold.fill,
  },
}));
