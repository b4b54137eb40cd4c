import { buildHistory, buildSnapshot } from '@test/builders';
import { pressControl, renderApp, screen } from '@test/render-app';

function renderRecord(cycleLengths) {
  return renderApp({
    records: buildSnapshot({ history: buildHistory('2027-01-01', cycleLengths) }),
    url: '/insights',
  });
}

it('shows the predicted date beside the real one', async () => {
  await renderRecord([30]);

  expect(screen.getByText('Started 1 Jan')).toBeOnTheScreen();
  expect(screen.getByText('Predicted 30 Dec, came 2 days later')).toBeOnTheScreen();
});

it('counts the starts that fell in their range', async () => {
  await renderRecord([28, 28, 28, 29, 36]);

  expect(screen.getByText('1 of 2 started in the likely range')).toBeOnTheScreen();
});

it('shows the median error, which one long gap does not dominate', async () => {
  await renderRecord([28, 31, 200]);

  expect(screen.getByText('Estimates were typically off by 3 days')).toBeOnTheScreen();
});

it('says why early predictions have no range', async () => {
  await renderRecord([28, 28]);

  expect(screen.getByText('A likely range needs 3 earlier cycles')).toBeOnTheScreen();
});

it('says what it needs before the first completed cycle', async () => {
  await renderRecord([]);

  expect(screen.getByText(/Once you log your next period/)).toBeOnTheScreen();
});

it('drops a cycle that the user excludes', async () => {
  await renderRecord([28, 28, 28, 29, 36]);

  await pressControl(/36 days/);
  await pressControl('Use in predictions', 'switch');
  await pressControl('Close');

  expect(screen.getByText('1 of 1 started in the likely range')).toBeOnTheScreen();
});
