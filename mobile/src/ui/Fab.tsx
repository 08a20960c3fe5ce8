import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

/** The room that scrolling content leaves at its end, so that its last row clears a `Fab`. */
export const FAB_CLEARANCE = 88;

interface FabProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
}

/** A list's main action, for the `fab` slot of a `Page`. */
export function Fab({ label, onPress, icon = 'add' }: FabProps) {
  const styles = useStyles();
  return (
    <Tap label={label} onPress={onPress} style={styles.fab}>
      <Icon name={icon} size={22} color="onAccent" />
      <Text variant="strong" color="onAccent">
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  fab: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.lg + space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
