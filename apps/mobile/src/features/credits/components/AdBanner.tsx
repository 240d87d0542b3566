import { useIsFocused } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { useServices } from '@/services/services';
import { useIsOnline } from '@/stores/use-is-online';

/** Below this, as on a phone in landscape, a banner would leave no room for the content. */
const MIN_WINDOW_HEIGHT = 500;

/**
 * Takes no space without an ad. A screen below the Counter stays mounted, so the banner exists
 * only while its screen is in front, and no ad loads or plays during a count.
 */
export function AdBanner() {
  const { ads } = useServices();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { height } = useWindowDimensions();
  if (!ads.isAvailable || !isFocused || !isOnline || height < MIN_WINDOW_HEIGHT) return null;
  return <ads.Banner />;
}
