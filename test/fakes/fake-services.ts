import { unavailableAds, unavailableBilling } from '@/adapters/unavailable-services';
import { createFakeBackend } from './fake-backend';
import { createFakeFiles } from './fake-files';
import { createFakeNetwork } from './fake-network';
import { createFakeSound } from './fake-sound';
import { createFakeSpeech } from './fake-speech';
import { createMemoryStorage } from './memory-storage';

export function createFakeServices() {
  return {
    storage: createMemoryStorage(),
    haptics: { playPattern: jest.fn() },
    sound: createFakeSound(),
    speech: createFakeSpeech(),
    network: createFakeNetwork(),
    files: createFakeFiles(),
    backend: createFakeBackend(),
    ads: unavailableAds,
    billing: unavailableBilling,
    DatePicker: jest.fn(() => null),
  };
}
