import { View } from 'react-native';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { makeStyles, radius, type ColorName } from './theme';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** A count on the corner; hidden at zero. */
  badge?: number;
  /** `tinted` is a faint square, `primary` a gold one, and `plain` the bare icon. */
  variant?: 'tinted' | 'primary' | 'plain';
  color?: ColorName;
  repeatable?: boolean;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, badge = 0, variant = 'tinted', color = 'text', ...tap } = props;
  const styles = useStyles();
  return (
    <Tap {...tap} label={badge > 0 ? `${label}, ${badge} new` : label} style={styles.target}>
      <View style={[styles.face, styles[variant]]}>
        <Icon name={icon} color={variant === 'primary' ? 'onAccent' : color} />
      </View>
      {badge > 0 && (
        <View style={styles.badge}>
          <Badge count={badge} />
        </View>
      )}
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { alignItems: 'center' },
  face: {
    width: 34,
    height: 34,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { backgroundColor: colors.tint.gray.fill },
  primary: { backgroundColor: colors.accent },
  plain: {},
  badge: { position: 'absolute', top: 0, right: 0 },
}));
