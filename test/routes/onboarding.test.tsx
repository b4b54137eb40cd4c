import { act } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { serializeBackup } from '@/import-export/serialize-backup';
import { buildHistory, buildSample, buildSnapshot, CURRENT_DATE } from '@test/builders';
import { buildPickedFile } from '@test/fake-files';
import { pickValue, pressControl, relaunchApp, renderApp, screen } from '@test/render-app';
import { setHealthSamples, simulateFullStorage } from '@test/route-helpers';

async function openCycleStep() {
  const app = await renderApp();
  await pressControl('I understand');
  return app;
}

async function submitLastPeriod(date = '2027-01-01') {
  await pickValue('Last period started', date);
  await pressControl('Continue');
}

it('opens on the disclaimer, also from a link to a screen that needs a profile', async () => {
  await renderApp({ url: '/log/2027-01-11' });

  expect(screen.getByText('Not a medical device')).toBeOnTheScreen();
  expect(screen.getByText('Not for contraception')).toBeOnTheScreen();
});

describe('cycle step', () => {
  it('requires the last period start', async () => {
    await openCycleStep();

    await pressControl('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose the day your last period started.');
  });

  it('rejects a start in the future', async () => {
    await openCycleStep();

    await submitLastPeriod('2027-01-12');

    expect(screen.getByRole('alert')).toHaveTextContent("That date hasn't happened yet.");
  });

  it.each([
    { label: 'Decrease cycle length', pressCount: 7, limit: '21 days' },
    { label: 'Increase cycle length', pressCount: 17, limit: '45 days' },
    { label: 'Decrease period length', pressCount: 3, limit: '2 days' },
    { label: 'Increase period length', pressCount: 5, limit: '10 days' },
  ])('disables "$label" at $limit', async ({ label, pressCount, limit }) => {
    await openCycleStep();

    for (let count = 0; count < pressCount; count++) await pressControl(label);

    expect(screen.getByText(limit)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: label })).toBeDisabled();
  });

  it('saves the answers', async () => {
    const { readRecords } = await openCycleStep();

    await pressControl('Increase cycle length');
    await pressControl('Decrease period length');
    await pressControl('My cycle is irregular', 'switch');
    await submitLastPeriod();
    await pressControl('Skip');

    expect(await readRecords()).toMatchObject({
      profile: { typicalCycleLen: 29, typicalPeriodLen: 4, irregular: true },
      history: { cycles: [{ startDate: '2027-01-01' }] },
    });
  });
});

describe('going back', () => {
  it('keeps the answers', async () => {
    await openCycleStep();
    await pressControl('Increase cycle length');
    await submitLastPeriod();

    await pressControl('Back');

    expect(screen.getByText('Fri 1 Jan')).toBeOnTheScreen();
    expect(screen.getByText('29 days')).toBeOnTheScreen();
  });

  it('returns one step on the hardware back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openCycleStep();
    const [, handleBackPress] = addListener.mock.lastCall ?? [];

    await act(async () => handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });
});

describe('health step', () => {
  it("shows the watch's readings on Today after connecting", async () => {
    const { services } = await openCycleStep();
    setHealthSamples(services, [buildSample(CURRENT_DATE, 'hrv_ms', 52)]);
    await submitLastPeriod();

    await pressControl('Connect Apple Health');

    expect(screen.getByRole('button', { name: /^HRV, 52 ms/ })).toBeOnTheScreen();
  });

  it('requests no access on Skip', async () => {
    const { services } = await openCycleStep();
    const requestAccess = jest.spyOn(services.healthStore, 'requestAccess');
    await submitLastPeriod();

    await pressControl('Skip');

    expect(requestAccess).not.toHaveBeenCalled();
  });

  it.each([
    { accessResult: 'denied', message: /Access wasn't allowed/ },
    { accessResult: 'unavailable', message: /Apple Health isn't available/ },
  ] as const)('explains $accessResult access and still allows Skip', async (expected) => {
    const { services } = await openCycleStep();
    services.healthStore.state.accessResult = expected.accessResult;
    await submitLastPeriod();

    await pressControl('Connect Apple Health');
    expect(screen.getByRole('alert')).toHaveTextContent(expected.message);
    await pressControl('Skip');

    expect(screen.getByText('Phase-only estimate')).toBeOnTheScreen();
  });

  it('keeps the answers for a retry after a failed save', async () => {
    const { services } = await openCycleStep();
    await submitLastPeriod();
    const fullStorage = simulateFullStorage(services);

    await pressControl('Skip');
    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't save your answers/);
    fullStorage.mockRestore();
    await pressControl('Skip');

    expect(screen.getByRole('img', { name: 'Cycle day 11' })).toBeOnTheScreen();
  });
});

it('opens on Today at the next launch', async () => {
  const { services } = await openCycleStep();
  await submitLastPeriod();
  await pressControl('Skip');

  await relaunchApp(services);

  expect(screen.getByRole('img', { name: 'Cycle day 11' })).toBeOnTheScreen();
});

describe('restore', () => {
  it('opens Today with the records of a backup', async () => {
    const { services } = await openCycleStep();
    const snapshot = buildSnapshot({ history: buildHistory('2027-01-08') });
    services.files.pickedFile = buildPickedFile(
      serializeBackup(snapshot, '2027-01-09T10:00:00.000Z'),
    );

    await pressControl('Restore a backup');
    await pressControl('Restore');

    expect(screen.getByRole('img', { name: 'Cycle day 4' })).toBeOnTheScreen();
  });

  it('defers a file that is not a backup until setup is finished', async () => {
    const { services } = await openCycleStep();
    services.files.pickedFile = buildPickedFile('date,period_start,flow\n2026-03-02,yes,medium');

    await pressControl('Restore a backup');

    expect(screen.getByText(/Finish setting up first/)).toBeOnTheScreen();
  });
});
