import { EMPTY_HISTORY } from '@/domain/defaults';
import { SCENARIOS } from '@dev/scenarios';
import {
  buildHistory,
  buildHrvBaseline,
  buildSample,
  buildSnapshot,
  CURRENT_DATE,
} from '@test/builders';
import { pickValue, pressControl, renderApp, screen } from '@test/render-app';

const REGULAR_HISTORY = buildHistory('2027-01-01', Array(6).fill(28));

function renderBestDay(overrides = {}) {
  return renderApp({
    records: buildSnapshot({ history: REGULAR_HISTORY, ...overrides }),
    url: '/best-day',
  });
}

async function pickRange(startDate, endDate) {
  await pickValue('From', startDate);
  await pickValue('Until', endDate);
}

it('opens from Forecast', async () => {
  await renderApp({ records: buildSnapshot(), url: '/forecast' });

  await pressControl('Find my best day');

  expect(screen.getByRole('heading', { name: 'Find my best day' })).toBeOnTheScreen();
});

it('gives the reason for the chosen kind of work', async () => {
  await renderBestDay();
  await pickValue('Until', '2027-01-20');

  await pressControl('Presentation', 'radio');

  expect(
    screen.getByText(
      'In or next to your ovulatory phase, when the communication estimate is at its highest.',
    ),
  ).toBeOnTheScreen();
});

it('offers three windows over 90 days', async () => {
  await renderBestDay();

  await pickValue('Until', '2027-04-10');

  expect(screen.getAllByText(/^(Best estimate|Also good)$/)).toHaveLength(3);
});

it.each([
  ['2027-01-11', '2027-01-17', 'High confidence in timing'],
  ['2027-04-05', '2027-04-10', 'Medium confidence in timing'],
])('rates the window from %s to %s with "%s"', async (startDate, endDate, expectedText) => {
  await renderBestDay();

  await pickRange(startDate, endDate);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('explains a range that has no weekday', async () => {
  await renderBestDay();

  await pickRange('2027-01-16', '2027-01-17');

  expect(screen.getByText('These dates fall on a weekend')).toBeOnTheScreen();
});

it('offers a weekend day when "Weekdays only" is off', async () => {
  await renderBestDay();
  await pickRange('2027-01-16', '2027-01-16');

  await pressControl('Weekdays only', 'switch');

  expect(screen.getByText('Best estimate')).toBeOnTheScreen();
});

it('moves the end date when the start date passes it', async () => {
  await renderBestDay();

  await pickValue('From', '2027-03-01');

  expect(screen.getByRole('button', { name: 'Until, Mon 1 Mar' })).toBeOnTheScreen();
});

it('does not offer a Quiet Mode day', async () => {
  await renderBestDay({
    samples: [...buildHrvBaseline(CURRENT_DATE), buildSample(CURRENT_DATE, 'hrv_ms', 40)],
  });

  await pickValue('Until', CURRENT_DATE);

  expect(screen.getByText('Today is in Quiet Mode')).toBeOnTheScreen();
});

it('adds the window that logged energy favours, with its reason', async () => {
  await renderBestDay(SCENARIOS['energy-disagreement'](CURRENT_DATE).records);

  expect(screen.getByText('From your logs')).toBeOnTheScreen();
  expect(screen.getByText(/You logged lower energy in your ovulatory phase/)).toBeOnTheScreen();
});

it('says that the timing is rough with fewer than 3 cycles', async () => {
  await renderBestDay({ history: buildHistory('2027-01-01') });

  expect(screen.getByText(/rough estimate until you have logged 3 full cycles/)).toBeOnTheScreen();
});

it('asks for a period when there is no cycle', async () => {
  await renderBestDay({ history: EMPTY_HISTORY });

  expect(screen.getByRole('heading', { name: 'Log your last period to begin' })).toBeOnTheScreen();
});

it('offers no search during a pause', async () => {
  await renderBestDay({
    history: { ...REGULAR_HISTORY, pauseIntervals: [{ startDate: '2027-01-08', endDate: null }] },
  });

  expect(screen.getByRole('heading', { name: 'Predictions are paused' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Deep work' })).toBeNull();
});
