import { addDays, type IsoDate } from '@/domain/dates';
import { EMPTY_HISTORY } from '@/domain/defaults';
import type { CycleHistory } from '@/domain/models';

import { generateRecords, generateYears } from './generate-records';
import { REGULAR_LENGTHS, type Scenario, type ScenarioSetup } from './scenario';

export function createCycleScenario(
  cycleDay: number,
  cycleLengths: number[],
  changeHistory: (currentDate: IsoDate) => Partial<CycleHistory> = () => ({}),
): Scenario {
  return (currentDate) => {
    const records = generateRecords({ currentDate, cycleDay, cycleLengths });
    return {
      records: { ...records, history: { ...records.history, ...changeHistory(currentDate) } },
    };
  };
}

function createPause(
  currentDate: IsoDate,
  startDaysAgo: number,
  endDaysAgo?: number,
): Partial<CycleHistory> {
  const endDate = endDaysAgo === undefined ? null : addDays(currentDate, -endDaysAgo);
  return { pauseIntervals: [{ startDate: addDays(currentDate, -startDaysAgo), endDate }] };
}

/** Logged energy is lowest in the ovulatory phase, which has the highest ratings. */
function createEnergyDisagreement(currentDate: IsoDate): ScenarioSetup {
  const records = generateRecords({
    currentDate,
    cycleDay: 14,
    cycleLengths: REGULAR_LENGTHS,
    logRate: 1,
  });
  const ovulatoryDates = records.history.cycles.flatMap(({ startDate }) =>
    [-16, -15, -14].map((offset) => addDays(startDate, offset)),
  );
  const dayLogs = records.dayLogs.map((log) =>
    ovulatoryDates.includes(log.date) ? { ...log, energy: 2 } : log,
  );
  return { records: { ...records, dayLogs } };
}

export const CYCLE_SCENARIOS: Record<string, Scenario> = {
  empty: (currentDate) => {
    const records = generateRecords({ currentDate, cycleDay: 1, cycleLengths: [] });
    return { records: { ...records, history: EMPTY_HISTORY } };
  },
  'first-cycle': (currentDate) => ({
    records: { ...generateRecords({ currentDate, cycleDay: 11, cycleLengths: [] }), dayLogs: [] },
  }),
  regular: createCycleScenario(11, REGULAR_LENGTHS),
  period: createCycleScenario(3, REGULAR_LENGTHS),
  luteal: createCycleScenario(19, REGULAR_LENGTHS),
  irregular: createCycleScenario(11, [24, 35, 26, 40]),
  'long-irregular': createCycleScenario(22, [52, 38, 45, 58, 36, 47]),
  due: createCycleScenario(28, REGULAR_LENGTHS),
  late: createCycleScenario(35, REGULAR_LENGTHS),
  expected: createCycleScenario(26, REGULAR_LENGTHS, (currentDate) => ({
    expectedStartDate: currentDate,
  })),
  'long-overdue': createCycleScenario(52, REGULAR_LENGTHS),
  'repeated-start': createCycleScenario(11, [28, 28, 22, 6]),
  'missed-log': createCycleScenario(11, [28, 27, 29, 57, 28]),
  'over-90-days': createCycleScenario(104, REGULAR_LENGTHS),
  paused: createCycleScenario(120, REGULAR_LENGTHS, (currentDate) => createPause(currentDate, 80)),
  'pause-ended': createCycleScenario(420, REGULAR_LENGTHS, (currentDate) =>
    createPause(currentDate, 380, 0),
  ),
  'after-pregnancy': createCycleScenario(9, [...REGULAR_LENGTHS, 430], (currentDate) =>
    createPause(currentDate, 395, 8),
  ),
  patterns: (currentDate) => ({
    records: generateRecords({
      currentDate,
      cycleDay: 27,
      cycleLengths: REGULAR_LENGTHS,
      logRate: 0.85,
      hasWatch: true,
      hasPatterns: true,
    }),
  }),
  'energy-disagreement': createEnergyDisagreement,
  'second-cycle': createCycleScenario(11, [30]),
  'paused-with-watch': (currentDate) => {
    const records = generateRecords({
      currentDate,
      cycleDay: 40,
      cycleLengths: REGULAR_LENGTHS,
      hasWatch: true,
    });
    return {
      records: { ...records, history: { ...records.history, ...createPause(currentDate, 12) } },
      device: { isHealthSyncEnabled: true, isHistoryOfferAnswered: true },
    };
  },
  'left-out-cycles': createCycleScenario(11, [28, 29, 27, 28, 96, 12, 35, 28]),
  // Samples and action logs cover one year, so that the records fit a browser's 5 MB of storage.
  'ten-years': (currentDate) => {
    const records = generateYears(10, currentDate);
    const isRecent = ({ date }: { date: IsoDate }): boolean => date > addDays(currentDate, -365);
    const samples = records.samples.filter(isRecent);
    return { records: { ...records, samples, actionLogs: records.actionLogs.filter(isRecent) } };
  },
};
