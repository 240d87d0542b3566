import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '@/services/services';
import { nativeFiles } from './native-files';
import { createNativeHaptics } from './native-haptics';
import { createNativeNetwork } from './native-network';
import { createNativeSound } from './native-sound';
import { createNativeSpeech } from './native-speech';
import { NativeDatePicker } from './NativeDatePicker';

export function createNativeServices(): DeviceServices {
  return {
    storage: AsyncStorage,
    haptics: createNativeHaptics(),
    sound: createNativeSound(),
    speech: createNativeSpeech(),
    network: createNativeNetwork(),
    files: nativeFiles,
    DatePicker: NativeDatePicker,
  };
}
