import { ExpoRoot } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppProviders, type AppDependencies } from '@/components/shell/AppProviders';

const routes = require.context('./app');

/** `children` render above the routes. */
export function App({
  children,
  ...dependencies
}: PropsWithChildren<AppDependencies>): ReactElement {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
