import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from './Badge';
import { Disc } from './Disc';
import type { IconName } from './Icon';
import { Inline } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { makeStyles, radius, space, type Hue } from './theme';

interface TileProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  hue?: Hue;
  badge?: number;
}

export function Tile({ icon, label, onPress, hue, badge = 0 }: TileProps) {
  const styles = useStyles();
  return (
    <Tap label={badge > 0 ? `${label}, ${badge} new` : label} onPress={onPress} style={styles.tile}>
      <Disc icon={icon} hue={hue} size={40} />
      <Text variant="label" color="text" bold center>
        {label}
      </Text>
      <View style={styles.badge}>
        <Badge count={badge} />
      </View>
    </Tap>
  );
}

/** Tiles in three columns; a short last row stretches. */
export function TileGrid({ children }: { children: ReactNode }) {
  return (
    <Inline wrap align="stretch">
      {children}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    backgroundColor: colors.card,
  },
  badge: { position: 'absolute', top: space.sm, right: space.sm },
}));
