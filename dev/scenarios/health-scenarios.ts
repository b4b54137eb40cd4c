import { addDays, type IsoDate } from '@/domain/dates';
import type { BiometricSample } from '@/domain/models';
import { buildHistory, buildHrvBaseline, buildSample } from '@dev/record-builders';

import { generateRecords } from './generate-records';
import { REGULAR_LENGTHS, type Scenario, type ScenarioSetup } from './scenario';

const CONNECTED = { isHealthSyncEnabled: true, isHistoryOfferAnswered: true };

function createWatchUser(
  currentDate: IsoDate,
  cycleDay = 11,
): Required<Pick<ScenarioSetup, 'records' | 'device' | 'healthSamples'>> {
  const records = generateRecords({
    currentDate,
    cycleDay,
    cycleLengths: REGULAR_LENGTHS,
    hasWatch: true,
  });
  // One missing night shows as a gap in the charts.
  const samples = records.samples.filter((sample) => sample.date !== addDays(currentDate, -9));
  return { records: { ...records, samples }, device: CONNECTED, healthSamples: samples };
}

/** Nothing is stored yet, so the first sync brings in the samples that pass `filter`. */
function createFirstSync(
  currentDate: IsoDate,
  filter: (sample: BiometricSample) => boolean,
): ScenarioSetup {
  return {
    records: generateRecords({ currentDate, cycleDay: 11, cycleLengths: REGULAR_LENGTHS }),
    device: CONNECTED,
    healthSamples: createWatchUser(currentDate).healthSamples.filter(filter),
  };
}

function listOtherAppStarts(currentDate: IsoDate): IsoDate[] {
  return buildHistory(addDays(currentDate, -10), REGULAR_LENGTHS).cycles.map(
    (cycle) => cycle.startDate,
  );
}

export const HEALTH_SCENARIOS: Record<string, Scenario> = {
  fresh: (currentDate) => ({
    healthSamples: createWatchUser(currentDate).healthSamples,
    health: { otherAppPeriodStarts: listOtherAppStarts(currentDate) },
  }),
  watch: (currentDate) => createWatchUser(currentDate),
  quiet: (currentDate) => {
    const setup = createWatchUser(currentDate, 24);
    const todaySamples = [
      buildSample(currentDate, 'hrv_ms', 40),
      buildSample(currentDate, 'sleep_total_min', 348),
    ];
    const overrides = [...buildHrvBaseline(currentDate, 50, 8), ...todaySamples];
    const samples = new Map(
      [...setup.healthSamples, ...overrides].map((sample) => [sample.id, sample]),
    );
    return { ...setup, healthSamples: [...samples.values()] };
  },
  calibration: (currentDate) =>
    createFirstSync(currentDate, ({ date }) => date > addDays(currentDate, -5)),
  'one-night': (currentDate) => createFirstSync(currentDate, ({ date }) => date === currentDate),
  'no-temperature': (currentDate) => createFirstSync(currentDate, ({ kind }) => kind !== 'temp_c'),
  'awaiting-data': (currentDate) => createFirstSync(currentDate, ({ date }) => date < currentDate),
  'no-data': (currentDate) => createFirstSync(currentDate, () => false),
  denied: (currentDate) => ({
    records: generateRecords({ currentDate, cycleDay: 11, cycleLengths: REGULAR_LENGTHS }),
    health: { accessResult: 'denied' },
    notificationAnswer: 'denied',
    watchStatus: 'not_paired',
    isPasscodeSet: false,
  }),
  timeout: (currentDate) => ({
    ...createWatchUser(currentDate),
    health: { readFailures: { hrv: 'timeout', temperature: 'timeout', sleep: 'timeout' } },
  }),
  'history-offer': (currentDate) => ({
    records: generateRecords({ currentDate, cycleDay: 11, cycleLengths: [] }),
    device: { isHealthSyncEnabled: true },
    health: { otherAppPeriodStarts: listOtherAppStarts(currentDate) },
  }),
  'health-connect': (currentDate) => ({
    ...createFirstSync(currentDate, () => true),
    health: { name: 'health_connect' },
  }),
};
