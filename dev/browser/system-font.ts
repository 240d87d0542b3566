import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_600SemiBold } from '@expo-google-fonts/roboto/600SemiBold';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { Asset } from 'expo-asset';
import { Dimensions } from 'react-native';

const FONT_MODULES_BY_WEIGHT = {
  400: Roboto_400Regular,
  500: Roboto_500Medium,
  600: Roboto_600SemiBold,
  700: Roboto_700Bold,
};

// The first name in react-native-web's system font stack, so it takes precedence on every OS.
const SYSTEM_FONT_FAMILY = '-apple-system';
const DEFAULT_ROOT_FONT_SIZE = 16;

/** Makes Roboto the system font, so that text in the preview has Android's metrics. */
export async function installSystemFont(): Promise<void> {
  trackFontScale();
  await Promise.all(
    Object.entries(FONT_MODULES_BY_WEIGHT).map(async ([weight, fontModule]) => {
      const source = `url("${Asset.fromModule(fontModule).uri}")`;
      document.fonts.add(await new FontFace(SYSTEM_FONT_FAMILY, source, { weight }).load());
    }),
  );
}

/** react-native-web fixes `fontScale` at 1. From the next resize, it follows the root font size. */
function trackFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
    window.fontScale = rootFontSize / DEFAULT_ROOT_FONT_SIZE;
  });
}
