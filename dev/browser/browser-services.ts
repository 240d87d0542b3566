import { BackHandler } from 'react-native';
import type { DeviceServices } from '@/services/services';
import { createBrowserFiles } from './browser-files';
import { browserNetwork } from './browser-network';
import { createBrowserSound } from './browser-sound';
import { browserSpeech } from './browser-speech';
import { browserStorage } from './browser-storage';
import { BrowserDatePicker } from './BrowserDatePicker';

// A browser has no back button of Android's kind, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove() {} });

export function createBrowserServices(): DeviceServices {
  return {
    storage: browserStorage,
    haptics: { playPattern: (intent) => navigator.vibrate?.(intent === 'target' ? 1000 : 10) },
    sound: createBrowserSound(),
    speech: browserSpeech,
    network: browserNetwork,
    files: createBrowserFiles(),
    DatePicker: BrowserDatePicker,
  };
}
