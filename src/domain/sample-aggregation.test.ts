import fc from 'fast-check';

import * as dates from './dates';
import { aggregateReadings, getReadWindow } from './sample-aggregation';

const RANGE = { startDate: '2027-01-10', endDate: '2027-01-11' };

/** `localTime` is `YYYY-MM-DD HH:mm`, or `DD HH:mm` in January 2027. */
function toMs(localTime, timeZone = 'utc') {
  const [day, time] = localTime.split(' ');
  return dates.toEpochMs(day.length === 2 ? `2027-01-${day}` : day, time, timeZone);
}

function buildHrv(time, valueMs, timeZone) {
  const timeMs = toMs(time, timeZone);
  return { sourceId: `hrv ${time}`, startMs: timeMs, endMs: timeMs, valueMs };
}

function buildTemperature(start, end, valueCelsius) {
  const sourceId = `temperature ${start} ${valueCelsius}`;
  return { sourceId, startMs: toMs(start), endMs: toMs(end), valueCelsius };
}

function buildSleep(start, end, stage, { origin = 'watch', timeZone = 'utc' } = {}) {
  const sourceId = `${origin} ${start} ${stage}`;
  return { sourceId, startMs: toMs(start, timeZone), endMs: toMs(end, timeZone), stage, origin };
}

function aggregateWithDefaults(readings, options = {}) {
  return aggregateReadings(
    { hrv: [], temperature: [], sleep: [], ...readings },
    { store: 'healthkit', range: RANGE, timeZone: 'utc', ...options },
  );
}

function getValuesById(readings, options) {
  return Object.fromEntries(
    aggregateWithDefaults(readings, options).map(({ id, value }) => [id, value]),
  );
}

test('returns no samples for no readings', () => {
  expect(aggregateWithDefaults({})).toEqual([]);
});

test('records the store and the id of the earliest reading', () => {
  const hrv = [buildHrv('11 06:00', 60), buildHrv('11 02:00', 40)];

  expect(aggregateWithDefaults({ hrv }, { store: 'health_connect' })).toEqual([
    {
      id: '2027-01-11:hrv_ms',
      date: '2027-01-11',
      kind: 'hrv_ms',
      value: 50,
      sourceId: 'hrv 11 02:00',
      store: 'health_connect',
    },
  ]);
});

test('omits dates outside the range', () => {
  expect(
    aggregateWithDefaults({
      hrv: [buildHrv('09 23:59', 50), buildHrv('12 00:00', 50)],
      temperature: [buildTemperature('08 23:00', '09 07:00', 35)],
      sleep: [buildSleep('11 20:00', '12 07:00', 'asleep')],
    }),
  ).toEqual([]);
});

test('returns finite samples with unique ascending ids for arbitrary readings', () => {
  const interval = fc
    .tuple(fc.integer({ min: toMs('08 00:00'), max: toMs('13 00:00') }), fc.nat(43_200_000))
    .map(([startMs, durationMs]) => ({ startMs, endMs: startMs + durationMs }));
  const listReadings = (fields) =>
    fc.array(
      fc
        .tuple(interval, fc.record({ sourceId: fc.uuid(), ...fields }))
        .map(([times, values]) => ({ ...times, ...values })),
    );
  const readings = fc.record({
    hrv: listReadings({ valueMs: fc.float() }),
    temperature: listReadings({ valueCelsius: fc.float() }),
    sleep: listReadings({
      origin: fc.constantFrom('watch', 'ring'),
      stage: fc.constantFrom('asleep', 'light', 'deep', 'rem', 'awake'),
    }),
  });

  fc.assert(
    fc.property(readings, (input) => {
      const samples = aggregateWithDefaults(input);
      const ids = samples.map(({ id }) => id);
      expect(ids).toEqual([...new Set(ids)].sort());
      expect(samples.filter(({ value }) => !Number.isFinite(value))).toEqual([]);
    }),
  );
});

test('resolves the time zone per date and not per reading', () => {
  const hrv = Array.from({ length: 3000 }, (_, index) => ({
    ...buildHrv('11 03:00', 50),
    sourceId: String(index),
  }));
  const toEpochMs = jest.spyOn(dates, 'toEpochMs');
  const toLocalDate = jest.spyOn(dates, 'toLocalDate');

  aggregateWithDefaults({ hrv });

  expect(toEpochMs.mock.calls.length + toLocalDate.mock.calls.length).toBeLessThan(20);
  jest.restoreAllMocks();
});

