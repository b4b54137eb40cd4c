import { RefreshControl } from 'react-native';

import { listDates } from '@/domain/dates';
import {
  buildHistory,
  buildHrvBaseline,
  buildSample,
  buildSnapshot,
  CURRENT_DATE,
} from '@test/builders';
import { advanceTime, getPathname, pressControl, renderApp, screen } from '@test/render-app';
import {
  HEALTH_CONNECTED,
  pullToRefresh,
  renderRoute,
  renderWithHealthSamples,
  setHealthSamples,
} from '@test/route-helpers';
import { createTestServices } from '@test/test-services';

const buildHrvSamples = (todayMs: number) => [
  ...buildHrvBaseline(CURRENT_DATE, 50, 8),
  buildSample(CURRENT_DATE, 'hrv_ms', todayMs),
];

describe('biometrics', () => {
  it('compares HRV with the baseline', async () => {
    await renderWithHealthSamples('/', buildHrvSamples(58));

    expect(screen.getByRole('button', { name: 'HRV, 58 ms, 8 above usual' })).toBeOnTheScreen();
    expect(screen.queryByText('Phase-only estimate')).toBeNull();
  });

  it('says that sync is off when earlier samples exist and none can arrive', async () => {
    await renderRoute('/', { samples: buildHrvSamples(58).slice(0, -1) });

    expect(screen.getByText('Health sync is off. Turn it on in Settings.')).toBeOnTheScreen();
  });

  it('shows baseline progress before 7 samples', async () => {
    await renderWithHealthSamples('/', buildHrvSamples(58).slice(-4));

    expect(screen.getByText('4 of 7 days')).toBeOnTheScreen();
  });

  it('shows total, deep and REM sleep', async () => {
    await renderWithHealthSamples('/', [
      buildSample(CURRENT_DATE, 'sleep_total_min', 424),
      buildSample(CURRENT_DATE, 'sleep_deep_min', 55),
      buildSample(CURRENT_DATE, 'sleep_rem_min', 96),
    ]);

    expect(screen.getByLabelText('Sleep, 7h 04, Deep 55m, REM 1h 36')).toBeOnTheScreen();
  });

  it.each([
    { unit: 'celsius', expectedLabel: 'Temp, +0.5 °C, From baseline' },
    { unit: 'fahrenheit', expectedLabel: 'Temp, +0.9 °F, From baseline' },
  ] as const)('shows the temperature deviation in $unit', async ({ unit, expectedLabel }) => {
    const services = createTestServices();
    services.region.temperatureUnit = unit;
    const calibrationDates = listDates({ startDate: '2027-01-04', endDate: '2027-01-10' });
    setHealthSamples(services, [
      ...calibrationDates.map((date) => buildSample(date, 'temp_c', 35)),
      buildSample(CURRENT_DATE, 'temp_c', 35.5),
      buildSample(CURRENT_DATE, 'hrv_ms', 50),
    ]);

    await renderApp({ services, records: buildSnapshot(), device: HEALTH_CONNECTED });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('explains HRV when its card is pressed', async () => {
    await renderWithHealthSamples('/', buildHrvSamples(58));

    await pressControl(/^HRV, /);

    expect(screen.getByText(/^Heart rate variability \(HRV\) is/)).toBeOnTheScreen();
  });

  it('lists HRV and short sleep in the breakdown', async () => {
    await renderWithHealthSamples('/', [
      ...buildHrvSamples(58),
      buildSample(CURRENT_DATE, 'sleep_total_min', 300),
    ]);

    await pressControl('Why A?');

    expect(screen.getByText('HRV above your usual')).toBeOnTheScreen();
    expect(screen.getByText('Under 6 hours of sleep')).toBeOnTheScreen();
  });

  it("tells a watch user that today's data has not arrived", async () => {
    await renderWithHealthSamples('/', buildHrvBaseline(CURRENT_DATE));

    expect(screen.getByText('Phase-only estimate')).toBeOnTheScreen();
    expect(screen.getByText("Today's watch data hasn't arrived yet.")).toBeOnTheScreen();
  });
});

describe('Quiet Mode', () => {
  it('offers Breathing', async () => {
    await renderWithHealthSamples('/', buildHrvSamples(40));

    await pressControl('Start 4-7-8 breathing');

    expect(getPathname()).toBe('/breathing');
  });

  it('does not mention the next period in the follicular phase', async () => {
    await renderWithHealthSamples('/', buildHrvSamples(40));

    expect(screen.getByText(/below your usual 42–58/)).not.toHaveTextContent(/before a period/);
  });

  it('adds that HRV often dips in the luteal phase', async () => {
    await renderWithHealthSamples('/', buildHrvSamples(40), {
      history: buildHistory('2026-12-19'),
    });

    expect(screen.getByText(/HRV often dips before a period/)).toBeOnTheScreen();
  });
});

describe('sync', () => {
  it('reads new samples on pull to refresh', async () => {
    const { services } = await renderWithHealthSamples('/', []);
    setHealthSamples(services, [buildSample(CURRENT_DATE, 'hrv_ms', 61)]);

    await pullToRefresh();

    expect(screen.getByRole('button', { name: /^HRV, 61 ms/ })).toBeOnTheScreen();
  });

  it('ends pull to refresh after the 5-second timeout and keeps the stored samples', async () => {
    const { services } = await renderWithHealthSamples('/', buildHrvSamples(58));
    services.healthStore.state.readFailures = { hrv: 'timeout' };

    await pullToRefresh();
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
    await advanceTime(5000);

    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
    expect(screen.getByRole('button', { name: /^HRV, 58 ms/ })).toBeOnTheScreen();
  });

  it('shows Today while the health store has not answered', async () => {
    const services = createTestServices();
    services.healthStore.state.readFailures = { hrv: 'timeout', sleep: 'timeout' };

    await renderApp({ services, records: buildSnapshot(), device: HEALTH_CONNECTED });

    expect(screen.getByRole('img', { name: 'Rating A' })).toBeOnTheScreen();
  });
});

describe('period history offer', () => {
  it.each([
    { answer: 'Bring them in', headline: 'Period in 20 days' },
    { answer: 'No thanks', headline: 'Period in 18 days' },
  ])('closes on "$answer" and then shows "$headline"', async ({ answer, headline }) => {
    const services = createTestServices();
    services.healthStore.state.otherAppPeriodStarts = ['2026-11-02', '2026-12-02'];
    await renderApp({ services, records: buildSnapshot(), device: { isHealthSyncEnabled: true } });
    expect(screen.getByText(/has 2 more periods, from November 2026/)).toBeOnTheScreen();

    await pressControl(answer);

    expect(screen.queryByText('Bring in your period history?')).toBeNull();
    expect(screen.getByText(headline)).toBeOnTheScreen();
  });
});
