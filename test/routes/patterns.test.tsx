import { addDays, listDates } from '@/domain/dates';
import { buildDayLog, buildHistory, buildSnapshot } from '@test/builders';
import { pressControl, renderApp, screen } from '@test/render-app';

const CYCLE_LENGTH = 28;

/** Completed 28-day cycles with a log for each day. On cycle day 16 the luteal phase begins. */
function buildLoggedCycles(getFields, { cycleCount = 6, latestStart = '2027-01-01' } = {}) {
  const history = buildHistory(latestStart, Array(cycleCount).fill(CYCLE_LENGTH));
  const dates = listDates({
    startDate: history.cycles[0].startDate,
    endDate: addDays(latestStart, -1),
  });
  const dayLogs = dates.map((date, index) =>
    buildDayLog(date, getFields((index % CYCLE_LENGTH) + 1)),
  );
  return buildSnapshot({ history, dayLogs });
}

const getLutealDrop = (cycleDay) => ({ energy: cycleDay >= 16 ? 2 : 4 });
const getFollicularDrop = (cycleDay) => ({ energy: cycleDay >= 6 && cycleDay <= 12 ? 2 : 4 });
const getLateHeadaches = (cycleDay) => ({ symptoms: cycleDay >= 26 ? ['Headache'] : [] });

async function renderPatterns(records) {
  await renderApp({ records, url: '/insights' });
  await pressControl('Patterns', 'radio');
}

describe('Your patterns', () => {
  it('states an established pattern with its repetition', async () => {
    await renderPatterns(buildLoggedCycles(getLutealDrop));

    expect(
      screen.getByText('Your energy is about 2 points lower in your luteal phase.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Seen in 6 of 6 cycles')).toBeOnTheScreen();
  });

  it('shows the mean and the day count of each phase', async () => {
    await renderPatterns(buildLoggedCycles(getLutealDrop));

    expect(
      screen.getByRole('img', { name: /^Energy by phase.*Luteal 2.0 over 78 days/ }),
    ).toBeOnTheScreen();
  });

  it('says "No clear pattern" for constant values', async () => {
    await renderPatterns(buildLoggedCycles(() => ({ mood: 3 })));

    expect(screen.getByText('No clear pattern')).toBeOnTheScreen();
  });

  it('says how many more cycles it needs', async () => {
    await renderPatterns(buildLoggedCycles(getLutealDrop, { cycleCount: 1 }));

    expect(screen.getByText('Needs 2 more logged cycles')).toBeOnTheScreen();
  });

  it('shows the cycle days of a frequent symptom', async () => {
    await renderPatterns(buildLoggedCycles(getLateHeadaches));

    expect(
      screen.getByRole('img', { name: 'Headache logged on cycle days 26, 27, 28' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('You often log headaches in the 3 days before your period.'),
    ).toBeOnTheScreen();
  });

  it('loads cycles from before the last 12 months', async () => {
    await renderPatterns(buildLoggedCycles(getLutealDrop, { latestStart: '2026-03-01' }));

    expect(screen.getByText('Seen in 6 of 6 cycles')).toBeOnTheScreen();
  });

  it('offers to log today when nothing is logged', async () => {
    await renderPatterns(buildSnapshot());

    await pressControl('Log today');

    expect(screen).toHavePathname('/log/2027-01-11');
  });
});

describe('pattern notes', () => {
  it('mentions a due symptom on Today', async () => {
    await renderApp({
      records: buildLoggedCycles(getLateHeadaches, { latestStart: '2026-12-16' }),
    });

    expect(screen.getByText('You often log headaches around now.')).toBeOnTheScreen();
  });

  it('mentions nothing on Today when no pattern is due', async () => {
    await renderApp({ records: buildLoggedCycles(getLateHeadaches) });

    expect(screen.queryByText('Your patterns')).toBeNull();
  });

  it('says on Today when logged energy disagrees with the rating', async () => {
    await renderApp({ records: buildLoggedCycles(getFollicularDrop) });

    expect(
      screen.getByText('You usually log lower energy around now than this rating suggests.'),
    ).toBeOnTheScreen();
  });

  it('mentions a symptom only on the forecast days when it is due', async () => {
    await renderApp({
      records: buildLoggedCycles(getLateHeadaches, { latestStart: '2026-12-19' }),
      url: '/forecast',
    });

    expect(screen.getAllByRole('button', { name: /You often log headaches/ })).toHaveLength(3);
  });

  it('says on Forecast when logged energy disagrees with the rating', async () => {
    await renderApp({ records: buildLoggedCycles(getFollicularDrop), url: '/forecast' });

    expect(
      screen.getByRole('button', { name: /^Tue 12 Jan.*than this rating suggests/ }),
    ).toBeOnTheScreen();
  });
});
