import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { resolveTheme, ThemeContext } from '@/theme';

const useSheetStore = create<{ sheet: ReactNode }>(() => ({ sheet: null }));

/** Shows a sheet over the app, as an ad or store SDK does, and resolves with its result. */
export function showSystemSheet<Result>(
  renderSheet: (closeSheet: (result: Result) => void) => ReactNode,
): Promise<Result> {
  return new Promise((resolve) => {
    const sheet = renderSheet((result) => {
      useSheetStore.setState({ sheet: null });
      resolve(result);
    });
    useSheetStore.setState({ sheet });
  });
}

/** Renders beside the app and outside its providers, so it follows the system theme. */
export function SystemSheetHost() {
  const { sheet } = useSheetStore();
  const theme = resolveTheme('system', useColorScheme() === 'dark');
  if (!sheet) return null;
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <ThemeContext value={theme}>{sheet}</ThemeContext>
    </SafeAreaProvider>
  );
}
