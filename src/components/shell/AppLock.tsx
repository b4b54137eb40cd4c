import type { PropsWithChildren, ReactElement } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackPage } from '@/components/ui/StackPage';
import { useAppLock } from '@/hooks/use-app-lock';

/** Covers any open sheet too: iOS needs an overlay window for that, and Android a newer dialog. */
function TopLayer({ children }: PropsWithChildren): ReactElement {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

/** The screens stay mounted under the lock, so an open form keeps its entries. */
export function AppLock({ children }: PropsWithChildren): ReactElement {
  const { isLocked, requestUnlock } = useAppLock();

  return (
    <>
      {/* A flattened view would reparent the screens on each lock, which closes a native modal. */}
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <TopLayer>
          {/* The layer is outside the app's native view tree, so it needs its own provider. */}
          <SafeAreaProvider style={StyleSheet.absoluteFill}>
            <StackPage
              footer={<Button label="Unlock" icon="lock-open-outline" onPress={requestUnlock} />}
            >
              <EmptyState
                icon="lock-closed"
                title="Tidemark is locked"
                message="Unlock it the way you unlock your phone."
              />
            </StackPage>
          </SafeAreaProvider>
        </TopLayer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0 },
});
