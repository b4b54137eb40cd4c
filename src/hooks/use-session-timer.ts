import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { startAlignedTimer } from './aligned-timer';
import { useServices } from './use-services';

const TICK_MS = 1000;

export interface SessionTimer {
  elapsedMs: number;
  isRunning: boolean;
  resumeTimer: () => void;
}

/**
 * Starts on mount, updates once a second, and pauses when the screen goes out of view. Elapsed
 * time is read from the clock, so a late tick does not delay the next one.
 */
export function useSessionTimer(): SessionTimer {
  const { clock } = useServices();
  const navigation = useNavigation();
  const [elapsedMs, setElapsedMs] = useState(0);
  // The clock time at which elapsed time was 0. Null while paused.
  const [originMs, setOriginMs] = useState<number | null>(() => clock.getTimeMs());

  useEffect(() => {
    if (originMs === null) return undefined;
    const readElapsedMs = (): number => Math.max(0, clock.getTimeMs() - originMs);
    const stopTimer = startAlignedTimer(TICK_MS, readElapsedMs, () =>
      setElapsedMs(readElapsedMs()),
    );

    function pauseTimer(): void {
      setElapsedMs(readElapsedMs());
      setOriginMs(null);
    }
    const removeBlurListener = navigation.addListener('blur', pauseTimer);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') pauseTimer();
    });
    return () => {
      stopTimer();
      removeBlurListener();
      subscription.remove();
    };
  }, [clock, navigation, originMs]);

  return {
    elapsedMs,
    isRunning: originMs !== null,
    resumeTimer: () => setOriginMs(clock.getTimeMs() - elapsedMs),
  };
}
