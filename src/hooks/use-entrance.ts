import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durations } from '@/theme';

/** Eases from 0 to 1 on mount. Reanimated jumps to 1 when Reduce Motion is on. */
export function useEntrance(durationMs: number = durations.entrance): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [durationMs, progress]);
  return progress;
}
