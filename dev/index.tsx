import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { ApplicationRoot } from '@/ApplicationRoot';
import { SystemSheetHost } from './credits/app/system-sheet';
import { loadDevServices } from './dev-services';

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
