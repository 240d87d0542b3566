import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useSetting } from '@/stores/store-hooks';
import { resolveTheme, ThemeContext } from '@/theme';

interface ThemeRootProps {
  children: ReactNode;
}

export function ThemeRoot({ children }: ThemeRootProps) {
  const theme = resolveTheme(useSetting('theme'), useColorScheme() === 'dark');

  useEffect(() => {
    // The window background shows during rotation and screen transitions.
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
