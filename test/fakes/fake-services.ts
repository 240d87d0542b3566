import { createFakeBackend } from './fake-backend';
import { createFakeFiles } from './fake-files';
import { createFakeNetwork } from './fake-network';
import { createMemoryStorage } from './memory-storage';

export function createFakeServices() {
  return {
    storage: createMemoryStorage(),
    haptics: { playPattern: jest.fn() },
    sound: { playSound: jest.fn() },
    network: createFakeNetwork(),
    files: createFakeFiles(),
    backend: createFakeBackend(),
    DatePicker: jest.fn(() => null),
  };
}
