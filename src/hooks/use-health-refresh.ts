import { syncHealth } from '@/store/health-sync';
import { selectDeviceSettings } from '@/store/selectors';

import { useAppDispatch, useAppSelector } from './use-store';

/** The pull-to-refresh handler, or undefined while health sync is off. */
export function useHealthRefresh(): (() => Promise<void>) | undefined {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector((state) => selectDeviceSettings(state).isHealthSyncEnabled);
  return isEnabled ? () => dispatch(syncHealth()) : undefined;
}
