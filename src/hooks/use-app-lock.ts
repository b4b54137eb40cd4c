import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState, Keyboard } from 'react-native';

import { selectIsLocked, unlockApp } from '@/store/app-lock';
import { runLogged } from '@/store/run-logged';
import { runtimeChanged } from '@/store/runtime-slice';
import { selectDeviceSettings } from '@/store/selectors';

import { useServices } from './use-services';
import { useAppDispatch, useAppSelector } from './use-store';

export interface AppLockState {
  isLocked: boolean;
  requestUnlock: () => void;
}

/** Locks on launch and whenever the app goes to the background, and prompts on return. */
export function useAppLock(): AppLockState {
  const dispatch = useAppDispatch();
  const { authentication, logError } = useServices();
  const isEnabled = useAppSelector((state) => selectDeviceSettings(state).isAppLockEnabled);
  const isLocked = useAppSelector(selectIsLocked);
  // The prompt itself changes the app state, so it opens unasked only once per return.
  const promptRef = useRef<'due' | 'open' | 'closed'>('due');

  function requestUnlock(): void {
    if (promptRef.current === 'open') return;
    promptRef.current = 'open';
    void dispatch(runLogged(unlockApp())).then(() => {
      promptRef.current = 'closed';
    });
  }

  const promptIfDue = useEffectEvent(() => {
    if (isLocked && promptRef.current === 'due' && AppState.currentState === 'active') {
      requestUnlock();
    }
  });

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    promptIfDue();
  }, [isLocked]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') promptIfDue();
      if (appState !== 'background') return;
      if (promptRef.current === 'closed') promptRef.current = 'due';
      dispatch(runtimeChanged({ isAuthenticated: false }));
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    authentication.setAppSwitcherHidden(isEnabled).catch(logError);
  }, [authentication, isEnabled, logError]);

  return { isLocked, requestUnlock };
}
