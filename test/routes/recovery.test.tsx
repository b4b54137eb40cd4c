import { serializeBackup } from '@/import-export/serialize-backup';
import { buildDayLog, buildHistory, buildSnapshot } from '@test/builders';
import { buildPickedFile } from '@test/fake-files';
import {
  fillField,
  getPathname,
  leaveAndReturn,
  pressControl,
  renderApp,
  screen,
} from '@test/render-app';
import { renderRoute, renderWithRawValue, simulateFullStorage } from '@test/route-helpers';
import { createTestServices, seedStorage } from '@test/test-services';

const TRUNCATED_JSON = '[{"id":"20';
const WARNING_LABEL = /^Some of your data can't be read/;

function expectToday(cycleDay = 11) {
  expect(screen.getByRole('img', { name: `Cycle day ${cycleDay}` })).toBeOnTheScreen();
}

describe.each([
  { key: 'dayLogs/2027-01', url: '/recovery', description: 'Day logs for January 2027' },
  { key: 'profile', url: '/', description: 'Your cycle defaults' },
])('corrupt $key', ({ key, url, description }) => {
  const renderRecovery = () =>
    renderWithRawValue(url, key, TRUNCATED_JSON, {
      dayLogs: [buildDayLog('2026-12-05', { notes: 'Still readable' })],
    });

  it('names the unreadable part', async () => {
    await renderRecovery();

    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  it.each(['Back up', 'Export CSV'])('shares what is readable on "%s"', async (label) => {
    const { services } = await renderRecovery();

    await pressControl(label);

    expect(services.files.sharedFiles[0]?.text).toContain('Still readable');
    expect(screen.getByText(/^The file leaves out/)).toBeOnTheScreen();
  });

  it('opens Today once the part is set aside', async () => {
    await renderRecovery();

    await pressControl('Carry on without it');
    await pressControl('Set it aside');

    expectToday();
    expect(screen.queryByText(WARNING_LABEL)).toBeNull();
  });

  it('opens Today once a backup is restored', async () => {
    const { services } = await renderRecovery();
    const backup = buildSnapshot({ history: buildHistory('2027-01-08') });
    services.files.pickedFile = buildPickedFile(
      serializeBackup(backup, '2027-01-09T10:00:00.000Z'),
    );

    await pressControl('Restore a backup');
    await pressControl('Replace my data');

    expectToday(4);
  });

  it('opens onboarding once all data is deleted', async () => {
    await renderRecovery();

    await pressControl('Delete all data');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressControl('Delete everything');

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('says so when reading it again fails', async () => {
    await renderRecovery();

    await pressControl('Try reading it again');

    expect(screen.getByRole('alert')).toHaveTextContent(/still can't be read/);
  });
});

it('keeps Today usable with a corrupt month, and links to recovery', async () => {
  await renderWithRawValue('/', 'dayLogs/2027-01', TRUNCATED_JSON);
  expectToday();

  await pressControl(WARNING_LABEL);

  expect(getPathname()).toBe('/recovery');
});

it('opens Today from a link to recovery when all data is readable', async () => {
  await renderRoute('/recovery');

  expectToday();
});

it('asks for an update and leaves the data of a newer version untouched', async () => {
  const { services } = await renderWithRawValue('/', 'profile', '{"schemaVersion":99}');
  const storedValues = new Map(services.storage.values);

  await pressControl('Try again');

  expect(screen.getByText('Update Tidemark to continue')).toBeOnTheScreen();
  expect(services.storage.values).toEqual(storedValues);
});

describe('failing storage', () => {
  async function createSeededServices() {
    const services = createTestServices();
    await seedStorage(services, buildSnapshot());
    return services;
  }

  it('opens Today when it is full', async () => {
    const services = await createSeededServices();
    simulateFullStorage(services);

    await renderApp({ services });

    expectToday();
  });

  it.each([
    { trigger: 'Try again', retryLaunch: () => pressControl('Try again') },
    { trigger: 'foreground', retryLaunch: leaveAndReturn },
  ])('opens Today on $trigger once it answers again', async ({ retryLaunch }) => {
    const services = await createSeededServices();
    const failingSession = jest
      .spyOn(services.repository, 'runSession')
      .mockRejectedValue(new Error('I/O error'));
    await renderApp({ services });
    expect(screen.getByText("We couldn't open your data")).toBeOnTheScreen();

    failingSession.mockRestore();
    await retryLaunch();

    expectToday();
  });
});
