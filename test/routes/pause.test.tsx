import { buildHistory } from '@test/builders';
import { pickValue, pressControl, screen } from '@test/render-app';
import { getDayCell, renderRoute } from '@test/route-helpers';

function renderWithPause(
  url: string,
  latestStart: string,
  startDate: string,
  endDate: string | null,
) {
  const history = { ...buildHistory(latestStart), pauseIntervals: [{ startDate, endDate }] };
  return renderRoute(url, { history });
}

describe('resuming from Settings', () => {
  it('continues the cycle after a pause that ended before the predicted date', async () => {
    await renderWithPause('/', '2027-01-01', '2027-01-05', '2027-01-11');

    expect(screen.getByText('Period in 18 days')).toBeOnTheScreen();
  });

  it('waits for a period after a pause that lasted past the predicted date', async () => {
    await renderWithPause('/', '2026-11-01', '2026-12-05', '2027-01-11');

    expect(screen.getByText('Ready when you are')).toBeOnTheScreen();
  });

  it('gives phases to a period that is then logged inside the ended pause', async () => {
    await renderWithPause('/', '2026-06-01', '2026-07-01', '2027-01-11');

    await pressControl('Log a period');
    await pickValue('First day', '2027-01-05');
    await pressControl('Save period');
    await pressControl('Calendar', 'tab');

    expect(getDayCell('5 January')).toHaveAccessibleName(/menstrual phase/);
  });
});

it('resumes predictions from Today', async () => {
  await renderWithPause('/', '2027-01-01', '2027-01-05', null);

  await pressControl('Resume predictions');

  expect(screen.getByText('Period in 18 days')).toBeOnTheScreen();
});

describe('logging during a pause', () => {
  const renderLogDay = () => renderWithPause('/log/2027-01-11', '2026-06-01', '2026-07-01', null);

  it('says that a period start ends the pause', async () => {
    await renderLogDay();

    await pressControl('My period started', 'switch');

    expect(screen.getByText(/Saving ends your pause/)).toBeOnTheScreen();
  });

  it('does not suggest a period start for flow', async () => {
    await renderLogDay();

    await pressControl('Light', 'radio');

    expect(screen.queryByText(/first day of a period/)).toBeNull();
  });

  it('reopens the pause when the start that ended it is removed', async () => {
    await renderLogDay();
    await pressControl('My period started', 'switch');
    await pressControl('Save');

    await pressControl('Log today');
    await pressControl('My period started', 'switch');
    await pressControl('Save');

    expect(screen.getByText('Predictions are paused')).toBeOnTheScreen();
  });
});
