import { getFlowDotStyle } from '@/components/calendar/day-marks';
import { pressControl, screen } from '@test/render-app';
import { getDayCell, renderRoute } from '@test/route-helpers';

it('shows a flow dot and shifts the prediction after a period start is logged for yesterday', async () => {
  await renderRoute('/calendar');
  expect(screen.getByText('Period in 18 days')).toBeOnTheScreen();

  await pressControl(/^Sunday 10 January/);
  await pressControl('Medium', 'radio');
  await pressControl('My period started', 'switch');
  await pressControl('Save');

  const cell = getDayCell('10 January');
  expect(cell).toHaveAccessibleName(/medium flow/);
  expect(cell.findAll(({ props }) => props.style).map(({ props }) => props.style)).toContainEqual(
    getFlowDotStyle('medium'),
  );
  expect(screen.getByText('Period in 27 days')).toBeOnTheScreen();
});
