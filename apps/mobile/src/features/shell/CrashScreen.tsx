import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, EmptyState } from '@/components';
import { resolveTheme, ThemeContext } from '@/theme';

/** Renders outside the providers, so it follows the system theme and uses no store. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const theme = resolveTheme('system', useColorScheme() === 'dark');
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeContext value={theme}>
      <SafeAreaView style={[styles.screen, { backgroundColor: theme.colors.background }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon={TriangleAlert}
            title="Cytally could not continue"
            message="Your saved cases and counts in progress are still on this device."
            action={<Button label="Try again" onPress={retry} />}
          />
        </ScrollView>
      </SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
