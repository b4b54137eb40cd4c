import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders, type AppDependencies } from '@/components/shell/AppProviders';

const routes = require.context('./app');

export function App(dependencies: AppDependencies): ReactElement {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
