import fc from 'fast-check';

import { createCycle } from '@/domain/cycle-edits';
import { addDays, toTimestamp } from '@/domain/dates';
import { DAY_LOG_FIELD_NAMES, isDayLogEmpty } from '@/domain/day-logs';
import { ACTION_CATEGORIES, FLOWS, HEALTH_STORE_NAMES, SAMPLE_KINDS } from '@/domain/models';
import { compareIds } from '@/domain/monthly-records';
import { getSampleId } from '@/domain/sample-id';

import { parseImportFile } from './parse-import-file';
import { serializeBackup } from './serialize-backup';
import { serializeCsv } from './serialize-csv';

const currentDate = '2027-01-11';
const createdAt = '2027-01-11T08:00:00.000Z';

const createRecord = (model) => fc.record(model, { noNullPrototype: true });
const createCollection = (model, getId) =>
  fc
    .uniqueArray(createRecord(model), { selector: getId })
    .map((records) => records.map((record) => ({ id: getId(record), ...record })))
    .map((records) => records.sort(compareIds));

const date = fc.nat(90).map((dayCount) => addDays(currentDate, -dayCount));
const timestamp = fc.integer({ min: 0, max: 2e12 }).map(toTimestamp);
const scale = fc.option(fc.integer({ min: 1, max: 5 }));
const store = fc.constantFrom(...HEALTH_STORE_NAMES);
const measurement = fc.integer({ min: -5_000, max: 500_000 }).map((value) => value / 997);
const userText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...'"\',;|\t\r\n =+-@\\a'.split(''), '👩‍🔬', '\uFEFF', '\r\n') }),
  fc.string({ unit: 'binary' }),
);

const profile = createRecord({
  id: fc.uuid(),
  typicalCycleLen: fc.integer({ min: 21, max: 45 }),
  typicalPeriodLen: fc.integer({ min: 2, max: 10 }),
  irregular: fc.boolean(),
  healthAuthorized: fc.constant(false),
  disclaimerAcceptedAt: timestamp,
  notifyTime: timestamp.map((value) => value.slice(11, 16)),
  calibrationStart: fc.option(date),
  calibrationState: fc.constantFrom('not_started', 'calibrating', 'calibrated'),
  temperatureBaseline: fc.option(
    createRecord({
      kind: fc.constant('temp'),
      store,
      mean: measurement,
      sd: measurement,
      windowDays: fc.constant(7),
      computedAt: timestamp,
    }),
  ),
});

const cycleFields = createRecord({
  startOffset: fc.nat(10),
  endOffset: fc.option(fc.nat(14)),
  isExcluded: fc.boolean(),
  isLengthConfirmed: fc.boolean(),
  origin: fc.constantFrom('logged', 'imported'),
});
const cycles = fc.array(cycleFields, { minLength: 1, maxLength: 5 }).map((entries) =>
  entries.map(({ startOffset, endOffset, ...fields }, index) => {
    const startDate = addDays(currentDate, -130 + index * 25 + startOffset);
    const periodEndDate = endOffset === null ? null : addDays(startDate, endOffset);
    return { ...createCycle(startDate), periodEndDate, ...fields };
  }),
);

const snapshots = createRecord({
  profile,
  history: createRecord({
    cycles,
    expectedStartDate: fc.option(fc.constant('2027-01-20')),
    pauseIntervals: fc.array(createRecord({ startDate: date, endDate: fc.option(date) })),
  }),
  dayLogs: createCollection(
    {
      date,
      flow: fc.constantFrom(...FLOWS),
      symptoms: fc.array(userText, { maxLength: 4 }),
      mood: scale,
      energy: scale,
      sleepFelt: scale,
      notes: userText,
      anomaly: fc.boolean(),
      source: fc.constantFrom('phone', 'watch'),
      updatedAt: timestamp,
      fieldUpdatedAt: fc.dictionary(fc.constantFrom(...DAY_LOG_FIELD_NAMES), timestamp),
    },
    (log) => log.date,
  ),
  samples: createCollection(
    { date, kind: fc.constantFrom(...SAMPLE_KINDS), value: measurement, sourceId: userText, store },
    (sample) => getSampleId(sample.kind, sample.date),
  ),
  actionLogs: createCollection(
    {
      date,
      templateId: fc.constantFrom(...ACTION_CATEGORIES.map((category) => `${category}-001`)),
      status: fc.constantFrom('done', 'dismissed'),
    },
    (log) => `${log.date}:${log.templateId}`,
  ),
  sessions: createCollection(
    { date, startedAt: timestamp, cycles: fc.constantFrom(4, 8), completed: fc.boolean() },
    (session) => session.startedAt,
  ),
});

it('restores a backup to identical records', () => {
  fc.assert(
    fc.property(snapshots, (snapshot) => {
      const result = parseImportFile(serializeBackup(snapshot, createdAt), currentDate);
      expect(result.snapshot).toEqual(snapshot);
    }),
  );
});

it('keeps every log field through CSV export and import', () => {
  fc.assert(
    fc.property(snapshots, (snapshot) => {
      const expectedDays = snapshot.dayLogs
        .filter((log) => !isDayLogEmpty(log))
        .map((log) => ({
          date: log.date,
          fields: Object.fromEntries(DAY_LOG_FIELD_NAMES.map((name) => [name, log[name]])),
        }));
      const result = parseImportFile(serializeCsv(snapshot, currentDate), currentDate);
      expect(result.days).toEqual(expectedDays);
    }),
    { numRuns: 300 },
  );
});

it('keeps every period through CSV export and import', () => {
  fc.assert(
    fc.property(snapshots, (snapshot) => {
      const expectedPeriods = snapshot.history.cycles.map(
        ({ startDate, periodEndDate, isExcluded }) => ({ startDate, periodEndDate, isExcluded }),
      );
      const result = parseImportFile(serializeCsv(snapshot, currentDate), currentDate);
      expect(result.periods).toEqual(expectedPeriods);
    }),
  );
});
