import { ExpoRoot } from 'expo-router';
import { ServicesContext, type Services } from '@/services/services';

interface ApplicationRootProps {
  services: Services;
}

const routes = require.context('../app', true, /\.tsx$/);

export function ApplicationRoot({ services }: ApplicationRootProps) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
