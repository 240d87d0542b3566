import { ExpoRoot } from 'expo-router';
import { ServicesContext, type Services } from '@/services/services';
import { routeContext } from './route-context';

interface ApplicationRootProps {
  services: Services;
}

export function ApplicationRoot({ services }: ApplicationRootProps) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
