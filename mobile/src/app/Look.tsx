import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackProvider } from '@/ui/feedback';
import { ThemeProvider, themes } from '@/ui/theme';
import { useAppearance } from './appearance';

/** What every shared part needs above it. It goes inside the store, which sheets also read. */
export function Look({ children }: { children: ReactNode }) {
  const { scheme } = useAppearance();

  // The window shows through while the keyboard moves or a page bounces.
  useEffect(() => void setBackgroundColorAsync(themes[scheme].page), [scheme]);

  return (
    <SafeAreaProvider>
      <ThemeProvider scheme={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <FeedbackProvider>{children}</FeedbackProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
