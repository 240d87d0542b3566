import { createFakeBackend } from './fake-backend';
import { createFakeNetwork } from './fake-network';
import { createMemoryStorage } from './memory-storage';

export function createFakeServices() {
  return {
    storage: createMemoryStorage(),
    haptics: { playPattern: jest.fn() },
    sound: { playSound: jest.fn() },
    network: createFakeNetwork(),
    backend: createFakeBackend(),
    DatePicker: jest.fn(() => null),
  };
}
