import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.cytally.app';

// Expo evaluates this file without the app's modules, so these repeat src/theme/palette.ts.
const LIGHT_BACKGROUND_COLOR = '#F7F6F3';
const DARK_BACKGROUND_COLOR = '#0F1214';
const ACCENT_COLOR = '#1CC7B5';

const microphonePermission =
  'Cytally listens for cell names while voice counting is on. It keeps no recording.';
const speechRecognitionPermission =
  'Cytally turns the cell names you say into counts. Audio goes to Apple only if you allow online recognition.';

const config: ExpoConfig = {
  name: 'Cytally',
  slug: 'cytally',
  scheme: 'cytally',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: {
      light: './assets/icons/icon.png',
      dark: './assets/icons/ios-dark.png',
      tinted: './assets/icons/ios-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    // Cases hold patient identifiers, so they stay out of iCloud backups.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    // Cases hold patient identifiers, so they stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/android-foreground.png',
      monochromeImage: './assets/icons/android-monochrome.png',
      backgroundColor: ACCENT_COLOR,
    },
    // Expo's template and the libraries request these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 128,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-speech-recognition', { microphonePermission, speechRecognitionPermission }],
    // The iOS 27 SDK requires the scene life cycle; without it the app crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['./plugins/with-storage-limit', { sizeInMegabytes: 200 }],
    './plugins/with-keyboard-config-changes',
    './plugins/without-focus-highlight',
  ],
};

export default config;
