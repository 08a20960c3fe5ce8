import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  makeStyles,
  palettes,
  styleEach,
  typography,
  type ColorName,
  type Hue,
  type TextVariant,
} from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `muted` for the secondary, meta and label variants, and to `text` otherwise. */
  color?: ColorName;
  /** The legible shade of a hue; wins over `color`. */
  hue?: Hue;
  bold?: boolean;
  center?: boolean;
}

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'meta', 'label'];

export function Text({ variant = 'body', color, hue, bold, center, style, ...rest }: TextProps) {
  const inks = useInks();
  const ink = hue ?? color ?? (MUTED_VARIANTS.includes(variant) ? 'muted' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        variants[variant],
        styles.text,
        inks[ink],
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
    />
  );
}

// A browser gets these as classes, where a style made while drawing is compiled again each time.
const variants = StyleSheet.create(typography);
const useInks = makeStyles((colors) => ({
  ...styleEach(palettes[colors.scheme], (color) => ({ color })),
  ...styleEach(colors.tint, ({ text }) => ({ color: text })),
}));
const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
});
