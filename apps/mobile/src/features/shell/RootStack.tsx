import { Stack } from 'expo-router';
import { ScreenBannerContext } from '@/components';
import { FirstRunScreen } from '@/features/onboarding/FirstRunScreen';
import { useSetting } from '@/stores/store-hooks';
import { useTheme } from '@/theme';
import { WriteFailureBanner } from './WriteFailureBanner';

const banner = <WriteFailureBanner />;

export function RootStack() {
  const { colors } = useTheme();
  const hasAcceptedDisclaimer = useSetting('disclaimerAcceptedAt') !== null;

  if (!hasAcceptedDisclaimer) return <FirstRunScreen />;
  return (
    <ScreenBannerContext value={banner}>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Screen name="index" />
        <Stack.Screen name="count/[draftId]/index" options={{ gestureEnabled: false }} />
      </Stack>
    </ScreenBannerContext>
  );
}
