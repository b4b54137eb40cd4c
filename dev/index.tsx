import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { App } from '@/App';
import { createAppStore } from '@/store/create-store';

import { devServices, IS_BROWSER } from './dev-services';
import { loadScenario, resumeSession } from './dev-session';
import { DevPanel } from './DevPanel';

const parameters = new URLSearchParams(IS_BROWSER ? location.search : '');
const scenarioName = parameters.get('scenario');
// Without the parameter in the address, a reload keeps the stored data.
if (scenarioName) history.replaceState(null, '', location.pathname);

const sessionReady = scenarioName ? loadScenario(scenarioName) : resumeSession();
const store = createAppStore(devServices);

function DevApp(): ReactElement {
  use(sessionReady);
  return (
    <App services={devServices} store={store}>
      {parameters.get('panel') !== 'hidden' && <DevPanel store={store} />}
    </App>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
