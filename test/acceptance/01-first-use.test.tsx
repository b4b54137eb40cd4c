import { pickValue, pressControl, renderApp, screen } from '@test/render-app';

it('shows day 11, follicular and 18 days to go after onboarding with a start 10 days ago', async () => {
  await renderApp();

  await pressControl('I understand');
  await pickValue('Last period started', '2027-01-01');
  await pressControl('Continue');
  await pressControl('Skip');

  expect(screen.getByRole('img', { name: 'Cycle day 11' })).toBeOnTheScreen();
  expect(screen.getByText('Follicular')).toBeOnTheScreen();
  expect(screen.getByText('Period in 18 days')).toBeOnTheScreen();
});
