import { MAX_IMPORT_FILE_BYTES, TOO_LARGE_FAILURE } from '@/import-export/import-failures';
import { buildDayLog, CURRENT_DATE } from '@test/builders';
import { buildPickedFile } from '@test/fake-files';
import { rejectCalls } from '@test/faults/faulty-storage';
import {
  createSeededServices,
  flushPromises,
  launchStore,
  readStoredRecords,
} from '@test/test-store';

import { mergeImport, previewImport } from './import-data';
import { receiveWatchMessages } from './watch';

const CSV_TEXT = [
  'date,period_start,flow,notes',
  '2025-06-01,yes,heavy,June',
  '2026-12-30,yes,light,December',
  '2027-01-05,,light,Imported',
  '2027-01-11,,spotting,Today',
].join('\n');
const existingLog = buildDayLog('2027-01-05', { mood: 2 });
let services;
let store;

async function importFile(onProgress) {
  const { file } = await store.dispatch(previewImport());
  await store.dispatch(mergeImport(file, onProgress));
  await flushPromises();
}

const readNotes = async () => (await readStoredRecords(services)).dayLogs.map((log) => log.notes);

beforeEach(async () => {
  services = await createSeededServices({ dayLogs: [existingLog] });
  store = await launchStore(services);
  services.files.pickedFile = buildPickedFile(CSV_TEXT);
});

describe('previewImport', () => {
  it('resolves to null when the picker is cancelled', async () => {
    services.files.pickedFile = null;
    expect(await store.dispatch(previewImport())).toBeNull();
  });

  it('writes nothing', async () => {
    const expectedValues = new Map(services.storage.values);
    await store.dispatch(previewImport());
    expect(services.storage.values).toEqual(expectedValues);
  });

  it('refuses a file over the size limit without reading it', async () => {
    const readText = jest.fn();
    services.files.pickedFile = buildPickedFile('', {
      sizeBytes: MAX_IMPORT_FILE_BYTES + 1,
      readText,
    });
    expect(await store.dispatch(previewImport())).toEqual({
      kind: 'failure',
      message: TOO_LARGE_FAILURE.message,
    });
    expect(readText).not.toHaveBeenCalled();
  });

  it.each([
    ['a readable file', {}],
    ['a file that is too large', { sizeBytes: MAX_IMPORT_FILE_BYTES + 1 }],
    ['a file that is not text', { readText: () => Promise.reject(new Error('Not UTF-8')) }],
  ])("releases the picker's copy of %s", async (_name, overrides) => {
    const releaseCopy = jest.fn();
    services.files.pickedFile = buildPickedFile(CSV_TEXT, { ...overrides, releaseCopy });
    await store.dispatch(previewImport());
    expect(releaseCopy).toHaveBeenCalledTimes(1);
  });

  it('counts a stored day in a month that is not in memory as existing', async () => {
    await importFile();
    expect((await store.dispatch(previewImport())).plan).toMatchObject({
      newDays: [],
      newPeriods: [],
    });
  });
});

describe('mergeImport', () => {
  it('keeps an existing day and adds the others', async () => {
    await importFile();
    expect(await readNotes()).toEqual(['June', 'December', '', 'Today']);
  });

  it('keeps an existing start that is within 4 days of an imported one', async () => {
    await importFile();
    const { history } = await readStoredRecords(services);
    expect(history.cycles.map((cycle) => cycle.startDate)).toEqual(['2025-06-01', '2027-01-01']);
  });

  it('writes nothing the second time', async () => {
    await importFile();
    services.clock.timeMs += 60_000;
    const setItem = jest.spyOn(services.storage, 'setItem');
    await importFile();
    expect(setItem).not.toHaveBeenCalled();
  });

  it('reports progress per month', async () => {
    const onProgress = jest.fn();
    await importFile(onProgress);
    expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
  });

  it('is not interrupted by an unreadable month that the file does not touch', async () => {
    services.storage.values.set('dayLogs/2026-02', '{');
    await importFile();
    expect(await readNotes()).toHaveLength(4);
  });

  it('keeps an earlier check-in that the watch delivers after the import', async () => {
    await importFile();
    services.watchLink.deliverMessage({
      date: CURRENT_DATE,
      energy: 4,
      updatedAt: `${CURRENT_DATE}T08:00:00Z`,
    });
    await store.dispatch(receiveWatchMessages());
    expect((await readStoredRecords(services)).dayLogs.at(-1)).toMatchObject({
      energy: 4,
      notes: 'Today',
    });
  });

  describe('when a write fails midway', () => {
    beforeEach(async () => {
      rejectCalls(services.storage, 'setItem', 'dayLogs/2026-12');
      await importFile().catch(() => {});
    });

    it('loses no existing record', async () => {
      expect((await readStoredRecords(services)).dayLogs).toEqual([
        expect.objectContaining({ notes: 'June' }),
        existingLog,
      ]);
    });

    it('completes on a second run', async () => {
      await importFile();
      expect(await readNotes()).toEqual(['June', 'December', '', 'Today']);
    });
  });
});
