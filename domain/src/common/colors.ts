export type Scheme = 'light' | 'dark';

const GOLD = '#EAB308';
const NAVY = '#0F1838';

const light = {
  page: '#FAFAFA',
  card: '#FFFFFF',
  /** A quiet fill on a card: tracks, other people's chat bubbles, disabled buttons. */
  raised: '#F4F4F5',
  header: '#F8FAFF',
  headerBorder: '#DCE4F7',
  border: '#E4E4E7',
  /** The edge of an input or an empty checkbox, which must reach 3:1. */
  outline: '#8A8A93',
  text: '#0F0F0F',
  muted: '#52525B',
  placeholder: '#6B6B74',
  /** Gold as a fill. It is too pale for text on a light ground: use `accentText`. */
  accent: GOLD,
  onAccent: NAVY,
  accentText: '#854D0E',
  /** The deepest gold that still looks gold, for an icon that must reach 3:1. */
  star: '#B88200',
  /** Icons and links: navy in light, gold in dark. */
  ink: NAVY,
  success: '#166534',
  warning: '#9A3412',
  danger: '#B91C1C',
  /** Text on a `success`, `warning`, `danger` or `ink` fill. */
  onSolid: '#FFFFFF',
  scrim: 'rgba(15, 24, 56, 0.45)',
  shadow: 'rgba(15, 24, 56, 0.14)',
  signInPage: '#E8EAEF',
  signInCard: '#FFFFFF',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: '#0F0F0F',
  card: '#1A1A1A',
  raised: '#242424',
  header: '#171B24',
  headerBorder: '#2B3140',
  border: '#2D2D2D',
  outline: '#7C7C86',
  text: '#FAFAFA',
  muted: '#B0B0B8',
  placeholder: '#9A9AA3',
  accent: GOLD,
  onAccent: NAVY,
  accentText: '#FACC15',
  star: GOLD,
  ink: GOLD,
  success: '#4ADE80',
  warning: '#FDBA74',
  danger: '#F98A8A',
  onSolid: '#0F0F0F',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  signInPage: NAVY,
  signInCard: '#282D41',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** A `#RRGGBB` colour at an opacity from 0 to 1. */
export function withAlpha(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}
