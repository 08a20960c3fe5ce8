import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import type { Hue } from './theme';

interface MetaProps {
  icon: IconName;
  text: string;
  hue?: Hue;
  lines?: number;
}

/** A grey line led by a small icon: a place, a time, a person. */
export function Meta({ icon, text, hue, lines = 1 }: MetaProps) {
  return (
    <Inline gap="xs" style={{ flexShrink: 1 }}>
      <Icon name={icon} size={14} color="muted" hue={hue} />
      <Text variant="meta" hue={hue} numberOfLines={lines}>
        {text}
      </Text>
    </Inline>
  );
}
