import { listDates } from '@/domain/dates';
import { buildHistory, buildSample, buildSnapshot, CURRENT_DATE } from '@test/builders';
import { advanceTime, leaveAndReturn, pressControl, renderApp, screen } from '@test/render-app';
import {
  HEALTH_CONNECTED,
  renderRoute,
  renderWithHealthSamples,
  setHealthSamples,
  simulateFullStorage,
} from '@test/route-helpers';
import { createTestServices } from '@test/test-services';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.2.3' } },
}));

const getSwitch = (name: string) => screen.getByRole('switch', { name });

it('has sync, the pause, the reminder and the app lock off by default', async () => {
  await renderRoute('/settings');

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(4);
});

describe('cycle defaults', () => {
  async function increaseCycleLength() {
    const app = await renderRoute('/settings');
    await pressControl('Cycle defaults');
    await pressControl('Increase cycle length');
    return app;
  }

  it('move the prediction', async () => {
    await increaseCycleLength();

    await pressControl('Save');
    expect(screen.getByText('29-day cycle, 5-day period')).toBeOnTheScreen();
    await pressControl('Today', 'tab');

    expect(screen.getByText('Period in 19 days')).toBeOnTheScreen();
  });

  it('are discarded only after a question', async () => {
    await increaseCycleLength();

    await pressControl('Close');
    await pressControl('Discard changes');

    expect(screen.getByText('28-day cycle, 5-day period')).toBeOnTheScreen();
  });

  it('stay in the sheet after a failed save', async () => {
    const { services } = await increaseCycleLength();
    simulateFullStorage(services);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't save that change/);
    expect(screen.getByText('29 days')).toBeOnTheScreen();
  });
});

describe('pause', () => {
  it('starts after a confirmation', async () => {
    await renderRoute('/settings');

    await pressControl('Pause predictions', 'switch');
    expect(getSwitch('Pause predictions')).not.toBeChecked();
    await pressControl('Pause');

    expect(getSwitch('Pause predictions')).toBeChecked();
  });

  it('ends from its switch', async () => {
    const pauseIntervals = [{ startDate: '2027-01-05', endDate: null }];
    await renderRoute('/settings', { history: { ...buildHistory('2027-01-01'), pauseIntervals } });

    await pressControl('Pause predictions', 'switch');

    expect(getSwitch('Pause predictions')).not.toBeChecked();
  });
});

describe('health sync', () => {
  const SYNC_LABEL = 'Sync with Apple Health';
  const todaySample = buildSample(CURRENT_DATE, 'hrv_ms', 50);

  it('syncs at once when it is turned on', async () => {
    const { services } = await renderRoute('/settings');
    setHealthSamples(services, [todaySample]);

    await pressControl(SYNC_LABEL, 'switch');

    expect(
      screen.getByText('Found readings for 1 day. Last synced today at 09:41.'),
    ).toBeOnTheScreen();
  });

  it('stays off and explains why when access is denied', async () => {
    const { services } = await renderRoute('/settings');
    services.healthStore.state.accessResult = 'denied';

    await pressControl(SYNC_LABEL, 'switch');

    expect(getSwitch(SYNC_LABEL)).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/Access wasn't allowed/);
  });

  it('stops reading when it is turned off', async () => {
    const { services } = await renderWithHealthSamples('/settings', []);
    const readSamples = jest.spyOn(services.healthStore, 'readSamples');

    await pressControl(SYNC_LABEL, 'switch');
    await leaveAndReturn();

    expect(screen.queryByText('Sync now')).toBeNull();
    expect(readSamples).not.toHaveBeenCalled();
  });

  it.each([
    { readFailures: {}, message: /^Found readings for 1 day\. Last/ },
    { readFailures: { sleep: 'reject' }, message: /We couldn't read sleep/ },
    {
      readFailures: { hrv: 'timeout', sleep: 'timeout', temperature: 'timeout' },
      message: /Apple Health didn't answer/,
    },
  ] as const)('reports "Sync now" with failures $readFailures', async (expected) => {
    const { services } = await renderWithHealthSamples('/settings', []);
    setHealthSamples(services, [todaySample]);
    services.healthStore.state.readFailures = expected.readFailures;

    await pressControl('Sync now');
    await advanceTime(5000);

    expect(screen.getByText(expected.message)).toBeOnTheScreen();
  });

  it('restarts the temperature calibration after a confirmation', async () => {
    const dates = listDates({ startDate: '2027-01-04', endDate: '2027-01-10' });
    await renderWithHealthSamples(
      '/settings',
      dates.map((date) => buildSample(date, 'temp_c', 35)),
    );
    expect(screen.getByText('Calibrated')).toBeOnTheScreen();

    await pressControl('Recalibrate temperature');
    await pressControl('Recalibrate');

    expect(screen.getByText('Day 0 of 7')).toBeOnTheScreen();
  });

  it('links to the system permissions', async () => {
    const { services } = await renderRoute('/settings');
    const openSettings = jest.spyOn(services.healthStore, 'openSettings');

    await pressControl('Permissions in Apple Health');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('has help for "connected but no data"', async () => {
    await renderWithHealthSamples('/settings', []);

    await pressControl('Connected but no data?');

    expect(screen.getByText(/^In the Health app/)).toBeOnTheScreen();
  });
});

describe('watch', () => {
  it('shows the current status', async () => {
    const { services } = await renderRoute('/settings');
    expect(screen.getByText('Connected')).toBeOnTheScreen();

    services.watchLink.status = 'app_not_installed';
    await leaveAndReturn();

    expect(screen.getByText('Not installed')).toBeOnTheScreen();
  });

  it('explains how to assign the Action button', async () => {
    await renderRoute('/settings');

    await pressControl('Set up the Action button');

    expect(screen.getByText(/open Settings, then Action Button/)).toBeOnTheScreen();
  });

  it('names Health Connect and nothing from Apple on Android', async () => {
    const services = createTestServices();
    services.healthStore.state.name = 'health_connect';

    await renderApp({
      url: '/settings',
      services,
      records: buildSnapshot(),
      device: HEALTH_CONNECTED,
    });

    expect(screen.getByText(/Your watch contributes .* through Health Connect/)).toBeOnTheScreen();
    expect(screen.queryByText(/Apple/)).toBeNull();
  });
});

describe('about', () => {
  it.each([
    { label: 'How scores work', expectedText: 'What the evidence shows' },
    { label: 'Disclaimer', expectedText: 'Not a medical device' },
    { label: 'How your data is kept', expectedText: 'It stays on your phone' },
  ])('opens and closes "$label"', async ({ label, expectedText }) => {
    await renderRoute('/settings');

    await pressControl(label);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await pressControl('Close');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('shows the version', async () => {
    await renderRoute('/settings');

    expect(screen.getByText('1.2.3')).toBeOnTheScreen();
  });
});
