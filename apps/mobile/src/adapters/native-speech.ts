import { getLanguageCode, getRecognitionHints, type VoiceLocale } from '@cytally/domain';
import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as speechModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import type { Recognizer, SpeechService, SpeechSupport } from '@/services/speech-service';
import { createContinuousRecognition } from './continuous-recognition';

/** Before Android 13, `requiresOnDeviceRecognition` is a preference that a recognizer may ignore. */
const MIN_ON_DEVICE_ANDROID_API_LEVEL = 33;

/** Prefers the device's own region, such as en-GB for en-US, then `locale`, then any region. */
function chooseLocale(locale: VoiceLocale, availableLocales: string[]): string | undefined {
  return [getLocales()[0].languageTag, locale, ...availableLocales].find(
    (candidate) =>
      availableLocales.includes(candidate) &&
      getLanguageCode(candidate) === getLanguageCode(locale),
  );
}

function getNetworkSupport(locale: string): SpeechSupport {
  return { type: speechModule.isRecognitionAvailable() ? 'network_only' : 'unavailable', locale };
}

/**
 * iOS ignores `requiresOnDeviceRecognition` for a language without on-device support, and the
 * module reports that support only for the device's own language.
 */
async function getIosSupport(requestedLocale: VoiceLocale): Promise<SpeechSupport> {
  const { locales } = await speechModule.getSupportedLocales({});
  const locale = chooseLocale(requestedLocale, locales) ?? requestedLocale;
  const isOnDevice =
    locale === getLocales()[0].languageTag && speechModule.supportsOnDeviceRecognition();
  return isOnDevice ? { type: 'on_device', locale } : getNetworkSupport(locale);
}

async function getAndroidSupport(locale: VoiceLocale): Promise<SpeechSupport> {
  const hasOnDeviceRecognizer =
    Number(Platform.Version) >= MIN_ON_DEVICE_ANDROID_API_LEVEL &&
    speechModule.supportsOnDeviceRecognition();
  // Some manufacturers' recognizers reject this query.
  const languages = hasOnDeviceRecognizer
    ? await speechModule.getSupportedLocales({}).catch(() => null)
    : null;
  if (!languages) return getNetworkSupport(locale);

  const installedLocale = chooseLocale(locale, languages.installedLocales);
  if (installedLocale) return { type: 'on_device', locale: installedLocale };
  return languages.locales.includes(locale)
    ? { type: 'language_missing', locale }
    : getNetworkSupport(locale);
}

function buildOptions({ locale, isOnDevice }: Recognizer): ExpoSpeechRecognitionOptions {
  return {
    lang: locale,
    requiresOnDeviceRecognition: isOnDevice,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    contextualStrings: getRecognitionHints(locale),
    // The default category stops the user's music, and its mode makes the app's sounds quiet.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'mixWithOthers', 'allowBluetoothA2DP'],
      mode: 'default',
    },
  };
}

export function createNativeSpeech(): SpeechService {
  const startRecognition = createContinuousRecognition();
  return {
    getSupport: Platform.OS === 'ios' ? getIosSupport : getAndroidSupport,

    // On iOS, network recognition needs a second permission besides the microphone's.
    async getPermission({ isOnDevice }) {
      const { granted, canAskAgain } = isOnDevice
        ? await speechModule.getMicrophonePermissionsAsync()
        : await speechModule.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission({ isOnDevice }) {
      const { granted } = isOnDevice
        ? await speechModule.requestMicrophonePermissionsAsync()
        : await speechModule.requestPermissionsAsync();
      return granted;
    },

    openPermissionSettings: () => Linking.openSettings(),

    async installLanguage(locale) {
      if (Platform.OS === 'ios') await Linking.openSettings();
      else await speechModule.androidTriggerOfflineModelDownload({ locale });
    },

    startListening: (recognizer, listener) => startRecognition(buildOptions(recognizer), listener),
  };
}
