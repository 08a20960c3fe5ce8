import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import type { Action } from './Section';
import { Button } from './Button';
import { Tap } from './Tap';
import { Text } from './Text';
import { space } from './theme';

interface BottomBarProps {
  count: number;
  /** Up to five; they are disabled while nothing is selected. */
  actions: readonly (Action & { icon: IconName })[];
  onClose: () => void;
  onSelectAll?: () => void;
}

/** What can be done to a selection, for the `footer` of a `Page`. */
export function BottomBar({ count, actions, onClose, onSelectAll }: BottomBarProps) {
  return (
    <Stack gap="none" grow>
      <Inline>
        <Text variant="strong" aria-live="polite" style={styles.count}>
          {count} selected
        </Text>
        {onSelectAll && <Button label="Select all" variant="quiet" small onPress={onSelectAll} />}
        <IconButton icon="close" label="Stop selecting" onPress={onClose} />
      </Inline>
      <Inline gap="none" align="stretch">
        {actions.map(({ label, icon, onPress }) => (
          <Tap
            key={label}
            label={label}
            onPress={onPress}
            disabled={count === 0}
            style={styles.action}
          >
            <Icon name={icon} size={22} />
            <Text variant="badge" center>
              {label}
            </Text>
          </Tap>
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xxs,
    padding: space.xs,
  },
});
