import { buildProfile, buildSample } from '@test/builders';

import { advanceCalibration, listCalibrationSamples, restartCalibration } from './calibration';
import { addDays } from './dates';

const COMPUTED_AT = '2027-01-11T08:00:00.000Z';
const advanceProfile = (profile, samples) => advanceCalibration(profile, samples, COMPUTED_AT);
const buildTemperatures = (startDate, dayCount, value = 36.5) =>
  Array.from({ length: dayCount }, (_, index) =>
    buildSample(addDays(startDate, index), 'temp_c', value),
  );
const firstWeek = buildTemperatures('2027-01-01', 7);
const calibrated = advanceProfile(buildProfile(), firstWeek);

describe('advanceCalibration', () => {
  it('does not start without a temperature sample', () => {
    expect(advanceProfile(buildProfile(), [buildSample('2027-01-01', 'hrv_ms', 50)])).toEqual(
      buildProfile(),
    );
  });

  it('starts on the date of the earliest sample', () => {
    expect(advanceProfile(buildProfile(), [firstWeek[2], firstWeek[1]]).calibrationStart).toBe(
      '2027-01-02',
    );
  });

  it('is incomplete after 6 days', () => {
    expect(advanceProfile(buildProfile(), firstWeek.slice(0, 6))).toMatchObject({
      calibrationState: 'calibrating',
      temperatureBaseline: null,
    });
  });

  it('completes after 7 days', () => {
    expect(calibrated).toMatchObject({
      calibrationState: 'calibrated',
      temperatureBaseline: { kind: 'temp', store: 'healthkit', computedAt: COMPUTED_AT },
    });
  });

  it('averages only the first 7 days', () => {
    const samples = [
      ...buildTemperatures('2027-01-01', 6, 36),
      ...buildTemperatures('2027-01-07', 3, 36.7),
    ];
    expect(advanceProfile(buildProfile(), samples).temperatureBaseline.mean).toBeCloseTo(36.1);
  });

  it('keeps a completed baseline when later samples arrive', () => {
    expect(advanceProfile(calibrated, buildTemperatures('2027-02-01', 7, 37))).toBe(calibrated);
  });

  it('restarts when the health store changes', () => {
    const delta = { ...buildSample('2027-01-10', 'temp_c', 0.2), store: 'health_connect' };
    expect(advanceProfile(calibrated, [...firstWeek, delta])).toMatchObject({
      calibrationStart: '2027-01-10',
      temperatureBaseline: null,
    });
  });
});

describe('listCalibrationSamples', () => {
  it('is empty before calibration starts', () => {
    expect(listCalibrationSamples(buildProfile(), firstWeek)).toEqual([]);
  });

  it('does not count days without a sample', () => {
    const samples = [...buildTemperatures('2027-01-01', 3), ...buildTemperatures('2027-01-10', 2)];
    expect(listCalibrationSamples(advanceProfile(buildProfile(), samples), samples)).toHaveLength(
      5,
    );
  });
});

describe('restartCalibration', () => {
  const restarted = restartCalibration(calibrated, '2027-01-07');

  it('discards the baseline', () => {
    expect(advanceProfile(restarted, firstWeek)).toMatchObject({
      calibrationState: 'calibrating',
      temperatureBaseline: null,
    });
  });

  it('counts from the day of recalibration', () => {
    expect(listCalibrationSamples(restarted, firstWeek)).toEqual([firstWeek[6]]);
  });
});
