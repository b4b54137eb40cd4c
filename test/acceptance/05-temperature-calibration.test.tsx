import { addDays, getTrailingRange, listDates } from '@/domain/dates';
import { toReadings } from '@dev/fakes/sample-readings';
import { buildSample, buildSnapshot, CURRENT_DATE } from '@test/builders';
import { renderApp, screen, setAppState } from '@test/render-app';
import { createTestServices } from '@test/test-services';

function buildReadings(lastDate, nightCount) {
  const dates = listDates(getTrailingRange(lastDate, nightCount));
  return toReadings(
    dates.map((date) => buildSample(date, 'temp_c', 35.6)),
    'UTC',
  );
}

function renderAfterFiveNights() {
  const services = createTestServices();
  services.healthStore.state.readings = buildReadings(CURRENT_DATE, 5);
  return renderApp({
    services,
    records: buildSnapshot(),
    device: { isHealthSyncEnabled: true },
    url: '/insights',
  });
}

it('shows "Day 5 of 7" and no deviation after 5 days of temperature samples', async () => {
  await renderAfterFiveNights();

  expect(screen.getByText('Day 5 of 7')).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable', { name: /^Wrist temperature/ })).toBeNull();
  expect(screen.queryByText(/°C/)).toBeNull();
});

it('shows the deviation line after 7 days of temperature samples', async () => {
  const { services } = await renderAfterFiveNights();
  const seventhDate = addDays(CURRENT_DATE, 2);

  await setAppState('background');
  jest.setSystemTime(Date.parse(`${seventhDate}T09:00:00Z`));
  services.healthStore.state.readings = buildReadings(seventhDate, 7);
  await setAppState('active');

  expect(
    screen.getByRole('adjustable', { name: /^Wrist temperature chart, 7 readings/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/of 7$/)).toBeNull();
});
