import { EMPTY_HISTORY } from '@/domain/defaults';
import { buildDayLog, buildHistory, buildProfile, CURRENT_DATE } from '@test/builders';
import {
  advanceToMidnight,
  getPathname,
  pickValue,
  pressControl,
  screen,
  setAppState,
} from '@test/render-app';
import { REGULAR_LENGTHS, renderRoute, simulateFullStorage } from '@test/route-helpers';

describe('prediction', () => {
  it('shows the date with its likely range after three cycles', async () => {
    await renderRoute('/', { history: buildHistory('2027-01-01', REGULAR_LENGTHS) });

    expect(screen.getByText('Around Fri 29 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Likely 26 Jan to 1 Feb')).toBeOnTheScreen();
  });

  it('shows a range as the headline for an irregular cycle', async () => {
    await renderRoute('/', { profile: buildProfile({ irregular: true }) });

    expect(screen.getByText('Period likely 25 Jan to 2 Feb')).toBeOnTheScreen();
    expect(screen.getByText('In 14 to 22 days')).toBeOnTheScreen();
  });

  it.each([
    { startDate: '2026-12-15', headline: 'Period tomorrow' },
    { startDate: '2026-12-14', headline: 'Period expected today' },
    { startDate: '2026-12-13', headline: '1 day later than predicted' },
  ])('says "$headline" without a range', async ({ startDate, headline }) => {
    await renderRoute('/', { history: buildHistory(startDate) });

    expect(screen.getByText(headline)).toBeOnTheScreen();
  });

  it('says "any day now" inside the range, without the date that has passed', async () => {
    await renderRoute('/', { history: buildHistory('2026-12-13', REGULAR_LENGTHS) });

    expect(screen.getByText('Period any day now')).toBeOnTheScreen();
    expect(screen.queryByText(/10 Jan/)).toBeNull();
  });

  it('keeps counting in the luteal phase when the period is late', async () => {
    await renderRoute('/', { history: buildHistory('2026-12-08', REGULAR_LENGTHS) });

    expect(screen.getByText('6 days later than predicted')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Cycle day 35' })).toBeOnTheScreen();
    expect(screen.getByText('Luteal')).toBeOnTheScreen();
  });
});

describe('expected start', () => {
  const history = { ...buildHistory('2026-12-17'), expectedStartDate: CURRENT_DATE };

  it('starts a cycle on "Yes, it started"', async () => {
    await renderRoute('/', { history });

    await pressControl('Yes, it started');

    expect(screen.getByRole('img', { name: 'Cycle day 1' })).toBeOnTheScreen();
    expect(screen.queryByText('Did your period start today?')).toBeNull();
  });

  it('returns to the predicted date on "Not yet"', async () => {
    await renderRoute('/', { history });

    await pressControl('Not yet');

    expect(screen.getByText('Period in 3 days')).toBeOnTheScreen();
  });

  it('shows a failed save beside the question', async () => {
    const { services } = await renderRoute('/', { history });
    simulateFullStorage(services);

    await pressControl('Yes, it started');

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't save that change/);
    expect(screen.getByText('Did your period start today?')).toBeOnTheScreen();
  });
});

describe('missed log', () => {
  const history = buildHistory('2027-01-01', [28, 28, 28, 56]);
  const QUESTION = 'Did a period go unlogged?';

  it('adds the missing period in the middle of the long cycle', async () => {
    const { readRecords } = await renderRoute('/', { history });

    await pressControl('Add the missing period');
    await pressControl('Save period');

    expect(screen.queryByText(QUESTION)).toBeNull();
    expect((await readRecords()).history.cycles.at(-2)?.startDate).toBe('2026-12-04');
  });

  it.each([
    { answer: 'Leave it out', headline: 'Period in 18 days' },
    { answer: 'Keep it', headline: /^Period likely/ },
  ])('closes the question on "$answer" and predicts accordingly', async ({ answer, headline }) => {
    await renderRoute('/', { history });

    await pressControl(answer);

    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(screen.getByText(headline)).toBeOnTheScreen();
  });
});

describe('without an estimate', () => {
  it('begins from the empty state with one start date', async () => {
    await renderRoute('/', { history: EMPTY_HISTORY });
    expect(screen.getByText('Log your last period to begin')).toBeOnTheScreen();

    await pressControl('Log a period');
    await pickValue('First day', '2027-01-05');
    await pressControl('Save period');

    expect(screen.getByRole('img', { name: 'Cycle day 7' })).toBeOnTheScreen();
  });

  it('offers to pause after cycle day 90', async () => {
    await renderRoute('/', { history: buildHistory('2026-10-13') });
    expect(screen.getByText('No period logged in over 90 days')).toBeOnTheScreen();

    await pressControl('Pause predictions');
    await pressControl('Pause');

    expect(screen.getByText('Predictions are paused')).toBeOnTheScreen();
  });

  it('keeps logging and breathing while paused, without a rating or actions', async () => {
    const pauseIntervals = [{ startDate: '2027-01-05', endDate: null }];
    await renderRoute('/', { history: { ...buildHistory('2027-01-01'), pauseIntervals } });

    expect(screen.getByRole('button', { name: 'Log today' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^4-7-8 breathing/ })).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Rating/ })).toBeNull();
    expect(screen.queryByText('Three for today')).toBeNull();
  });

  it('waits for the next period after a pause has ended', async () => {
    const pauseIntervals = [{ startDate: '2026-03-01', endDate: '2027-01-05' }];
    await renderRoute('/', { history: { ...buildHistory('2026-02-01'), pauseIntervals } });

    expect(screen.getByText('Ready when you are')).toBeOnTheScreen();
  });
});

describe('score', () => {
  it('shows the energy and the five strengths of the phase', async () => {
    await renderRoute('/');

    expect(screen.getByLabelText('Energy 74 out of 100')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        'Focus 74, Decision 70, Creativity 80, Resilience 74, Communication 67',
      ),
    ).toBeOnTheScreen();
  });

  it('lists the phase and the logged energy under "Why A?"', async () => {
    await renderRoute('/', { dayLogs: [buildDayLog(CURRENT_DATE, { energy: 5 })] });

    await pressControl('Why A?');

    expect(screen.getByText('Follicular phase starts you at')).toBeOnTheScreen();
    expect(screen.getByText('You logged energy 5 of 5')).toBeOnTheScreen();
    expect(screen.getByText('+5')).toBeOnTheScreen();
  });

  it('links the breakdown to "How scores work"', async () => {
    await renderRoute('/');

    await pressControl('Why A?');
    await pressControl('How scores work');

    expect(getPathname()).toBe('/scores');
  });

  it('explains the phase in a sheet', async () => {
    await renderRoute('/');

    await pressControl('Follicular phase');

    expect(screen.getByText(/^From the end of your period/)).toBeOnTheScreen();
  });
});

describe('date change', () => {
  it('moves to the next day at midnight', async () => {
    await renderRoute('/');

    await advanceToMidnight('2027-01-12');

    expect(screen.getByText('Tuesday 12 January')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Cycle day 12' })).toBeOnTheScreen();
  });

  it('moves to the current day on foreground', async () => {
    await renderRoute('/');

    await setAppState('background');
    jest.setSystemTime(Date.parse('2027-01-14T07:00:00Z'));
    await setAppState('active');

    expect(screen.getByRole('img', { name: 'Cycle day 14' })).toBeOnTheScreen();
  });
});
