import { buildDayLog, buildHistory, buildProfile } from '@test/builders';
import { getPathname, pressControl, screen } from '@test/render-app';
import { getDayCell, renderRoute } from '@test/route-helpers';

describe('two starts 6 days apart', () => {
  it.each([
    ['Keep 26 Dec', ['2026-12-26']],
    ['Keep 1 Jan', ['2027-01-01']],
    ['Keep both', ['2026-12-26', '2027-01-01']],
  ])('"%s" settles the question', async (answer, expectedStarts) => {
    const { readRecords } = await renderRoute('/', { history: buildHistory('2027-01-01', [6]) });

    await pressControl(answer);

    const { cycles } = (await readRecords()).history;
    expect(cycles.map((cycle) => cycle.startDate)).toEqual(expectedStarts);
    expect(screen.queryByText(/logged twice/)).toBeNull();
  });
});

describe('flow without a period start', () => {
  const dayLogs = ['2027-01-09', '2027-01-10'].map((date) => buildDayLog(date, { flow: 'heavy' }));

  it('links to its first day while the period is late', async () => {
    await renderRoute('/', { history: buildHistory('2026-12-10'), dayLogs });

    await pressControl(/You logged flow on/);

    expect(getPathname()).toBe('/log/2027-01-09');
  });

  it('is not mentioned in the middle of a cycle', async () => {
    await renderRoute('/', { history: buildHistory('2026-12-28'), dayLogs });

    expect(screen.queryByText(/You logged flow on/)).toBeNull();
  });
});

describe('a late period', () => {
  it('counts from the end of the range for an irregular cycle', async () => {
    await renderRoute('/', {
      profile: buildProfile({ irregular: true }),
      history: buildHistory('2026-12-09'),
    });

    expect(screen.getByText('1 day later than predicted')).toBeOnTheScreen();
  });

  it('offers a pause after 14 days', async () => {
    await renderRoute('/', { history: buildHistory('2026-11-30') });

    expect(screen.getByRole('button', { name: 'Pause predictions' })).toBeOnTheScreen();
  });
});

it('marks the predicted range on Calendar', async () => {
  await renderRoute('/calendar', { profile: buildProfile({ irregular: true }) });

  expect(getDayCell('24 January')).not.toHaveAccessibleName(/could start/);
  expect(getDayCell('25 January')).toHaveAccessibleName(/period could start/);
});
