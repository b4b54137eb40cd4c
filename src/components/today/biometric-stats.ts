import { formatDeviation, formatDuration, TEMPERATURE_SYMBOLS } from '@/components/format-values';
import {
  countBaselineProgress,
  MIN_BASELINE_SAMPLES,
  type DayBiometrics,
  type TemperatureUnit,
} from '@/domain/biometrics';
import { CALIBRATION_DAYS } from '@/domain/calibration';

import type { Stat } from './StatCard';

const NO_READING = 'No reading';

export function describeHrv(biometrics: DayBiometrics): Stat {
  const { hrvMs, hrvBaseline } = biometrics;
  if (hrvMs === null) return { title: 'HRV', value: null, details: [NO_READING] };

  const stat = { title: 'HRV', value: String(Math.round(hrvMs)), unit: 'ms' };
  if (!hrvBaseline) {
    return {
      ...stat,
      details: ['Baseline', `${countBaselineProgress(biometrics)} of ${MIN_BASELINE_SAMPLES} days`],
    };
  }
  const difference = Math.round(hrvMs) - Math.round(hrvBaseline.mean);
  if (difference === 0) return { ...stat, details: ['Your usual'] };
  return difference > 0
    ? { ...stat, details: [`${difference} above usual`], detailColor: 'positive' }
    : { ...stat, details: [`${-difference} below usual`], detailColor: 'calm' };
}

export function describeSleep({ sleepTotalMin, sleepDeepMin, sleepRemMin }: DayBiometrics): Stat {
  if (sleepTotalMin === null) return { title: 'Sleep', value: null, details: [NO_READING] };

  const details: string[] = [];
  if (sleepDeepMin !== null) details.push(`Deep ${formatDuration(sleepDeepMin)}`);
  if (sleepRemMin !== null) details.push(`REM ${formatDuration(sleepRemMin)}`);
  return {
    title: 'Sleep',
    value: formatDuration(sleepTotalMin),
    details: details.length > 0 ? details : ['Last night'],
  };
}

export function describeTemperature(
  { temperatureDeviationC }: DayBiometrics,
  calibrationDayCount: number | null,
  unit: TemperatureUnit,
): Stat {
  if (temperatureDeviationC !== null) {
    const value = formatDeviation(temperatureDeviationC, unit);
    return { title: 'Temp', value, unit: TEMPERATURE_SYMBOLS[unit], details: ['From baseline'] };
  }
  const details =
    calibrationDayCount === null
      ? [NO_READING]
      : ['Calibrating', `Day ${calibrationDayCount} of ${CALIBRATION_DAYS}`];
  return { title: 'Temp', value: null, details };
}
