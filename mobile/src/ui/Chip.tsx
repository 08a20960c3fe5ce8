import { View, type Role } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { makeStyles, radius, space, useColors, type Hue } from './theme';

export interface ChipProps {
  label: string;
  onPress?: () => unknown;
  /** Makes the chip a toggle, tinted while true. */
  selected?: boolean;
  /** Draws a cross, and the whole chip removes. */
  onRemove?: () => unknown;
  icon?: IconName;
  /** A chevron, for a chip that opens a list of choices. */
  dropdown?: boolean;
  /** Tints a chip that is not a toggle, or replaces gold on one that is. */
  hue?: Hue;
  /** `radio` for one of several choices. */
  role?: Role;
  grow?: boolean;
  disabled?: boolean;
}

export function Chip(props: ChipProps) {
  const { label, onPress, selected, onRemove, icon, dropdown, grow, disabled } = props;
  const styles = useStyles();
  const colors = useColors();
  const tinted = selected ?? Boolean(props.hue ?? onRemove);
  const hue = tinted ? (props.hue ?? 'gold') : undefined;
  const tint = hue && colors.tint[hue];
  const endIcon = onRemove ? 'close' : dropdown && 'chevron-down';

  const face = (
    <View
      style={[
        styles.face,
        tint && { backgroundColor: tint.fill, borderColor: selected ? tint.solid : tint.border },
      ]}
    >
      {icon && <Icon name={icon} size={14} color="muted" hue={hue} />}
      <Text variant="label" bold hue={hue} numberOfLines={1}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={14} color="muted" hue={hue} />}
    </View>
  );
  if (!onPress && !onRemove) return <View style={styles.still}>{face}</View>;

  const isToggle = selected !== undefined && !dropdown && !onRemove;
  return (
    <Tap
      role={props.role ?? (isToggle ? 'checkbox' : 'button')}
      aria-checked={isToggle ? selected : undefined}
      label={onRemove ? `Remove ${label}` : label}
      onPress={onRemove ?? onPress}
      disabled={disabled}
      style={[styles.target, grow && styles.grow]}
    >
      {face}
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { maxWidth: '100%' },
  still: { maxWidth: '100%', paddingVertical: space.xs },
  grow: { flexGrow: 1 },
  face: {
    minHeight: 36,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
