import { Inline } from '@/ui/Layout';
import { Pill } from '@/ui/Pill';

const MOST_SHOWN = 5;

export function SharedInterests({ names }: { names: readonly string[] }) {
  if (names.length === 0) return null;
  return (
    <Inline wrap gap="xs">
      {names.slice(0, MOST_SHOWN).map((name) => (
        <Pill key={name} label={name} hue="gold" />
      ))}
      {names.length > MOST_SHOWN && <Pill label={`+${names.length - MOST_SHOWN}`} hue="gray" />}
    </Inline>
  );
}
