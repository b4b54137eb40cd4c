import { buildDayLog } from '@test/builders';
import { createSeededServices, launchStore } from '@test/test-store';

import { exportBackup, exportCsv } from './export-data';
import { selectDeviceSettings, selectUnreadableKeys } from './selectors';

let services;
let store;

const getLastBackupAt = () => selectDeviceSettings(store.getState()).lastBackupAt;

beforeEach(async () => {
  services = await createSeededServices({
    dayLogs: [
      buildDayLog('2024-03-01', { notes: 'Old note' }),
      buildDayLog('2027-01-05', { notes: 'New note' }),
    ],
  });
  store = await launchStore(services);
});

describe.each([
  ['exportCsv', exportCsv, { name: 'tidemark-2027-01-11.csv', mimeType: 'text/csv' }],
  [
    'exportBackup',
    exportBackup,
    { name: 'tidemark-backup-2027-01-11.json', mimeType: 'application/json' },
  ],
])('%s', (_name, createThunk, expectedFile) => {
  it('shares a dated file that includes the months that are not in memory', async () => {
    expect(await store.dispatch(createThunk())).toBe('complete');
    expect(services.files.sharedFiles).toEqual([
      { ...expectedFile, text: expect.stringContaining('Old note') },
    ]);
  });

  it('shares what is readable when a month is not', async () => {
    services.storage.values.set('dayLogs/2024-03', '{');
    expect(await store.dispatch(createThunk())).toBe('partial');
    expect(services.files.sharedFiles[0].text).toContain('New note');
  });

  it('reports an unreadable month for recovery', async () => {
    services.storage.values.set('dayLogs/2024-03', '{');
    await store.dispatch(createThunk());
    expect(selectUnreadableKeys(store.getState())).toEqual(['dayLogs/2024-03']);
  });

  it('is complete when only the device settings are unreadable', async () => {
    services.storage.values.set('device', '{');
    expect(await store.dispatch(createThunk())).toBe('complete');
  });
});

describe('lastBackupAt', () => {
  it('is set by a complete backup', async () => {
    await store.dispatch(exportBackup());
    expect(getLastBackupAt()).toBe('2027-01-11T09:41:00.000Z');
  });

  it('is not set by a partial backup', async () => {
    services.storage.values.set('dayLogs/2024-03', '{');
    await store.dispatch(exportBackup());
    expect(getLastBackupAt()).toBeNull();
  });

  it('is not set when sharing fails', async () => {
    jest.spyOn(services.files, 'shareFile').mockRejectedValue(new Error('Disk full'));
    await expect(store.dispatch(exportBackup())).rejects.toThrow('Disk full');
    expect(getLastBackupAt()).toBeNull();
  });
});
