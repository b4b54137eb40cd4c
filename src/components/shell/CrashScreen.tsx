import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackPage } from '@/components/ui/StackPage';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);

  return (
    <StackPage footer={<Button label="Try again" onPress={() => void retry()} />}>
      <EmptyState
        icon="refresh"
        title="Something went wrong"
        message="This screen couldn't be shown. Everything you saved is still on your phone."
      />
    </StackPage>
  );
}
