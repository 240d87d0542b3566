import { registerRootComponent } from 'expo';
import { createNativeServices } from '@/adapters/native-services';
import { ApplicationRoot } from '@/ApplicationRoot';
import type { Services } from '@/services/services';

const services: Services = {
  ...createNativeServices(),
};

registerRootComponent(function Cytally() {
  return <ApplicationRoot services={services} />;
});
