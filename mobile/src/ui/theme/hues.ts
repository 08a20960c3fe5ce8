import { withAlpha, type Scheme } from '@chapter/domain/common/colors';

/** Each hue at full strength, and the shades of it that are legible on its tint. */
const HUES = {
  gold: { solid: '#EAB308', light: '#854D0E', dark: '#FACC15' },
  gray: { solid: '#8391A7', light: '#3F4A5C', dark: '#CBD5E1' },
  blue: { solid: '#2563EB', light: '#1E3A8A', dark: '#93C5FD' },
  sky: { solid: '#0EA5E9', light: '#075985', dark: '#7DD3FC' },
  indigo: { solid: '#6366F1', light: '#4338CA', dark: '#A5B4FC' },
  violet: { solid: '#8B5CF6', light: '#6D28D9', dark: '#C4B5FD' },
  teal: { solid: '#14B8A6', light: '#115E59', dark: '#5EEAD4' },
  green: { solid: '#16A34A', light: '#166534', dark: '#86EFAC' },
  orange: { solid: '#F97316', light: '#9A3412', dark: '#FDBA74' },
  rose: { solid: '#F43F5E', light: '#9F1239', dark: '#FDA4AF' },
  red: { solid: '#DC2626', light: '#991B1B', dark: '#FCA5A5' },
};

export type Hue = keyof typeof HUES;

export interface Tint {
  /** Full strength, for stripes, bars and dots. Never for text. */
  solid: string;
  fill: string;
  border: string;
  text: string;
}

export function tintsFor(scheme: Scheme): Record<Hue, Tint> {
  const tints = Object.entries(HUES).map(([name, hue]): [string, Tint] => [
    name,
    {
      solid: hue.solid,
      fill: withAlpha(hue.solid, scheme === 'dark' ? 0.16 : 0.12),
      border: withAlpha(hue.solid, 0.35),
      text: hue[scheme],
    },
  ]);
  return Object.fromEntries(tints) as Record<Hue, Tint>;
}

/** Hues that say nothing good or bad, for telling categories apart. */
const CATEGORY_HUES: Hue[] = ['sky', 'violet', 'teal', 'orange', 'indigo', 'rose', 'blue'];

/** A hue for the nth of a list of categories. */
export function hueAt(index: number): Hue {
  return CATEGORY_HUES[Math.abs(index) % CATEGORY_HUES.length] ?? 'gray';
}

/** The same hue for the same text, on every device. */
export function hueFor(text: string): Hue {
  let hash = 0;
  for (let i = 0; i < text.length; i++) hash = (hash * 31 + text.charCodeAt(i)) | 0;
  return hueAt(hash);
}