describe('HRV', () => {
  test('averages the readings from 00:00 until 10:00', () => {
    const hrv = [buildHrv('11 00:00', 40), buildHrv('11 09:59', 51), buildHrv('11 10:00', 10)];

    expect(getValuesById({ hrv })).toEqual({ '2027-01-11:hrv_ms': 45.5 });
  });

  test('averages all readings of a date that has none before 10:00', () => {
    const hrv = [buildHrv('11 12:00', 30), buildHrv('11 23:59', 40)];

    expect(getValuesById({ hrv })).toEqual({ '2027-01-11:hrv_ms': 35 });
  });

  test.each([0, -5, NaN, Infinity])('drops a reading of %p', (valueMs) => {
    const hrv = [buildHrv('11 03:00', valueMs), buildHrv('11 14:00', 42)];

    expect(getValuesById({ hrv })).toEqual({ '2027-01-11:hrv_ms': 42 });
  });

  test('counts a repeated sourceId once', () => {
    const hrv = [buildHrv('11 03:00', 40), buildHrv('11 03:00', 40), buildHrv('11 04:00', 70)];

    expect(getValuesById({ hrv })).toEqual({ '2027-01-11:hrv_ms': 55 });
  });
});

describe('temperature', () => {
  test('assigns an absolute reading to the wake date', () => {
    const temperature = [buildTemperature('10 23:00', '11 07:00', 35.62)];

    expect(getValuesById({ temperature })).toEqual({ '2027-01-11:temp_c': 35.62 });
  });

  test('averages deltas, including zero and negative ones', () => {
    const temperature = [-1, 0, 0.25].map((delta) =>
      buildTemperature('10 23:00', '11 07:00', delta),
    );

    expect(getValuesById({ temperature })).toEqual({ '2027-01-11:temp_c': -0.25 });
  });

  test('assigns short readings on both sides of midnight to the wake date', () => {
    const temperature = [
      buildTemperature('10 23:00', '10 23:30', 1),
      buildTemperature('11 03:00', '11 03:30', 2),
    ];

    expect(getValuesById({ temperature })).toEqual({ '2027-01-11:temp_c': 1.5 });
  });

  test('drops a short daytime reading', () => {
    expect(
      aggregateWithDefaults({ temperature: [buildTemperature('11 14:00', '11 14:30', -3)] }),
    ).toEqual([]);
  });

  test('keeps a reading that spans a daytime sleep', () => {
    const temperature = [buildTemperature('10 13:00', '10 21:00', 35)];

    expect(getValuesById({ temperature })).toEqual({ '2027-01-10:temp_c': 35 });
  });

  test('drops a non-finite reading', () => {
    expect(
      aggregateWithDefaults({ temperature: [buildTemperature('10 23:00', '11 07:00', NaN)] }),
    ).toEqual([]);
  });
});

