import { ApplicationRoot } from '@/ApplicationRoot';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { loadDevServices } from './dev-services';
import { SystemSheetHost } from './credits/app/system-sheet';

const servicesPromise = loadDevServices();

function DevApplication() {
  return <ApplicationRoot services={use(servicesPromise)} />;
}

registerRootComponent(function CytallyDev() {
  return (
    <Suspense>
      <DevApplication />
      <SystemSheetHost />
    </Suspense>
  );
});
