import {
  buildHrvBaseline,
  buildProfile,
  buildSample,
  buildTrackerData,
  CURRENT_DATE,
} from '@test/builders';

import { convertDeviation, isQuietMode, listDayBiometrics, NO_BIOMETRICS } from './biometrics';
import { addDays } from './dates';

const TODAY = { startDate: CURRENT_DATE, endDate: CURRENT_DATE };
const getBiometrics = (samples, profile = buildProfile()) =>
  listDayBiometrics(buildTrackerData({ samples, profile }), TODAY)[0];
const buildHrv = (value, daysAgo = 0) =>
  buildSample(addDays(CURRENT_DATE, -daysAgo), 'hrv_ms', value);
const buildEarlierHrv = (values) => values.map((value, index) => buildHrv(value, index + 1));
// The mean is 50 and the sample SD is 8.
const SEVEN_VALUES = [42, 42, 42, 50, 58, 58, 58];

describe('listDayBiometrics', () => {
  it('returns no values without samples', () => {
    expect(getBiometrics([])).toEqual(NO_BIOMETRICS);
  });

  it('returns the sleep samples of the date', () => {
    const samples = [
      buildSample(CURRENT_DATE, 'sleep_total_min', 420),
      buildSample(CURRENT_DATE, 'sleep_deep_min', 60),
      buildSample(CURRENT_DATE, 'sleep_rem_min', 90),
    ];
    expect(getBiometrics(samples)).toMatchObject({
      sleepTotalMin: 420,
      sleepDeepMin: 60,
      sleepRemMin: 90,
    });
  });
});

describe('HRV baseline', () => {
  it('uses the mean and the sample SD of 7 samples', () => {
    expect(getBiometrics(buildEarlierHrv(SEVEN_VALUES)).hrvBaseline).toMatchObject({
      mean: 50,
      sd: 8,
    });
  });

  it('is absent with 6 samples', () => {
    expect(getBiometrics(buildEarlierHrv(SEVEN_VALUES.slice(1)))).toMatchObject({
      hrvBaseline: null,
      hrvBaselineSampleCount: 6,
    });
  });

  it.each([
    [0, 0],
    [1, 1],
    [28, 1],
    [29, 0],
  ])('counts a sample from %i days ago %i times', (daysAgo, expected) => {
    expect(getBiometrics([buildHrv(50, daysAgo)]).hrvBaselineSampleCount).toBe(expected);
  });

  it('ignores samples from another health store', () => {
    const samples = [
      ...buildHrvBaseline(CURRENT_DATE),
      { ...buildHrv(40), store: 'health_connect' },
    ];
    expect(getBiometrics(samples).hrvBaseline).toBeNull();
  });

  it('gives z = (value - mean) / SD', () => {
    expect(getBiometrics([...buildHrvBaseline(CURRENT_DATE), buildHrv(40)]).hrvZScore).toBe(-1.25);
  });

  it.each([50, 47.3])('gives z = 0 when every earlier value is %d', (value) => {
    const samples = [...buildEarlierHrv(Array(13).fill(value)), buildHrv(20)];
    expect(getBiometrics(samples).hrvZScore).toBe(0);
  });
});

describe('isQuietMode', () => {
  it('is on below mean - 1 SD', () => {
    expect(isQuietMode(getBiometrics([...buildHrvBaseline(CURRENT_DATE), buildHrv(41.99)]))).toBe(
      true,
    );
  });

  it.each([
    [50, 8, 42],
    [47.3, 6.1, 41.2],
    [61.7, 9.3, 52.4],
    [33.1, 4.2, 28.9],
    [55, 7, 48],
  ])('is off at exactly mean %d - SD %d', (mean, sd, value) => {
    const samples = [...buildHrvBaseline(CURRENT_DATE, mean, sd), buildHrv(value)];
    expect(isQuietMode(getBiometrics(samples))).toBe(false);
  });

  it('is off without a baseline', () => {
    expect(
      isQuietMode(getBiometrics([...buildEarlierHrv(SEVEN_VALUES.slice(1)), buildHrv(10)])),
    ).toBe(false);
  });

  it('is off without a sample on the date', () => {
    expect(isQuietMode(getBiometrics(buildHrvBaseline(CURRENT_DATE)))).toBe(false);
  });
});

describe('temperature deviation', () => {
  const sample = buildSample(CURRENT_DATE, 'temp_c', 36.75);
  const calibrated = buildProfile({
    calibrationState: 'calibrated',
    temperatureBaseline: { kind: 'temp', store: 'healthkit', mean: 36.5, sd: 0.1, windowDays: 7 },
  });

  it('is absent before calibration completes', () => {
    expect(getBiometrics([sample])).toMatchObject({
      temperatureC: 36.75,
      temperatureDeviationC: null,
    });
  });

  it('is the reading minus the calibration mean', () => {
    expect(getBiometrics([sample], calibrated).temperatureDeviationC).toBe(0.25);
  });

  it('is absent for a sample from another health store', () => {
    expect(
      getBiometrics([{ ...sample, store: 'health_connect' }], calibrated).temperatureDeviationC,
    ).toBeNull();
  });
});

describe('convertDeviation', () => {
  it('scales to Fahrenheit without an offset', () => {
    expect(convertDeviation(0.5, 'fahrenheit')).toBe(0.9);
  });

  it('rounds half up despite floating-point error', () => {
    expect(convertDeviation(36.55 - 36.5, 'celsius')).toBe(0.1);
  });

  it('returns 0 instead of -0', () => {
    expect(convertDeviation(-0.01, 'celsius')).toBe(0);
  });
});
