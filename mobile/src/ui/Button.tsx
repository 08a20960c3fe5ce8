import { memo, useState } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import type { IconName } from './Icon';
import { radius, size, space, typography, useColors, type Colors } from './theme';
import { useSingleTap } from './use-single-tap';
import { useSteady } from './use-steady';

export type ButtonVariant = 'primary' | 'outline' | 'quiet' | 'danger';

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores taps. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** For rows and cards: 44 tall instead of 48, with less padding. */
  small?: boolean;
  /** Takes a share of the free width in a row. */
  grow?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** What a screen reader says where the label alone is ambiguous: "Check in Jamie Rivers". */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function lookOf(variant: ButtonVariant, colors: Colors) {
  const { red } = colors.tint;
  return {
    primary: { fill: colors.accent, text: colors.onAccent, border: 'transparent' },
    outline: { fill: 'transparent', text: colors.text, border: colors.outline },
    quiet: { fill: 'transparent', text: colors.ink, border: 'transparent' },
    danger: { fill: red.fill, text: red.text, border: red.border },
  }[variant];
}

const spinner = ({ color }: { color: string }) => <ActivityIndicator color={color} aria-hidden />;

export function Button({ onPress, loading, ...look }: ButtonProps) {
  const [pending, setPending] = useState(false);
  const busy = pending || loading;

  const press = useSingleTap(async () => {
    if (busy) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setPending(true);
    await result.finally(() => setPending(false));
  });

  return <Face {...look} loading={busy} onPress={useSteady(press)} />;
}

/** Paper's button is slow to draw, so it is drawn again only when it looks different. */
const Face = memo(function Face(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, small, grow, loading: busy, disabled } = props;
  const look = lookOf(variant, useColors());
  return (
    <PaperButton
      mode="contained"
      onPress={onPress}
      // Not Paper's `loading`, whose spinner is a progress bar with no name to a screen reader.
      icon={busy ? spinner : icon}
      disabled={disabled}
      buttonColor={look.fill}
      textColor={look.text}
      accessibilityLabel={props.spokenLabel ?? label}
      maxFontSizeMultiplier={1.5}
      testID={props.testID}
      style={[
        styles.button,
        { borderColor: disabled ? 'transparent' : look.border },
        grow && styles.grow,
        props.style,
      ]}
      contentStyle={[styles.content, small && styles.smallContent]}
      labelStyle={[styles.label, small && styles.smallLabel, (icon || busy) && styles.afterIcon]}
    >
      {label}
    </PaperButton>
  );
});

const styles = StyleSheet.create({
  button: { borderRadius: radius.md, borderWidth: 1, maxWidth: '100%' },
  grow: { flexGrow: 1 },
  content: { minHeight: size.control - 2 },
  smallContent: { minHeight: size.target },
  label: { ...typography.strong, letterSpacing: 0, marginLeft: space.lg, marginRight: space.lg },
  smallLabel: { fontSize: 14, marginLeft: space.md, marginRight: space.md },
  afterIcon: { marginLeft: space.xl },
});
