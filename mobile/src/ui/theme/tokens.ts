import type { TextStyle } from 'react-native';

export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { xs: 6, sm: 8, md: 12, lg: 16, round: 999 } as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 48,
  /** The widest that a page's content grows. */
  content: 760,
  /** From this window width up, the app has a side rail and split views. */
  wide: 900,
} as const;

export const typography = {
  display: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  subtitle: { fontSize: 19, lineHeight: 24, fontWeight: '700' },
  number: { fontSize: 19, lineHeight: 24, fontWeight: '800', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '800' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24 },
  secondary: { fontSize: 14, lineHeight: 20 },
  meta: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caps: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '800',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
