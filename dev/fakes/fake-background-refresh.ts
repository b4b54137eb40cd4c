import type { BackgroundRefresh } from '@/services/background-refresh';

export interface FakeBackgroundRefresh extends BackgroundRefresh {
  isEnabled: boolean;
}

export function createFakeBackgroundRefresh(): FakeBackgroundRefresh {
  const refresh: FakeBackgroundRefresh = {
    isEnabled: false,
    async setEnabled(isEnabled) {
      refresh.isEnabled = isEnabled;
    },
  };
  return refresh;
}
