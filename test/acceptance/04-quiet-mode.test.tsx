import { buildHrvBaseline, buildSample, CURRENT_DATE } from '@test/builders';
import { leaveAndReturn, screen } from '@test/render-app';
import { renderWithHealthSamples, setHealthSamples } from '@test/route-helpers';

it('turns on Quiet Mode with three recovery actions for 40 ms against mean 50 and SD 8', async () => {
  const baseline = buildHrvBaseline(CURRENT_DATE, 50, 8);
  const { services } = await renderWithHealthSamples('/', baseline);
  expect(screen.queryByText('Quiet Mode is on')).toBeNull();

  setHealthSamples(services, [...baseline, buildSample(CURRENT_DATE, 'hrv_ms', 40)]);
  await leaveAndReturn();

  expect(screen.getByText('Quiet Mode is on')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Recovery: / })).toHaveLength(3);
  expect(screen.queryByRole('button', { name: /^(Work|Movement|Nutrition): / })).toBeNull();
});