describe('sleep', () => {
  test('assigns stages before midnight to the wake date', () => {
    const sleep = [
      buildSleep('10 22:00', '10 22:30', 'light'),
      buildSleep('10 22:30', '10 23:45', 'deep'),
      buildSleep('10 23:45', '11 05:00', 'light'),
      buildSleep('11 05:00', '11 06:00', 'rem'),
    ];

    expect(getValuesById({ sleep })).toEqual({
      '2027-01-11:sleep_total_min': 480,
      '2027-01-11:sleep_deep_min': 75,
      '2027-01-11:sleep_rem_min': 60,
    });
  });

  test('does not split a night at a waking around midnight', () => {
    const sleep = [
      buildSleep('10 21:30', '10 23:30', 'asleep'),
      buildSleep('11 00:30', '11 06:30', 'asleep'),
    ];

    expect(getValuesById({ sleep })).toEqual({ '2027-01-11:sleep_total_min': 480 });
  });

  test('adds both parts of a night with a long waking', () => {
    const sleep = [
      buildSleep('10 23:00', '11 02:00', 'asleep'),
      buildSleep('11 05:00', '11 07:00', 'asleep'),
    ];

    expect(getValuesById({ sleep })).toEqual({ '2027-01-11:sleep_total_min': 300 });
  });

  test('does not count awake or in-bed time', () => {
    const sleep = [
      buildSleep('10 22:00', '11 08:00', 'awake'),
      buildSleep('10 23:00', '11 06:00', 'asleep'),
    ];

    expect(getValuesById({ sleep })).toEqual({ '2027-01-11:sleep_total_min': 420 });
  });

  test('returns no sample for in-bed time alone', () => {
    expect(aggregateWithDefaults({ sleep: [buildSleep('10 22:00', '11 08:00', 'awake')] })).toEqual(
      [],
    );
  });

  test('drops an interval that ends before it starts', () => {
    expect(
      aggregateWithDefaults({ sleep: [buildSleep('11 07:00', '11 01:00', 'asleep')] }),
    ).toEqual([]);
  });

  test('counts overlapping intervals once', () => {
    const sleep = [
      buildSleep('10 23:00', '11 06:00', 'asleep'),
      buildSleep('11 01:00', '11 02:00', 'deep'),
      buildSleep('11 01:30', '11 02:30', 'deep'),
      buildSleep('11 05:30', '11 06:30', 'rem'),
    ];

    expect(getValuesById({ sleep })).toEqual({
      '2027-01-11:sleep_total_min': 450,
      '2027-01-11:sleep_deep_min': 90,
      '2027-01-11:sleep_rem_min': 60,
    });
  });

  test('prefers an origin with stages to a longer one without', () => {
    const sleep = [
      buildSleep('10 22:00', '11 08:00', 'asleep', { origin: 'phone' }),
      buildSleep('11 00:00', '11 06:00', 'light'),
    ];

    expect(getValuesById({ sleep })).toMatchObject({ '2027-01-11:sleep_total_min': 360 });
  });

  test('prefers the longer of two origins with stages', () => {
    const sleep = [
      buildSleep('10 23:00', '11 05:00', 'deep'),
      buildSleep('11 00:00', '11 07:00', 'light', { origin: 'ring' }),
    ];

    expect(getValuesById({ sleep })).toEqual({
      '2027-01-11:sleep_total_min': 420,
      '2027-01-11:sleep_deep_min': 0,
      '2027-01-11:sleep_rem_min': 0,
    });
  });

  test('selects the origin separately for each night', () => {
    const sleep = [
      buildSleep('09 23:00', '10 06:00', 'asleep', { origin: 'phone' }),
      buildSleep('10 23:00', '11 07:00', 'light'),
    ];

    expect(getValuesById({ sleep })).toMatchObject({
      '2027-01-10:sleep_total_min': 420,
      '2027-01-11:sleep_total_min': 480,
    });
  });

  test('does not let a nap with stages replace or extend the night', () => {
    const sleep = [
      buildSleep('10 23:00', '11 06:00', 'asleep', { origin: 'phone' }),
      buildSleep('11 14:00', '11 15:00', 'light'),
    ];

    expect(getValuesById({ sleep })).toEqual({ '2027-01-11:sleep_total_min': 420 });
  });

  test('returns no sample for a nap alone', () => {
    expect(
      aggregateWithDefaults({ sleep: [buildSleep('11 14:00', '11 15:00', 'asleep')] }),
    ).toEqual([]);
  });

  test('counts a long daytime sleep', () => {
    const sleep = [buildSleep('11 11:00', '11 18:00', 'asleep')];

    expect(getValuesById({ sleep })).toEqual({ '2027-01-11:sleep_total_min': 420 });
  });
});

describe.each([
  { timeZone: 'America/Los_Angeles', date: '2027-03-14', expectedMinutes: 420 },
  { timeZone: 'America/Los_Angeles', date: '2026-11-01', expectedMinutes: 540 },
  { timeZone: 'America/Santiago', date: '2026-09-06', expectedMinutes: 420 },
  { timeZone: 'America/Santiago', date: '2026-04-05', expectedMinutes: 540 },
  { timeZone: 'Pacific/Auckland', date: '2026-09-27', expectedMinutes: 420 },
  { timeZone: 'Pacific/Auckland', date: '2026-04-05', expectedMinutes: 540 },
])('daylight saving change in $timeZone on $date', ({ timeZone, date, expectedMinutes }) => {
  const previousDate = dates.addDays(date, -1);
  const options = { timeZone, range: { startDate: date, endDate: date } };
  const night = buildSleep(`${previousDate} 22:00`, `${date} 06:00`, 'asleep', { timeZone });

  test('measures sleep in elapsed time', () => {
    expect(getValuesById({ sleep: [night] }, options)).toEqual({
      [`${date}:sleep_total_min`]: expectedMinutes,
    });
  });

  test('selects HRV readings by local time', () => {
    const hrv = [
      buildHrv(`${previousDate} 23:59`, 10, timeZone),
      buildHrv(`${date} 00:00`, 40, timeZone),
      buildHrv(`${date} 09:59`, 60, timeZone),
      buildHrv(`${date} 10:00`, 10, timeZone),
    ];

    expect(getValuesById({ hrv }, options)).toEqual({ [`${date}:hrv_ms`]: 50 });
  });

  test('returns a read window from the previous date to the end of the last date', () => {
    const { fromMs, toMs: windowEndMs } = getReadWindow(options.range, timeZone);

    expect(dates.toLocalDate(fromMs, timeZone)).toBe(previousDate);
    expect(dates.toLocalTime(fromMs, timeZone)).toBe('00:00');
    expect(dates.toLocalDate(windowEndMs - 1, timeZone)).toBe(date);
    expect(dates.toLocalDate(windowEndMs, timeZone)).toBe(dates.addDays(date, 1));
  });
});
