import type { DeviceServices } from '@/services/services';
import { createBrowserFiles } from './browser-files';
import { browserNetwork } from './browser-network';
import { createBrowserSound } from './browser-sound';
import { browserSpeech } from './browser-speech';
import { browserStorage } from './browser-storage';
import { BrowserDatePicker } from './BrowserDatePicker';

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
