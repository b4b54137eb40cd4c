import { buildSnapshot } from '@test/builders';
import {
  getPathname,
  openLink,
  pickValue,
  pressControl,
  pressControlTwice,
  renderApp,
  screen,
} from '@test/render-app';
import { renderRoute, renderWithRawValue } from '@test/route-helpers';
import { createTestServices } from '@test/test-services';

it('has five tabs and marks the open one as selected', async () => {
  await renderRoute('/');

  await pressControl('Forecast', 'tab');

  expect(screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Today',
    'Calendar',
    'Forecast',
    'Insights',
    'Settings',
  ]);
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Forecast');
});

it.each([
  { url: '/', label: 'See all actions' },
  { url: '/', label: /^4-7-8 breathing/ },
  { url: '/settings', label: 'How your data is kept' },
])('opens one screen for a double tap on $label', async ({ url, label }) => {
  await renderRoute(url);

  await pressControlTwice(label);
  await pressControl('Close');

  expect(getPathname()).toBe(url);
});

describe('unknown link', () => {
  it('leads back to Today', async () => {
    await renderRoute('/unknown');
    expect(screen.getByText("That page doesn't exist")).toBeOnTheScreen();

    await pressControl('Back to Tidemark');

    expect(screen.getByRole('img', { name: 'Cycle day 11' })).toBeOnTheScreen();
  });

  it('leads to onboarding on a fresh install', async () => {
    await renderApp({ url: '/unknown' });

    await pressControl('Back to Tidemark');

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('leads back to the form that was open, with its entries', async () => {
    await renderRoute('/log/2027-01-11');
    await pressControl('Cramps', 'checkbox');

    await openLink('/unknown');
    await pressControl('Back to Tidemark');

    expect(screen.getByRole('checkbox', { name: 'Cramps' })).toBeChecked();
  });
});

describe('privacy link', () => {
  it('opens before onboarding, and closes to onboarding', async () => {
    await renderApp({ url: '/privacy' });
    expect(screen.getByText('It stays on your phone')).toBeOnTheScreen();

    await pressControl('Close');

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('closes to the onboarding step that was open', async () => {
    await renderApp();
    await pressControl('I understand');
    await pickValue('Last period started', '2027-01-01');
    await pressControl('Continue');

    await openLink('/privacy');
    await pressControl('Close');

    expect(screen.getByText('Add your watch')).toBeOnTheScreen();
  });

  it('closes to Today after onboarding', async () => {
    await renderRoute('/privacy');

    await pressControl('Close');

    expect(screen.getByRole('img', { name: 'Cycle day 11' })).toBeOnTheScreen();
  });

  it('closes to recovery when the profile is unreadable', async () => {
    await renderWithRawValue('/privacy', 'profile', '{');

    await pressControl('Close');

    expect(screen.getByText('Recover your data')).toBeOnTheScreen();
  });
});

it('shows the error boundary for a screen that throws, and recovers on "Try again"', async () => {
  // React reports the caught error on the console.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  await renderApp({ services, records: buildSnapshot() });
  const failingName = jest.spyOn(services.healthStore, 'name', 'get').mockImplementation(() => {
    throw new Error('Render failure');
  });

  await pressControl('Settings', 'tab');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  failingName.mockRestore();
  await pressControl('Try again');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});
