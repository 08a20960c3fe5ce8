import { useAppearance, type Appearance } from '@/app/appearance';
import { Icon, type IconName } from '@/ui/Icon';
import { Inline } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';

const CHOICES: { value: Appearance; label: string; icon: IconName }[] = [
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
  { value: 'system', label: 'Automatic', icon: 'phone-portrait-outline' },
];

export function AppearanceTiles() {
  const styles = useStyles();
  const { appearance, setAppearance } = useAppearance();
  return (
    <Section title="Appearance" icon="color-palette">
      <Inline role="radiogroup" aria-label="Appearance" align="stretch">
        {CHOICES.map(({ value, label, icon }) => {
          const chosen = value === appearance;
          const color = chosen ? 'onAccent' : 'text';
          return (
            <Tap
              key={value}
              role="radio"
              aria-checked={chosen}
              label={label}
              onPress={() => setAppearance(value)}
              style={[styles.tile, chosen && styles.chosen]}
            >
              <Icon name={icon} size={22} color={color} />
              <Text variant="label" color={color} bold center>
                {label}
              </Text>
            </Tap>
          );
        })}
      </Inline>
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
