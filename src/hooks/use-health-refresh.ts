import { syncHealth } from '@/store/health-sync';
import { selectIsHealthSyncEnabled } from '@/store/selectors';

import { useAppDispatch, useAppSelector } from './use-store';

/** The pull-to-refresh handler, or undefined while health sync is off. */
export function useHealthRefresh(): (() => Promise<void>) | undefined {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsHealthSyncEnabled);
  return isEnabled ? () => dispatch(syncHealth()) : undefined;
}
