import { useRef, useState } from 'react';

import type { AppThunk } from '@/store/types';

import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

export interface ThunkRunner {
  /** A call made while another is pending is ignored, unless `allowsOverlap` is set. */
  runThunk: <Result>(thunk: AppThunk<Result>, onSuccess?: (result: Result) => void) => void;
  isPending: boolean;
  /** The latest call's failure, or null. */
  error: unknown;
}

/** Runs a thunk for a user action, and keeps its failure for display. */
export function useThunkRunner({ allowsOverlap = false } = {}): ThunkRunner {
  const dispatch = useAppDispatch();
  const { logError } = useServices();
  const [state, setState] = useState({ isPending: false, error: null as unknown });
  // A ref, because a second tap can arrive before the state has rendered.
  const isPendingRef = useRef(false);

  function settleCall(error: unknown): void {
    isPendingRef.current = false;
    setState({ isPending: false, error });
  }

  const runThunk: ThunkRunner['runThunk'] = (thunk, onSuccess) => {
    if (isPendingRef.current && !allowsOverlap) return;
    isPendingRef.current = true;
    setState({ isPending: true, error: null });
    dispatch(thunk).then(
      (result) => {
        settleCall(null);
        onSuccess?.(result);
      },
      (error: unknown) => {
        settleCall(error);
        logError(error);
      },
    );
  };

  return { runThunk, ...state };
}
