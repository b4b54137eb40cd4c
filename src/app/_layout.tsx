import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { AppLock } from '@/components/shell/AppLock';
import { useAppLifecycle } from '@/hooks/use-app-lifecycle';
import { useAppSelector } from '@/hooks/use-store';
import {
  selectAreRecordsLoaded,
  selectHasUnreadableData,
  selectLaunchStatus,
} from '@/store/selectors';
import { colors } from '@/theme';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

// A deep link opens on top of the tabs, so that closing its screen leads to Today.
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

const FONT_SOURCES = { Nunito_400Regular, Nunito_700Bold, Nunito_800ExtraBold, ...Ionicons.font };
const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

export default function RootLayout(): ReactElement | null {
  useAppLifecycle();
  const status = useAppSelector(selectLaunchStatus);
  const hasUnreadableData = useAppSelector(selectHasUnreadableData);
  const areRecordsLoaded = useAppSelector(selectAreRecordsLoaded);
  const needsRecovery = hasUnreadableData || !areRecordsLoaded;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const canRender = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (canRender) SplashScreen.hide();
  }, [canRender]);

  if (!canRender) return null;
  // When a guard closes the current screen, the router opens the first one that is available.
  // A singular screen opens once, also when its button gets a double tap.
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <AppLock>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={status === 'ready'}>
            <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
            <Stack.Screen name="log/[date]" options={SLIDE_UP} dangerouslySingular />
            <Stack.Screen name="breathing" options={SLIDE_UP} dangerouslySingular />
            <Stack.Screen name="best-day" options={SLIDE_UP} dangerouslySingular />
            <Stack.Screen name="actions" dangerouslySingular />
            <Stack.Screen name="scores" dangerouslySingular />
            <Stack.Screen name="disclaimer" dangerouslySingular />
          </Stack.Protected>
          <Stack.Protected guard={status === 'onboarding'}>
            <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Protected guard={needsRecovery}>
            <Stack.Screen name="recovery" dangerouslySingular />
          </Stack.Protected>
          <Stack.Screen name="privacy" dangerouslySingular />
        </Stack>
      </AppLock>
    </ThemeProvider>
  );
}
