import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors, type ColorName, type Hue, type TextVariant } from './theme';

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
  const colors = useColors();
  const name = color ?? (MUTED_VARIANTS.includes(variant) ? 'muted' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        typography[variant],
        { color: hue ? colors.tint[hue].text : colors[name], flexShrink: 1 },
        bold && { fontWeight: '700' },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
