import { act } from 'expo-router/testing-library';

import { MAX_IMPORT_FILE_BYTES } from '@/import-export/import-failures';
import { serializeBackup } from '@/import-export/serialize-backup';
import { buildDayLog, buildHistory, buildSnapshot } from '@test/builders';
import { buildPickedFile } from '@test/fake-files';
import { advanceTime, fillField, pickValue, pressControl, screen } from '@test/render-app';
import { renderRoute, simulateFullStorage } from '@test/route-helpers';

const CSV_TEXT = [
  'date,period_start,flow,notes',
  '2026-11-02,yes,medium,',
  '2026-12-02,yes,heavy,From the file',
].join('\n');

const dayLogs = [buildDayLog('2027-01-02', { flow: 'heavy', notes: 'Long day' })];

async function previewFile(text: string, records = {}) {
  const app = await renderRoute('/settings', records);
  app.services.files.pickedFile = buildPickedFile(text);
  await pressControl('Import data');
  return app;
}

describe('export', () => {
  it('shares a CSV with the logs', async () => {
    const { services } = await renderRoute('/settings', { dayLogs });

    await pressControl('Export CSV');

    expect(services.files.sharedFiles).toMatchObject([
      { name: 'tidemark-2027-01-11.csv', text: expect.stringContaining('Long day') },
    ]);
  });

  it('shares a backup and shows its date', async () => {
    const { services } = await renderRoute('/settings', { dayLogs });
    expect(screen.getByText(/^No backup yet\. The file is not encrypted/)).toBeOnTheScreen();

    await pressControl('Back up');

    expect(services.files.sharedFiles).toMatchObject([{ name: 'tidemark-backup-2027-01-11.json' }]);
    expect(screen.getByText(/^Last backup 11 Jan 2027\./)).toBeOnTheScreen();
  });

  it('reports a backup that could not be shared, and does not count it', async () => {
    const { services } = await renderRoute('/settings');
    jest.spyOn(services.files, 'shareFile').mockRejectedValue(new Error('disk is full'));

    await pressControl('Back up');

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't make the file/);
    expect(screen.getByText(/^No backup yet/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('previews the format and the dates, and writes nothing when it is closed', async () => {
    const { readRecords } = await previewFile(CSV_TEXT);

    expect(screen.getByText('Tidemark CSV')).toBeOnTheScreen();
    expect(screen.getByText('2 Nov 2026 to 2 Dec 2026')).toBeOnTheScreen();
    await pressControl('Close');

    expect(await readRecords()).toEqual(buildSnapshot());
  });

  it('adds the periods and moves the prediction', async () => {
    await previewFile(CSV_TEXT);

    await pressControl('Import');
    expect(screen.getByText('Added 2 periods and 2 days.')).toBeOnTheScreen();
    await pressControl('Done');
    await pressControl('Today', 'tab');

    expect(screen.getByText('Period in 20 days')).toBeOnTheScreen();
  });

  it('says that an existing day is kept', async () => {
    await previewFile(CSV_TEXT, { dayLogs: [buildDayLog('2026-12-02', { mood: 4 })] });

    expect(screen.getByText('1 already here, kept as you logged them')).toBeOnTheScreen();
  });

  it('has nothing to add from the same file again', async () => {
    await previewFile(CSV_TEXT);
    await pressControl('Import');
    await pressControl('Done');

    await pressControl('Import data');

    expect(screen.getByText('There is nothing new to add from this file.')).toBeOnTheScreen();
  });

  it('lists skipped rows with number and reason, 10 at first', async () => {
    await previewFile(CSV_TEXT + '\nsoon,,light,'.repeat(12));
    expect(screen.getByText('12 rows skipped')).toBeOnTheScreen();
    expect(screen.getByText(/^Row 4: .*date/i)).toBeOnTheScreen();
    expect(screen.getAllByText(/^Row \d+: /)).toHaveLength(10);

    await pressControl('Show more skipped rows');

    expect(screen.getAllByText(/^Row \d+: /)).toHaveLength(12);
  });

  it('shows progress and cannot be closed while it writes', async () => {
    const { services } = await previewFile(CSV_TEXT);
    let resolveWrite = () => {};
    jest
      .spyOn(services.storage, 'setItem')
      .mockReturnValueOnce(new Promise((resolve) => (resolveWrite = resolve)));

    await pressControl('Import');

    expect(screen.getByRole('progressbar', { name: 'Import progress' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    await act(async () => resolveWrite());
    await advanceTime();
  });

  it('offers a retry after a failed write', async () => {
    const { services } = await previewFile(CSV_TEXT);
    const fullStorage = simulateFullStorage(services);

    await pressControl('Import');
    expect(screen.getByRole('alert')).toHaveTextContent(/The import didn't finish/);
    fullStorage.mockRestore();
    await pressControl('Import');

    expect(screen.getByText('Added 2 periods and 2 days.')).toBeOnTheScreen();
  });

  it('shows nothing when the picker is cancelled', async () => {
    await renderRoute('/settings');

    await pressControl('Import data');

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('rejected file', () => {
  it.each([
    { cause: 'an archive', text: 'PK\u0003\u0004data', message: /compressed archive\. Unzip/ },
    { cause: 'an unknown file', text: 'Shopping list', message: /don't recognise this file/ },
    { cause: 'a truncated file', text: '{"format":"tidemark-ba', message: /incomplete or damaged/ },
    {
      cause: 'ambiguous dates',
      text: 'date,period_start,flow\n01/02/2026,yes,light\n03/04/2026,yes,light',
      message: /dates in this file are ambiguous/,
    },
  ])('names the cause for $cause', async ({ text, message }) => {
    await previewFile(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('does not read a file over 20 MB', async () => {
    const { services } = await renderRoute('/settings');
    const readText = jest.fn();
    services.files.pickedFile = buildPickedFile('', {
      sizeBytes: MAX_IMPORT_FILE_BYTES + 1,
      readText,
    });

    await pressControl('Import data');

    expect(screen.getByText(/the limit is 20 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  it('reports a picker that fails', async () => {
    const { services } = await renderRoute('/settings');
    jest.spyOn(services.files, 'pickFile').mockRejectedValue(new Error('provider is offline'));

    await pressControl('Import data');

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't open that file/);
  });
});

it('replaces the records with a backup only after the confirmation', async () => {
  const backup = buildSnapshot({ history: buildHistory('2027-01-08') });
  const { readRecords } = await previewFile(serializeBackup(backup, '2027-01-09T10:00:00.000Z'), {
    dayLogs,
  });
  expect(screen.getByText(/^Restoring replaces everything/)).toBeOnTheScreen();
  expect((await readRecords()).dayLogs).toEqual(dayLogs);

  await pressControl('Replace my data');

  expect(screen.getByText('Your backup is restored.')).toBeOnTheScreen();
  expect(await readRecords()).toEqual(backup);
});

describe('delete all', () => {
  async function confirmDeletion() {
    await pressControl('Delete all data');
    await fillField('Type DELETE to confirm', 'delete');
    await pressControl('Delete everything');
  }

  it('is disabled until the whole word is typed', async () => {
    await renderRoute('/settings');

    await pressControl('Delete all data');
    await fillField('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('reports a failure', async () => {
    const { services } = await renderRoute('/settings');
    simulateFullStorage(services);
    jest.spyOn(services.storage, 'removeItem').mockRejectedValue(new Error('I/O error'));
    jest.spyOn(services.storage, 'multiRemove').mockRejectedValue(new Error('I/O error'));

    await confirmDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't delete everything/);
  });

  it('leads through onboarding to Today, not back to Settings', async () => {
    await renderRoute('/settings');
    await confirmDeletion();

    await pressControl('I understand');
    await pickValue('Last period started', '2027-01-09');
    await pressControl('Continue');
    await pressControl('Skip');

    expect(screen.getByRole('img', { name: 'Cycle day 3' })).toBeOnTheScreen();
  });
});
