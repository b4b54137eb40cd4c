import { act, fireEvent } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceCalibration } from '@/domain/calibration';
import { addDays, getTrailingRange, listDates } from '@/domain/dates';
import { EMPTY_HISTORY } from '@/domain/defaults';
import { toReadings } from '@dev/fakes/sample-readings';
import {
  buildDayLog,
  buildHistory,
  buildHrvBaseline,
  buildProfile,
  buildSample,
  buildSnapshot,
  CURRENT_DATE,
} from '@test/builders';
import { advanceTime, pressControl, renderApp, screen } from '@test/render-app';
import { createTestServices } from '@test/test-services';

const SYNC_ON = { device: { isHealthSyncEnabled: true } };
const HRV_SAMPLES = [...buildHrvBaseline(CURRENT_DATE), buildSample(CURRENT_DATE, 'hrv_ms', 56)];
const OPEN_PAUSE = { pauseIntervals: [{ startDate: '2027-01-08', endDate: null }] };

function renderInsights(overrides = {}, options = {}) {
  return renderApp({ records: buildSnapshot(overrides), url: '/insights', ...options });
}

function buildHrvSamples(daysAgo) {
  return daysAgo.map((dayCount) => buildSample(addDays(CURRENT_DATE, -dayCount), 'hrv_ms', 50));
}

/** Calibrated at 35.5 °C, with today 0.5 °C above it. */
function buildCalibratedRecords() {
  const dates = listDates(getTrailingRange(CURRENT_DATE, 8));
  const samples = dates.map((date) =>
    buildSample(date, 'temp_c', date === CURRENT_DATE ? 36 : 35.5),
  );
  return {
    samples,
    profile: advanceCalibration(buildProfile(), samples, '2027-01-10T08:00:00.000Z'),
  };
}

const getHrvChart = () => screen.getByRole('adjustable', { name: /^HRV chart/ });

