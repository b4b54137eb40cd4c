import { createCycle } from '@/domain/cycle-edits';
import { listDates } from '@/domain/dates';
import { DEFAULT_SYMPTOMS, mergeDayLog } from '@/domain/day-logs';
import { createProfile, EMPTY_HISTORY } from '@/domain/defaults';
import { LIMITS, SAMPLE_KINDS } from '@/domain/models';

import { MAX_IMPORT_FILE_BYTES } from './import-failures';
import { serializeBackup } from './serialize-backup';

const createdAt = '2027-01-11T08:00:00.000Z';

function buildFullSnapshot(dates) {
  const fields = {
    flow: 'spotting',
    symptoms: [...DEFAULT_SYMPTOMS],
    mood: 3,
    energy: 3,
    sleepFelt: 3,
    notes: 'a'.repeat(LIMITS.notesLength),
    anomaly: false,
  };
  const sample = {
    value: 100 / 3,
    sourceId: '0b6f3c1e-52a7-4d19-9c40-7e8a1f2d3b45',
    store: 'health_connect',
  };
  const templateIds = ['nutrition-001', 'movement-001', 'recovery-001'];
  return {
    profile: { ...createProfile('profile', createdAt), healthAuthorized: true },
    history: {
      ...EMPTY_HISTORY,
      cycles: dates.filter((_, index) => index % 28 === 0).map(createCycle),
    },
    dayLogs: dates.map((date) =>
      mergeDayLog(undefined, { date, source: 'phone', updatedAt: createdAt, fields }),
    ),
    samples: dates.flatMap((date) => SAMPLE_KINDS.map((kind) => ({ date, kind, ...sample }))),
    actionLogs: dates.flatMap((date) =>
      templateIds.map((templateId) => ({ date, templateId, status: 'dismissed' })),
    ),
    sessions: dates.map((date) => ({ date, startedAt: createdAt, cycles: 4, completed: true })),
  };
}

it('omits health access, which is device state', () => {
  expect(serializeBackup(buildFullSnapshot([]), createdAt)).not.toContain('healthAuthorized');
});

it('keeps 30 years of full daily records under the import size limit', () => {
  const dates = listDates({ startDate: '1997-01-12', endDate: '2027-01-11' });
  const text = serializeBackup(buildFullSnapshot(dates), createdAt);
  expect(Buffer.byteLength(text)).toBeLessThan(MAX_IMPORT_FILE_BYTES);
});
