import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { themes, type Colors } from './context';

/** Our colours under Material's names, so that no Paper component shows its stock purple. */
export function paperTheme(colors: Colors): MD3Theme {
  const isDark = colors.scheme === 'dark';
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const inverse = isDark ? themes.light : themes.dark;
  return {
    ...base,
    roundness: 2,
    colors: {
      ...base.colors,
      primary: colors.ink,
      onPrimary: colors.onSolid,
      primaryContainer: colors.accent,
      onPrimaryContainer: colors.onAccent,
      secondary: colors.accentText,
      secondaryContainer: colors.tint.gold.fill,
      onSecondaryContainer: colors.tint.gold.text,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.raised,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.placeholder,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.danger,
      onError: colors.onSolid,
      inverseSurface: isDark ? inverse.raised : colors.ink,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.accentText,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}
