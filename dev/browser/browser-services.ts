import type { DeviceServices } from '@/services/services';
import { browserNetwork } from './browser-network';
import { browserStorage } from './browser-storage';
import { BrowserDatePicker } from './BrowserDatePicker';

export function createBrowserServices(): DeviceServices {
  return {
    storage: browserStorage,
    haptics: { playPattern: (intent) => navigator.vibrate?.(intent === 'target' ? 1000 : 10) },
    sound: { playSound() {} },
    network: browserNetwork,
    DatePicker: BrowserDatePicker,
  };
}
