import Ionicons from '@expo/vector-icons/Ionicons';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import type { Scheme } from '@chapter/domain/common/colors';
import { ColorsContext, themes } from './context';
import { paperTheme } from './paper';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} aria-hidden />
  ),
};

export function ThemeProvider({ scheme, children }: { scheme: Scheme; children: ReactNode }) {
  const colors = themes[scheme];
  const theme = useMemo(() => paperTheme(colors), [colors]);
  return (
    <ColorsContext value={colors}>
      <PaperProvider theme={theme} settings={paperSettings}>
        {children}
      </PaperProvider>
    </ColorsContext>
  );
}
