/** Schedules the health sync to run while the app is not in the foreground. */
export interface BackgroundRefresh {
  /** Idempotent. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
