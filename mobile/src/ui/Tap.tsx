import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from './theme';
import { useSingleTap } from './use-single-tap';

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => unknown;
  /** What a screen reader says. Leave it out only when the text inside says it all. */
  label?: string;
  /** Lets quick taps through, as steppers need. Checkboxes, radios, switches and tabs always do. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const CHOICE_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];

/** react-native-web presses only buttons on the space bar, yet that is how a checkbox is ticked. */
const pressOnSpace = (onPress: TapProps['onPress']) => ({
  onKeyDown(event: { nativeEvent: { key: string }; preventDefault: () => void }) {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    onPress?.();
  },
});

/** The base of everything pressable. Never put one inside another. */
export function Tap({ onPress, label, role = 'button', repeatable, style, ...rest }: TapProps) {
  const pressOnce = useSingleTap(() => onPress?.());
  const isChoice = CHOICE_ROLES.includes(role);
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...(isChoice && !rest.disabled ? pressOnSpace(onPress) : undefined)}
      {...rest}
      onPress={repeatable || isChoice ? () => onPress?.() : pressOnce}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
