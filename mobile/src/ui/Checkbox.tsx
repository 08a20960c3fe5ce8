import { View } from 'react-native';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { makeStyles, radius } from './theme';

/** The mark alone, for inside something that is pressable itself. */
export function Tick({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.tick, checked && styles.checked]}>
      {checked && <Icon name="checkmark-sharp" size={16} color="onAccent" />}
    </View>
  );
}

interface CheckboxProps {
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  /** Spoken, not shown. For a visible label use a `Row` with `checked`. */
  label: string;
  disabled?: boolean;
}

export function Checkbox({ checked, onChange, label, disabled }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      label={label}
      onPress={() => onChange(!checked)}
      disabled={disabled}
      style={styles.target}
    >
      <Tick checked={checked} />
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { alignItems: 'center' },
  tick: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
