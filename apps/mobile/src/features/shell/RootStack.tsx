import { Stack } from 'expo-router';
import { FirstRunScreen } from '@/features/onboarding/FirstRunScreen';
import { useSetting } from '@/stores/store-hooks';
import { useTheme } from '@/theme';

export function RootStack() {
  const { colors } = useTheme();
  const hasAcceptedDisclaimer = useSetting('disclaimerAcceptedAt') !== null;

  if (!hasAcceptedDisclaimer) return <FirstRunScreen />;
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Screen name="index" />
    </Stack>
  );
}
