import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeFiles } from './native-files';
import { nativeHaptics } from './native-haptics';
import { createNativeNetwork } from './native-network';
import { createNativeSound } from './native-sound';
import { NativeDatePicker } from './NativeDatePicker';
import type { DeviceServices } from '@/services/services';

export function createNativeServices(): DeviceServices {
  return {
    storage: AsyncStorage,
    haptics: nativeHaptics,
    sound: createNativeSound(),
    network: createNativeNetwork(),
    files: nativeFiles,
    DatePicker: NativeDatePicker,
  };
}
