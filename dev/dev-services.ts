import { Platform } from 'react-native';
import type { DeviceServices, Services } from '@/services/services';
import { fakeAds } from './credits/app/fake-ads';
import { createFakeBilling } from './credits/app/fake-billing';
import { loadDevBackend } from './dev-backend';

// Dynamic imports: a native adapter throws when it is evaluated in a browser.
async function loadDeviceServices(): Promise<DeviceServices> {
  if (Platform.OS === 'web') {
    await (await import('./browser/system-font')).installSystemFont();
    (await import('./browser/phone-input')).installPhoneInput();
    return (await import('./browser/browser-services')).createBrowserServices();
  }
  return (await import('@/adapters/native-services')).createNativeServices();
}

export async function loadDevServices(): Promise<Services> {
  const deviceServices = await loadDeviceServices();
  return {
    ...deviceServices,
    backend: await loadDevBackend(),
    ads: fakeAds,
    billing: createFakeBilling(deviceServices.storage),
  };
}
