export { palettes, withAlpha, type ColorName, type Scheme } from '@chapter/domain/common/colors';
export { makeStyles, styleEach, themes, useColors, type Colors } from './context';
export { hueAt, hueFor, type Hue, type Tint } from './hues';
export { ThemeProvider } from './ThemeProvider';
export { radius, size, space, typography, type Space, type TextVariant } from './tokens';
