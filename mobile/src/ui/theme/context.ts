import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette, type Scheme } from '@chapter/domain/common/colors';
import { tintsFor, type Hue, type Tint } from './hues';

export interface Colors extends Palette {
  scheme: Scheme;
  tint: Record<Hue, Tint>;
}

export const themes: Record<Scheme, Colors> = {
  light: { ...palettes.light, scheme: 'light', tint: tintsFor('light') },
  dark: { ...palettes.dark, scheme: 'dark', tint: tintsFor('dark') },
};

export const ColorsContext = createContext(themes.light);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Returns a hook for styles that are built once per scheme and shared by every caller. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T) {
  const built: Partial<Record<Scheme, T>> = {};
  const stylesFor = (colors: Colors) => (built[colors.scheme] ??= StyleSheet.create(build(colors)));
  return function useStyles(): T {
    return stylesFor(useColors());
  };
}

/** One style for each entry of a table of tokens, for `StyleSheet.create` or `makeStyles`. */
export function styleEach<Name extends string, Token, Style>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => Style,
) {
  const styles = Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)]);
  return Object.fromEntries(styles) as Record<Name, Style>;
}
