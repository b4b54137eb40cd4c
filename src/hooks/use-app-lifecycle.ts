import { useEffect } from 'react';
import { AppState } from 'react-native';

import { launchApp, refreshCurrentDate, resumeApp } from '@/store/lifecycle';
import { runLogged } from '@/store/run-logged';
import { receiveWatchMessages } from '@/store/watch';

import { startAlignedTimer } from './aligned-timer';
import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

const MS_PER_MINUTE = 60_000;

/** Connects launch, foreground, the clock and the watch link to the store. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { clock, watchLink } = useServices();

  useEffect(() => {
    void dispatch(launchApp());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void dispatch(resumeApp());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(
    () => watchLink.subscribe(() => void dispatch(runLogged(receiveWatchMessages()))),
    [dispatch, watchLink],
  );

  // A check on each minute boundary catches midnight, and also a changed clock or time zone.
  useEffect(
    () =>
      startAlignedTimer(
        MS_PER_MINUTE,
        () => clock.getTimeMs(),
        () => void dispatch(refreshCurrentDate()),
      ),
    [clock, dispatch],
  );
}
