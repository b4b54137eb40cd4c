import {
  buildDayLog,
  buildHrvBaseline,
  buildProfile,
  buildSample,
  buildTrackerData,
  CURRENT_DATE,
} from '@test/builders';
import expectedSummary from '@test/fixtures/watch/summary.json';

import { describeDays } from './day-summary';
import { EMPTY_HISTORY } from './defaults';
import { buildWatchSummary } from './watch-summary';

function getSummary(records, temperatureUnit = 'celsius') {
  const days = describeDays(buildTrackerData(records), {
    startDate: CURRENT_DATE,
    endDate: '2027-01-17',
  });
  return buildWatchSummary(days, '2027-01-01T08:00:00.000Z', temperatureUnit);
}
const getFirstDay = (records, temperatureUnit) => getSummary(records, temperatureUnit).days[0];
const buildHrv = (value) => buildSample(CURRENT_DATE, 'hrv_ms', value);

describe('buildWatchSummary', () => {
  it('matches the fixture that the watch decodes', () => {
    expect(getSummary({ samples: [buildHrv(56)] })).toEqual(expectedSummary);
  });

  it('uses null for every missing value', () => {
    expect(getFirstDay({ history: EMPTY_HISTORY })).toEqual({
      date: CURRENT_DATE,
      phase: null,
      cycleDay: null,
      ring: [],
      rating: null,
      energy: null,
      hrvMs: null,
      temperatureDeviation: null,
      isQuietMode: false,
      hasCheckIn: false,
    });
  });

  it('rounds HRV to whole milliseconds', () => {
    expect(getFirstDay({ samples: [buildHrv(55.5)] }).hrvMs).toBe(56);
  });

  it('reports Quiet Mode', () => {
    expect(
      getFirstDay({ samples: [...buildHrvBaseline(CURRENT_DATE), buildHrv(40)] }).isQuietMode,
    ).toBe(true);
  });

  it.each([
    ['celsius', 0.3],
    ['fahrenheit', 0.5],
  ])('converts the temperature deviation to %s', (unit, expected) => {
    const profile = buildProfile({
      temperatureBaseline: { kind: 'temp', store: 'healthkit', mean: 36.5, sd: 0.1, windowDays: 7 },
    });
    const samples = [buildSample(CURRENT_DATE, 'temp_c', 36.8)];
    expect(getFirstDay({ profile, samples }, unit).temperatureDeviation).toBe(expected);
  });

  it.each([
    [{ energy: 4, mood: 3, sleepFelt: 2 }, true],
    [{ energy: 4, mood: 3 }, false],
  ])('reports the log %j as hasCheckIn %s', (fields, expected) => {
    expect(getFirstDay({ dayLogs: [buildDayLog(CURRENT_DATE, fields)] }).hasCheckIn).toBe(expected);
  });
});
