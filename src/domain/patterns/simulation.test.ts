import { probit } from 'simple-statistics';

import { addDays } from '@/domain/dates';
import { DEFAULT_SYMPTOMS } from '@/domain/day-logs';
import { buildDayLog, buildHistory, buildSample, buildTrackerData } from '@test/builders';

import { computePatterns } from './compute-patterns';

const SEED = 20270111;
const USER_COUNT = 200;
const LOGGING_RATE = 0.7;
const SYMPTOM_RATE = 0.1;
const LUTEAL_DAYS = 13;

/** The Park-Miller generator. Its values are uniform in (0, 1). */
function createRandom(seed: number) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** An AR(1) series with mean 0 and SD 1. */
function createNoise(random: () => number, autocorrelation: number) {
  let value = probit(random());
  return () => {
    value = autocorrelation * value + Math.sqrt(1 - autocorrelation ** 2) * probit(random());
    return value;
  };
}

function toScale(deviation: number) {
  return Math.min(5, Math.max(1, Math.round(3 + deviation)));
}

function simulateUser(random: () => number, { lutealDrop = 0, autocorrelation = 0 }) {
  const lengths = Array.from({ length: 6 }, () => 26 + Math.floor(random() * 5));
  const history = buildHistory('2027-01-01', lengths);
  const [energy, mood, sleepFelt, hrv, sleep] = Array.from({ length: 5 }, () =>
    createNoise(random, autocorrelation),
  );
  const days = lengths.flatMap((length, cycleIndex) =>
    Array.from({ length }, (_, dayIndex) => {
      const date = addDays(history.cycles[cycleIndex].startDate, dayIndex);
      const drop = dayIndex >= length - LUTEAL_DAYS ? lutealDrop : 0;
      const log = buildDayLog(date, {
        energy: toScale(energy() - drop),
        mood: toScale(mood()),
        sleepFelt: toScale(sleepFelt()),
        symptoms: DEFAULT_SYMPTOMS.filter(() => random() < SYMPTOM_RATE),
      });
      const samples = [
        buildSample(date, 'hrv_ms', 50 + 8 * hrv()),
        buildSample(date, 'sleep_total_min', 430 + 45 * sleep()),
      ];
      return { log, samples };
    }),
  );
  const loggedDays = days.filter(() => random() < LOGGING_RATE);
  return buildTrackerData({
    history,
    dayLogs: loggedDays.map((day) => day.log),
    samples: loggedDays.flatMap((day) => day.samples),
  });
}

function measureRate(options, isShown) {
  const random = createRandom(SEED);
  const results = Array.from({ length: USER_COUNT }, () =>
    isShown(computePatterns(simulateUser(random, options))),
  );
  return results.filter(Boolean).length / USER_COUNT;
}

function hasAnyPattern({ metrics, symptoms }) {
  return [...Object.values(metrics), ...symptoms].some(
    ({ finding }) => finding.status === 'established',
  );
}

function hasLutealEnergyDrop({ metrics }) {
  const { pattern } = metrics.energy.finding;
  return pattern?.phase === 'luteal' && pattern.direction === 'lower';
}

test('shows any pattern to under 5% of users with pure noise', () => {
  expect(measureRate({}, hasAnyPattern)).toBeLessThan(0.05);
});

test('shows any pattern to under 5% of users with autocorrelated noise', () => {
  expect(measureRate({ autocorrelation: 0.6 }, hasAnyPattern)).toBeLessThan(0.05);
});

test('shows a one-point luteal energy drop to over 80% of users who have it', () => {
  expect(measureRate({ lutealDrop: 1 }, hasLutealEnergyDrop)).toBeGreaterThan(0.8);
});
