import {
  configureStore,
  createListenerMiddleware,
  type Middleware,
  type Store,
} from '@reduxjs/toolkit';

import type { AppServices } from '@/services/app-services';

import { exportPeriodStarts } from './health-periods';
import { recordsSlice } from './records-slice';
import { runLogged } from './run-logged';
import { runtimeSlice } from './runtime-slice';
import { selectHistory, selectLaunchStatus } from './selectors';
import type { AppDispatch, AppThunk, RootState } from './types';
import { publishSummary, selectWeekSummary } from './watch';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function createSideEffectMiddleware(): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();
  const isReady = (state: RootState): boolean => selectLaunchStatus(state) === 'ready';

  function runOnChange(select: (state: RootState) => unknown, createThunk: () => AppThunk): void {
    let lastValue: unknown = null;
    startListening({
      predicate(_action, state) {
        const previousValue = lastValue;
        lastValue = isReady(state) ? select(state) : null;
        return lastValue !== null && lastValue !== previousValue;
      },
      effect: (_action, { dispatch }) => dispatch(runLogged(createThunk())),
    });
  }

  runOnChange(selectWeekSummary, publishSummary);
  runOnChange(selectHistory, exportPeriodStarts);
  return middleware;
}

export function createAppStore(services: AppServices): AppStore {
  return configureStore({
    reducer: { records: recordsSlice.reducer, runtime: runtimeSlice.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk a year of records on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createSideEffectMiddleware()),
  });
}
