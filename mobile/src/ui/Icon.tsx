import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useColors, type ColorName, type Hue } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** The legible shade of a hue; wins over `color`. */
  hue?: Hue;
}

/** Always decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = 'ink', hue }: IconProps) {
  const colors = useColors();
  const shade = hue ? colors.tint[hue].text : colors[color];
  return <Ionicons name={name} size={size} color={shade} aria-hidden />;
});
