import { createContext, useContext } from 'react';
import type { AdService } from './ad-service';
import type { Backend } from './backend';
import type { Billing } from './billing';
import type { DatePicker } from './date-picker';
import type { FileService } from './file-service';
import type { HapticsService } from './haptics-service';
import type { KeyValueStorage } from './key-value-storage';
import type { NetworkService } from './network-service';
import type { SoundService } from './sound-service';
import type { SpeechService } from './speech-service';

/** The services that depend on the device: native on a phone, and browser ones in the preview. */
export interface DeviceServices {
  storage: KeyValueStorage;
  haptics: HapticsService;
  sound: SoundService;
  speech: SpeechService;
  network: NetworkService;
  files: FileService;
  DatePicker: DatePicker;
}

/** Everything that an entry point hands to the app. */
export interface Services extends DeviceServices {
  /** Null when no Firebase project is configured. */
  backend: Backend | null;
  ads: AdService;
  billing: Billing;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