function stepHrvChart(actionName) {
  fireEvent(getHrvChart(), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

describe('HRV chart', () => {
  it('shows the latest reading and the usual range', async () => {
    await renderInsights({ samples: HRV_SAMPLES });

    expect(screen.getByText('56 ms')).toBeOnTheScreen();
    expect(screen.getByText('Your usual range is 42–58')).toBeOnTheScreen();
  });

  it('has a spoken summary', async () => {
    await renderInsights({ samples: HRV_SAMPLES });

    expect(getHrvChart()).toHaveAccessibleName(
      /29 readings in 30 days, from 42 milliseconds to 58 milliseconds/,
    );
  });

  it('shows baseline progress before 7 samples', async () => {
    await renderInsights({ samples: buildHrvSamples([3, 2, 1]) });

    expect(screen.getByText('Learning your usual range: 3 of 7 days')).toBeOnTheScreen();
  });

  it('breaks the line at a missing day', async () => {
    await renderInsights({ samples: buildHrvSamples([4, 3, 1, 0]) });

    expect(screen.getByTestId('chart-line').props.d.match(/M/g)).toHaveLength(2);
  });

  it('draws a reading without a neighbour as a point', async () => {
    await renderInsights({ samples: buildHrvSamples([5, 1, 0]) });

    expect(screen.getAllByTestId('chart-point')).toHaveLength(1);
  });

  it('reads out a tapped day', async () => {
    await renderInsights({ samples: HRV_SAMPLES });

    await fireGesture('HRV tap', [{ x: 0 }]);

    expect(getHrvChart()).toHaveAccessibilityValue({ text: /^No reading, Sun\s13\sDec$/ });
  });

  it('follows a drag', async () => {
    await renderInsights({ samples: HRV_SAMPLES });

    await fireGesture('HRV drag', [{ x: 200 }, { x: 100 }, { x: -20 }]);

    expect(screen.getByText('Sun 13 Dec')).toBeOnTheScreen();
  });

  it('steps to the previous day for a screen reader', async () => {
    await renderInsights({ samples: HRV_SAMPLES });

    stepHrvChart('decrement');

    expect(getHrvChart()).toHaveAccessibilityValue({
      text: /^58 milliseconds, Sun\s10\sJan, Follicular$/,
    });
  });

  it('does not step past today', async () => {
    await renderInsights({ samples: HRV_SAMPLES });

    stepHrvChart('increment');

    expect(getHrvChart()).toHaveAccessibilityValue({ text: /Today/ });
  });

  it('names an anomaly day', async () => {
    await renderInsights({
      samples: HRV_SAMPLES,
      dayLogs: [buildDayLog(CURRENT_DATE, { anomaly: true })],
    });

    expect(screen.getByText('Today · Follicular · Unusual day')).toBeOnTheScreen();
  });

  it('explains HRV', async () => {
    await renderInsights({ samples: HRV_SAMPLES });

    await pressControl('What is HRV?');

    expect(screen.getByText(/timing between your heartbeats/)).toBeOnTheScreen();
  });
});

describe('temperature and sleep', () => {
  it.each([
    ['celsius', '+0.5 °C'],
    ['fahrenheit', '+0.9 °F'],
  ])('shows the deviation in %s', async (temperatureUnit, expectedText) => {
    const services = createTestServices();
    Object.assign(services.region, { temperatureUnit });
    await renderInsights(buildCalibratedRecords(), { services });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('explains a watch without a temperature sensor', async () => {
    await renderInsights({ samples: HRV_SAMPLES });

    expect(screen.getByText(/Only some watches have the sensor/)).toBeOnTheScreen();
  });

  it('splits a night into its stages', async () => {
    await renderInsights({
      samples: [
        buildSample(CURRENT_DATE, 'sleep_deep_min', 70),
        buildSample(CURRENT_DATE, 'sleep_rem_min', 100),
        buildSample(CURRENT_DATE, 'sleep_total_min', 444),
      ],
    });

    for (const expectedText of ['7h 24', 'Deep 1h 10', 'REM 1h 40', 'Other 4h 34']) {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  });

  it('shows only the time asleep for a watch without stages', async () => {
    await renderInsights({ samples: [buildSample(CURRENT_DATE, 'sleep_total_min', 444)] });

    expect(screen.getByText('Asleep 7h 24')).toBeOnTheScreen();
    expect(screen.queryByText(/^Deep/)).toBeNull();
  });
});

describe('health states', () => {
  it('opens on the cycle history without a watch', async () => {
    await renderInsights();

    expect(screen.getByRole('heading', { name: 'Cycle history' })).toBeOnTheScreen();
  });

  it('shows the charts after connecting the health store', async () => {
    const { services } = await renderInsights();
    services.healthStore.state.readings = toReadings(HRV_SAMPLES, 'UTC');

    await pressControl('Body', 'radio');
    await pressControl('Connect Apple Health');

    expect(getHrvChart()).toBeOnTheScreen();
  });

  it('says so when the connected health store has no data', async () => {
    await renderInsights({}, SYNC_ON);

    await pressControl('Body', 'radio');

    expect(
      screen.getByRole('heading', { name: 'Connected, but no readings yet' }),
    ).toBeOnTheScreen();
  });

  it('syncs on pull to refresh', async () => {
    const { services } = await renderInsights({ samples: HRV_SAMPLES }, SYNC_ON);
    services.healthStore.state.readings = toReadings(
      [buildSample(CURRENT_DATE, 'hrv_ms', 61)],
      'UTC',
    );

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expect(screen.getByText('61 ms')).toBeOnTheScreen();
  });

  it('charts a paused day without a phase', async () => {
    await renderInsights({
      samples: HRV_SAMPLES,
      history: { ...buildHistory('2027-01-01'), ...OPEN_PAUSE },
    });

    expect(getHrvChart()).toHaveAccessibilityValue({ text: '56 milliseconds, Today' });
  });
});

describe('cycle history', () => {
  it('asks for a period when there is no cycle', async () => {
    await renderInsights({ history: EMPTY_HISTORY });

    expect(screen.getByRole('button', { name: 'Log a period' })).toBeOnTheScreen();
  });

  it('lists each cycle with its length and period length', async () => {
    await renderInsights({ history: buildHistory('2027-01-01', [28]) });

    expect(
      screen.getByRole('button', { name: '4 Dec 2026, 28 days, Period about 5 days' }),
    ).toBeOnTheScreen();
  });

  it('leaves an excluded cycle out of the usual length', async () => {
    await renderInsights({ history: buildHistory('2027-01-01', [28, 40]) });

    await pressControl(/40 days/);
    await pressControl('Use in predictions', 'switch');
    await pressControl('Close');

    expect(screen.getByText('Left out by you')).toBeOnTheScreen();
    expect(screen.getByText('About 28 days so far')).toBeOnTheScreen();
  });

  it('includes an excluded cycle again', async () => {
    const history = buildHistory('2027-01-01', [40]);
    history.cycles[0].isExcluded = true;
    const { readRecords } = await renderInsights({ history });

    await pressControl(/Left out by you/);
    await pressControl('Use in predictions', 'switch');

    expect((await readRecords()).history.cycles[0].isExcluded).toBe(false);
  });

  it.each([
    ['under 15 days', buildHistory('2027-01-01', [14])],
    ['over 90 days', buildHistory('2027-01-01', [91])],
    ['overlaps a pause', { ...buildHistory('2027-01-01'), ...OPEN_PAUSE }],
  ])('explains the automatic exclusion "%s" and offers no switch', async (reason, history) => {
    await renderInsights({ history });

    await pressControl(new RegExp(`Left out: ${reason}`));

    expect(screen.getByText(/left out automatically/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('lists only the newest five cycles at first', async () => {
    await renderInsights({ history: buildHistory('2027-01-01', Array(130).fill(28)) });

    expect(screen.getAllByRole('button', { name: /Period about/ })).toHaveLength(5);
  });

  it('loads the logs of earlier cycles on demand', async () => {
    const history = buildHistory('2027-01-01', Array(15).fill(28));
    const sixthDay = addDays(history.cycles[0].startDate, 5);
    await renderInsights({ history, dayLogs: [buildDayLog(sixthDay, { flow: 'light' })] });

    await pressControl('Show earlier cycles');

    expect(screen.getByText('Period about 6 days')).toBeOnTheScreen();
  });
});
