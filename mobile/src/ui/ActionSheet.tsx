import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import type { Action } from './Section';
import { Sheet } from './Sheet';
import { space, type Hue } from './theme';

export interface SheetAction extends Action {
  subtitle?: string;
  icon?: IconName;
  hue?: Hue;
  /** Ticks the current choice of a sort or a stage. */
  selected?: boolean;
  danger?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  /** False entries are skipped, so that `canDelete && {...}` can stand in the list. */
  actions: readonly (SheetAction | false)[];
  onClose: () => void;
}

/** A short menu. Choosing closes it, then acts. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
  return (
    <Sheet {...sheet}>
      <View style={styles.edgeToEdge}>
        {actions
          .filter((action) => action !== false)
          .map(({ label, onPress, ...row }) => (
            <Row
              key={label}
              {...row}
              title={label}
              label={row.selected ? `${label}, selected` : undefined}
              status={row.selected && <Icon name="checkmark" />}
              compact
              lines={2}
              onPress={() => {
                sheet.onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.lg } });
