import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { AppServices } from '@/services/app-services';

import type { RecordsState } from './records-slice';
import type { RuntimeState } from './runtime-slice';

export interface RootState {
  records: RecordsState;
  runtime: RuntimeState;
}

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  AppServices,
  UnknownAction
>;
