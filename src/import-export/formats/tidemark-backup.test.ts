import { readFileSync } from 'node:fs';

import { parseImportFile } from '@/import-export/parse-import-file';

const parseText = (text) => parseImportFile(text, '2027-01-11');
const fixtureText = readFileSync('test/fixtures/backup-v1.json', 'utf8');

function parseEditedBackup(editBackup) {
  const backup = JSON.parse(fixtureText);
  editBackup(backup);
  return parseText(JSON.stringify(backup));
}

it('opens the version 1 fixture to its exact records', () => {
  const date = '2026-12-05';
  const loggedAt = '2026-12-05T09:00:00.000Z';
  const buildSample = (kind, value, sourceId) => ({
    id: `${date}:${kind}`,
    date,
    kind,
    value,
    sourceId,
    store: 'healthkit',
  });

  expect(parseText(fixtureText).snapshot).toEqual({
    profile: {
      id: 'profile',
      typicalCycleLen: 30,
      typicalPeriodLen: 6,
      irregular: true,
      healthAuthorized: false,
      disclaimerAcceptedAt: '2026-10-01T07:30:00.000Z',
      notifyTime: '21:15',
      calibrationStart: '2026-11-01',
      calibrationState: 'calibrated',
      temperatureBaseline: {
        kind: 'temp',
        store: 'healthkit',
        mean: 35.42,
        sd: 0.11,
        windowDays: 7,
        computedAt: '2026-11-07T08:00:00.000Z',
      },
    },
    history: {
      cycles: [
        {
          id: '2026-09-02',
          startDate: '2026-09-02',
          periodEndDate: null,
          isExcluded: true,
          isLengthConfirmed: false,
          origin: 'imported',
        },
        {
          id: date,
          startDate: date,
          periodEndDate: '2026-12-09',
          isExcluded: false,
          isLengthConfirmed: true,
          origin: 'logged',
        },
      ],
      expectedStartDate: '2027-01-04',
      pauseIntervals: [{ startDate: '2026-10-10', endDate: date }],
    },
    dayLogs: [
      {
        id: date,
        date,
        flow: 'heavy',
        symptoms: ['Cramps', 'Sore hips'],
        mood: 2,
        energy: 3,
        sleepFelt: 4,
        notes: 'Said "no" twice\n🌊',
        anomaly: true,
        source: 'watch',
        updatedAt: '2026-12-05T20:00:00.000Z',
        fieldUpdatedAt: {
          flow: loggedAt,
          symptoms: loggedAt,
          mood: loggedAt,
          energy: loggedAt,
          sleepFelt: loggedAt,
          notes: loggedAt,
          anomaly: '2026-12-05T20:00:00.000Z',
        },
      },
      {
        id: '2026-12-06',
        date: '2026-12-06',
        flow: 'none',
        symptoms: [],
        mood: null,
        energy: null,
        sleepFelt: null,
        notes: '',
        anomaly: false,
        source: 'phone',
        updatedAt: '2026-12-06T09:00:00.000Z',
        fieldUpdatedAt: { notes: '2026-12-06T09:00:00.000Z' },
      },
    ],
    samples: [
      buildSample('hrv_ms', 47.25, 'reading-1'),
      buildSample('sleep_deep_min', 62, 'reading-2'),
      buildSample('sleep_rem_min', 95, 'reading-2'),
      buildSample('sleep_total_min', 431, 'reading-2'),
      {
        id: '2026-12-06:temp_c',
        date: '2026-12-06',
        kind: 'temp_c',
        value: -0.2,
        sourceId: 'reading-3',
        store: 'health_connect',
      },
    ],
    actionLogs: [
      { id: `${date}:movement-001`, date, templateId: 'movement-001', status: 'dismissed' },
      { id: `${date}:work-001`, date, templateId: 'work-001', status: 'done' },
    ],
    sessions: [
      {
        id: '2026-12-06T03:10:00.000Z',
        date,
        startedAt: '2026-12-06T03:10:00.000Z',
        cycles: 4,
        completed: true,
      },
    ],
  });
});

it('does not count a deleted log as a day', () => {
  expect(parseText(fixtureText).days.map(({ date }) => date)).toEqual(['2026-12-05']);
});

it('rejects a newer version before validating its content', () => {
  expect(parseText('{"format":"tidemark-backup","version":2}').cause).toBe('newer-backup');
});

it.each([
  ['a duplicate record', ({ samples }) => samples.rows.push(samples.rows[0])],
  ['a cycle id that differs from its start', ({ history }) => (history.cycles[0].id = 'other')],
  ['a value out of range', ({ dayLogs }) => (dayLogs.rows[0][3] = 9)],
  ['a row with an extra value', ({ sessions }) => sessions.rows[0].push(1)],
  ['a missing collection', (backup) => delete backup.actionLogs],
])('rejects a backup with %s', (_, editBackup) => {
  expect(parseEditedBackup(editBackup).cause).toBe('invalid-backup');
});
