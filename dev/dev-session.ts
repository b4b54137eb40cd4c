import AsyncStorage from '@react-native-async-storage/async-storage';

import { addDays, toLocalDate, type IsoDate } from '@/domain/dates';
import { DEFAULT_DEVICE_SETTINGS } from '@/domain/defaults';
import { SYNC_DAYS } from '@/store/health-sync';

import { devServices, simulation } from './dev-services';
import { createFakeHealthState } from './fakes/fake-health-store';
import { toReadings } from './fakes/sample-readings';
import { SCENARIOS } from './scenarios';
import type { ScenarioSetup } from './scenarios/scenario';

/** The scenario and the date survive a reload, so the fakes keep matching the stored records. */
const SESSION_KEY = 'dev/session';

interface DevSession {
  scenarioName: string;
  loadedOn: IsoDate;
  dayOffset: number;
}

export function getSimulatedDate(): IsoDate {
  return toLocalDate(devServices.clock.getTimeMs(), devServices.clock.getTimeZone());
}

async function readSession(): Promise<DevSession> {
  const text = await AsyncStorage.getItem(SESSION_KEY);
  return text
    ? JSON.parse(text)
    : { scenarioName: 'fresh', loadedOn: getSimulatedDate(), dayOffset: 0 };
}

function buildSetup({ scenarioName, loadedOn }: DevSession): ScenarioSetup {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received "${scenarioName}"`,
    );
  }
  return scenario(loadedOn);
}

function configureFakes(setup: ScenarioSetup, session: DevSession): void {
  const { healthStore, reminders, watchLink, authentication, clock } = devServices;
  const recentSamples = (setup.healthSamples ?? []).filter(
    ({ date }) => date >= addDays(session.loadedOn, -SYNC_DAYS),
  );
  healthStore.state = createFakeHealthState({
    readings: toReadings(recentSamples, clock.getTimeZone()),
    ...setup.health,
  });
  reminders.promptAnswer = setup.notificationAnswer ?? 'granted';
  reminders.permission = setup.notificationAnswer ? 'undetermined' : 'granted';
  watchLink.status = setup.watchStatus ?? 'ready';
  authentication.isPasscodeSet = setup.isPasscodeSet ?? true;
  authentication.failureCount = setup.failedUnlockCount ?? 0;
  simulation.isStorageFull = setup.isStorageFull ?? false;
  simulation.dayOffset = session.dayOffset;
}

export async function resumeSession(): Promise<void> {
  const session = await readSession();
  configureFakes(buildSetup(session), session);
}

/** Replaces everything in storage with the scenario, as of the real date. */
export async function loadScenario(scenarioName: string): Promise<void> {
  const { repository } = devServices;
  Object.assign(simulation, { dayOffset: 0, isStorageFull: false });
  const session = { scenarioName, loadedOn: getSimulatedDate(), dayOffset: 0 };
  const setup = buildSetup(session);

  await repository.deleteAll();
  if (setup.records) await repository.replaceRecords(setup.records);
  await repository.runSession(async (records) => {
    if (setup.device) {
      await records.writeDocument('device', { ...DEFAULT_DEVICE_SETTINGS, ...setup.device });
    }
    await AsyncStorage.multiSet([
      ...Object.entries(setup.rawValues ?? {}),
      [SESSION_KEY, JSON.stringify(session)],
    ]);
  });
  configureFakes(setup, session);
}

export async function advanceDate(dayCount: number): Promise<void> {
  const session = await readSession();
  simulation.dayOffset += dayCount;
  await AsyncStorage.setItem(
    SESSION_KEY,
    JSON.stringify({ ...session, dayOffset: simulation.dayOffset }),
  );
}
