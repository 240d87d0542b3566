import { registerRootComponent } from 'expo';
import { createConfiguredBackend } from '@/adapters/firebase/configured-backend';
import { createNativeServices } from '@/adapters/native-services';
import { unavailableAds, unavailableBilling } from '@/adapters/unavailable-services';
import { ApplicationRoot } from '@/ApplicationRoot';
import type { Services } from '@/services/services';

const services: Services = {
  ...createNativeServices(),
  backend: createConfiguredBackend(),
  ads: unavailableAds,
  billing: unavailableBilling,
};

registerRootComponent(function Cytally() {
  return <ApplicationRoot services={services} />;
});
