import { ExpoRoot } from 'expo-router';
import { routeContext } from './route-context';
import { ServicesContext, type Services } from '@/services/services';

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
