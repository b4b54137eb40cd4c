import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { pageStyles } from '@/components/ui/page-styles';
import { ServicesContext } from '@/hooks/use-services';
import type { AppServices } from '@/services/app-services';
import type { AppStore } from '@/store/create-store';

export interface AppDependencies {
  services: AppServices;
  store: AppStore;
}

export function AppProviders({
  services,
  store,
  children,
}: PropsWithChildren<AppDependencies>): ReactElement {
  return (
    <GestureHandlerRootView style={pageStyles.page}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <Provider store={store}>{children}</Provider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
