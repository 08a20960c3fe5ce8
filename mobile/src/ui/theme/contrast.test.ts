import { describe, expect, it } from 'vitest';
import { palettes } from '@chapter/domain/common/colors';
import { tintsFor } from './hues';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** The colour seen through translucent layers, given from the bottom up. */
const flatten = (layers) =>
  layers
    .map(channels)
    .reduce((under, [r, g, b, alpha = 1]) =>
      [r, g, b].map((value, i) => value * alpha + under[i] * (1 - alpha)),
    );

function luminance(rgb) {
  const [r, g, b] = rgb.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

/** WCAG 2's contrast ratio. */
function contrast(text, ...ground) {
  const shades = [luminance(channels(text)), luminance(flatten(ground))];
  return (Math.max(...shades) + 0.05) / (Math.min(...shades) + 0.05);
}

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#000000', '#FFFFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'] as const)('the %s theme', (scheme) => {
  const colors = palettes[scheme];
  const tints = tintsFor(scheme);
  const grounds = [
    ...['page', 'card', 'raised', 'header', 'signInCard'].map((name) => [colors[name]]),
    [colors.card, tints.gold.fill],
  ];
  const weakest = (text, ...layers) =>
    Math.min(...grounds.map((ground) => contrast(text, ...ground, ...layers)));

  it.each(['text', 'muted', 'placeholder', 'accentText', 'ink', 'success', 'warning', 'danger'])(
    'keeps %s legible on every ground',
    (name) => expect(weakest(colors[name])).toBeGreaterThanOrEqual(4.5),
  );

  it.each(Object.entries(tints))('keeps text legible on the %s tint', (_, tint) => {
    expect(weakest(tint.text, tint.fill)).toBeGreaterThanOrEqual(4.5);
    expect(weakest(colors.text, tint.fill)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(colors.muted, colors.card, tint.fill)).toBeGreaterThanOrEqual(4.5);
  });

  it('keeps text legible on solid fills', () => {
    expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(4.5);
    for (const fill of [colors.success, colors.warning, colors.danger, colors.ink]) {
      expect(contrast(colors.onSolid, fill)).toBeGreaterThanOrEqual(4.5);
    }
  });

  it.each(['outline', 'star'])('keeps the %s visible', (name) => {
    expect(weakest(colors[name])).toBeGreaterThanOrEqual(3);
  });
});
