import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from './Disc';
import { formatCount } from './format';
import type { IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { space, type Hue } from './theme';
import { TitleBar } from './TitleBar';

/** A labelled thing to do: a section's link, an empty state's button. */
export interface Action {
  label: string;
  onPress: () => unknown;
}

interface SectionProps {
  title: string;
  icon?: IconName;
  hue?: Hue;
  count?: number;
  link?: Action;
  children?: ReactNode;
}

export function Section({ title, icon, hue, count, link, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <TitleBar />
        {icon && <Disc icon={icon} hue={hue} size={26} square />}
        <Text variant="caps" role="heading" aria-level={2} style={styles.title}>
          {count === undefined ? title : `${title} · ${formatCount(count)}`}
        </Text>
        {link && (
          <Tap label={`${link.label}: ${title}`} onPress={link.onPress} style={styles.link}>
            <Text variant="label" color="accentText" bold style={styles.underlined}>
              {link.label}
            </Text>
          </Tap>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  // The margin keeps a heading as tall with a link's full-size target as without.
  link: { alignItems: 'flex-end', marginVertical: -6 },
  underlined: { textDecorationLine: 'underline' },
});
