import { computeBaseline } from './biometrics';
import type { IsoDate, IsoTimestamp } from './dates';
import type { BiometricSample, Profile } from './models';

export const CALIBRATION_DAYS = 7;

export function restartCalibration(profile: Profile, calibrationStart: IsoDate): Profile {
  return {
    ...profile,
    calibrationStart,
    calibrationState: 'calibrating',
    temperatureBaseline: null,
  };
}

function listTemperatureSamples(samples: readonly BiometricSample[]): BiometricSample[] {
  const temperatures = samples.filter((sample) => sample.kind === 'temp_c');
  temperatures.sort((first, second) => (first.date < second.date ? -1 : 1));
  // The stores report different quantities (absolute, delta), so only the newest one's store counts.
  const store = temperatures.at(-1)?.store;
  return temperatures.filter((sample) => sample.store === store);
}

/** The first 7 temperature samples since `calibrationStart`. A day without one is not counted. */
export function listCalibrationSamples(
  { calibrationStart }: Profile,
  samples: readonly BiometricSample[],
): BiometricSample[] {
  if (calibrationStart === null) return [];
  return listTemperatureSamples(samples)
    .filter((sample) => sample.date >= calibrationStart)
    .slice(0, CALIBRATION_DAYS);
}

/** `samples` must include every stored sample since `calibrationStart` while calibrating. */
export function advanceCalibration(
  profile: Profile,
  samples: readonly BiometricSample[],
  computedAt: IsoTimestamp,
): Profile {
  const [firstSample] = listTemperatureSamples(samples);
  if (!firstSample || firstSample.store === profile.temperatureBaseline?.store) return profile;

  const calibrating =
    profile.calibrationState === 'calibrating'
      ? profile
      : restartCalibration(profile, firstSample.date);
  const values = listCalibrationSamples(calibrating, samples).map((sample) => sample.value);
  if (values.length < CALIBRATION_DAYS) return calibrating;

  const baseline = computeBaseline('temp', firstSample.store, values, CALIBRATION_DAYS);
  return {
    ...calibrating,
    calibrationState: 'calibrated',
    temperatureBaseline: { ...baseline, computedAt },
  };
}
