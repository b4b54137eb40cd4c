import { buildHistory } from '@test/builders';
import { screen } from '@test/render-app';
import { renderRoute } from '@test/route-helpers';

it('shows a date range and low confidence for cycle lengths 24, 35, 26 and 40', async () => {
  await renderRoute('/', { history: buildHistory('2027-01-01', [24, 35, 26, 40]) });

  // 32 days after 1 January, ±8.
  expect(screen.getByText('Period likely 25 Jan to 10 Feb')).toBeOnTheScreen();
  expect(screen.getByText('Low confidence')).toBeOnTheScreen();
});
