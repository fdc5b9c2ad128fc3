import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesContext } from './providers/services';
import { routeFiles } from './route-files';
import type { Services } from './services';

/** Starts the app on the services that an entry hands in. */
export function registerApp(services: Services): void {
  registerRootComponent(function Root(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeFiles} />
      </ServicesContext>
    );
  });
}
