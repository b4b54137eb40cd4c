import { buildHistory } from '@test/builders';
import { pressControl, screen } from '@test/render-app';
import { renderRoute } from '@test/route-helpers';

it('lists a peak window with the dates of consecutive A days', async () => {
  // Cycle day 2: the period ends on Thursday, and the follicular days that follow rate A.
  await renderRoute('/', { history: buildHistory('2027-01-10') });

  await pressControl('Forecast', 'tab');

  expect(screen.getByRole('button', { name: /^Thu\s14\sJan, rating B/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Fri\s15\sJan, rating A/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Sat\s16\sJan, rating A/ })).toBeOnTheScreen();
  expect(screen.getByText('Fri 15 Jan to Sun 24 Jan')).toBeOnTheScreen();
});
