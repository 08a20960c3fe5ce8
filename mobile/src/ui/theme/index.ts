export { withAlpha, type ColorName, type Scheme } from '@chapter/domain/common/colors';
export { makeStyles, themes, useColors, type Colors } from './context';
export { hueAt, hueFor, type Hue, type Tint } from './hues';
export { ThemeProvider } from './ThemeProvider';
export { radius, size, space, typography, type Space, type TextVariant } from './tokens';
