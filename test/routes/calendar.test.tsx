import { act } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { EMPTY_HISTORY } from '@/domain/defaults';
import { buildDayLog, buildSnapshot } from '@test/builders';
import {
  advanceTime,
  advanceToMidnight,
  getPathname,
  pressControl,
  renderApp,
  screen,
} from '@test/render-app';
import { getDayCell, renderRoute } from '@test/route-helpers';
import { createTestServices } from '@test/test-services';

async function swipeGrid(translationX: number, finalState: State = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX },
    ]),
  );
  await advanceTime();
}

/** The heading abbreviates the month on a narrow screen, so the first cell identifies it. */
function expectMonth(monthName: string) {
  expect(getDayCell(`1 ${monthName}`)).toBeOnTheScreen();
}

describe('changing month', () => {
  it.each([
    { translationX: -120, monthName: 'February' },
    { translationX: 120, monthName: 'December' },
    { translationX: -20, monthName: 'January' },
  ])('shows $monthName after a swipe of $translationX', async ({ translationX, monthName }) => {
    await renderRoute('/calendar');

    await swipeGrid(translationX);

    expectMonth(monthName);
  });

  it('stays on the month when the system cancels the swipe', async () => {
    await renderRoute('/calendar');

    await swipeGrid(-120, State.CANCELLED);

    expectMonth('January');
  });

  it('returns to the current month on "Back to today"', async () => {
    await renderRoute('/calendar');
    await pressControl('Previous month');
    expectMonth('December');

    await pressControl('Back to today');

    expectMonth('January');
    expect(screen.queryByText('Back to today')).toBeNull();
  });

  it('ends at the last projected month', async () => {
    await renderRoute('/calendar');
    await pressControl('Go to month');
    await pressControl('May 2027', 'radio');

    await swipeGrid(-120);

    expectMonth('May');
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  it('loads the logs of a month that is over a year old', async () => {
    await renderRoute('/calendar', { dayLogs: [buildDayLog('2025-03-04', { flow: 'heavy' })] });

    await pressControl('Go to month');
    await pressControl('Decrease year');
    await pressControl('Decrease year');
    await pressControl('March 2025', 'radio');

    expect(getDayCell('4 March')).toHaveAccessibleName(/heavy flow/);
  });

  it('follows the date into a new month at midnight', async () => {
    await renderRoute('/calendar');

    await advanceToMidnight('2027-02-01');

    expect(getDayCell('1 February')).toHaveAccessibleName(/today/);
  });
});

it.each([
  { firstWeekday: 1, expectedInitials: 'MTWTFSS' },
  { firstWeekday: 7, expectedInitials: 'SMTWTFS' },
])('starts the week on ISO weekday $firstWeekday', async ({ firstWeekday, expectedInitials }) => {
  const services = createTestServices();
  services.region.firstWeekday = firstWeekday;

  await renderApp({ url: '/calendar', services, records: buildSnapshot() });

  const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true }).slice(0, 7);
  expect(initials.map(({ props }) => props.children).join('')).toBe(expectedInitials);
});

describe('marks', () => {
  it('describes the logged days', async () => {
    await renderRoute('/calendar', {
      dayLogs: [
        buildDayLog('2027-01-02', { flow: 'heavy' }),
        buildDayLog('2027-01-07', { anomaly: true }),
      ],
    });

    expect(getDayCell('2 January')).toHaveAccessibleName(/menstrual phase, rating B, heavy flow$/);
    expect(getDayCell('7 January')).toHaveAccessibleName(/logged, marked unusual$/);
  });

  it('describes the estimated days', async () => {
    await renderRoute('/calendar');

    expect(getDayCell('14 January')).toHaveAccessibleName(
      /rating S, fertile estimate, not for contraception$/,
    );
    expect(getDayCell('29 January')).toHaveAccessibleName(/predicted period$/);
  });

  it('labels the fertile estimate "not for contraception" in the legend', async () => {
    await renderRoute('/calendar');

    expect(screen.getByText('Fertile estimate, not for contraception')).toBeOnTheScreen();
  });

  it('shows no rating and says how to begin without a cycle', async () => {
    await renderRoute('/calendar', { history: EMPTY_HISTORY });

    expect(getDayCell('11 January')).toHaveAccessibleName('Monday 11 January, today');
    expect(screen.getByText('Log your last period to begin')).toBeOnTheScreen();
  });
});

it('keeps its month while a day is opened and closed', async () => {
  await renderRoute('/calendar');
  await pressControl('Previous month');

  await pressControl(/^Thursday 10 December/);
  expect(getPathname()).toBe('/log/2026-12-10');
  await pressControl('Close');

  expectMonth('December');
});

it('opens Forecast from the peak window card', async () => {
  await renderRoute('/calendar');

  await pressControl(/^Peak window/);

  expect(getPathname()).toBe('/forecast');
});
