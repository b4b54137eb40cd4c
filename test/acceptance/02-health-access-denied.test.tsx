import { pickValue, pressControl, renderApp, screen } from '@test/render-app';

it('shows a phase-only rating and no HRV card after skipping the health request', async () => {
  await renderApp();

  await pressControl('I understand');
  await pickValue('Last period started', '2027-01-01');
  await pressControl('Continue');
  await pressControl('Skip');

  expect(screen.getByText('Phase-only estimate')).toBeOnTheScreen();
  expect(screen.queryByText('HRV')).toBeNull();
  expect(screen.getByRole('img', { name: 'Rating A' })).toBeOnTheScreen();
});
