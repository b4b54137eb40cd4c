import { getMonthKey, PROFILE_KEY } from '@/db/storage';
import { getMonth } from '@/domain/dates';

import { createCycleScenario, CYCLE_SCENARIOS } from './cycle-scenarios';
import { HEALTH_SCENARIOS } from './health-scenarios';
import { REGULAR_LENGTHS, type Scenario } from './scenario';

const createRegularUser = createCycleScenario(11, REGULAR_LENGTHS);
const TRUNCATED_JSON = '[{"id":"20';

const DEVICE_SCENARIOS: Record<string, Scenario> = {
  locked: (currentDate) => ({
    ...createRegularUser(currentDate),
    device: { isAppLockEnabled: true },
    failedUnlockCount: 1,
  }),
  'storage-full': (currentDate) => ({ ...createRegularUser(currentDate), isStorageFull: true }),
  'corrupt-month': (currentDate) => ({
    ...createRegularUser(currentDate),
    rawValues: { [getMonthKey('dayLogs', getMonth(currentDate))]: TRUNCATED_JSON },
  }),
  'corrupt-profile': (currentDate) => ({
    ...createRegularUser(currentDate),
    rawValues: { [PROFILE_KEY]: TRUNCATED_JSON },
  }),
  'newer-version': () => ({ rawValues: { [PROFILE_KEY]: '{"schemaVersion":99}' } }),
};

export const SCENARIO_GROUPS = {
  Cycles: CYCLE_SCENARIOS,
  Health: HEALTH_SCENARIOS,
  Device: DEVICE_SCENARIOS,
};

export const SCENARIOS: Record<string, Scenario> = {
  ...CYCLE_SCENARIOS,
  ...HEALTH_SCENARIOS,
  ...DEVICE_SCENARIOS,
};
