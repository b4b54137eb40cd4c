import { pressControl, type Shot } from '../shot';

const CALENDAR = { path: '/calendar', expectedText: 'Go to month' };
const FORECAST = { path: '/forecast', expectedText: 'Peak windows' };

export const PLANNING_SHOTS: Shot[] = [
  ...['watch', 'first-cycle', 'long-irregular', 'late', 'empty', 'after-pregnancy'].map(
    (scenario) => ({
      ...CALENDAR,
      name: `calendar-${scenario}`,
      scenario,
    }),
  ),
  {
    ...CALENDAR,
    name: 'calendar-past-month',
    scenario: 'watch',
    steps: Array(4).fill(pressControl('Previous month')),
    expectedText: /Sept(ember)? 2026/,
  },
  {
    ...CALENDAR,
    name: 'calendar-month-picker',
    scenario: 'regular',
    steps: [pressControl('Go to month')],
  },
  { ...FORECAST, name: 'forecast-watch', scenario: 'watch' },
  { ...FORECAST, name: 'forecast-radar', scenario: 'watch', steps: [pressControl(/^Wed.*rating/)] },
  {
    ...FORECAST,
    name: 'forecast-no-peak',
    scenario: 'luteal',
    expectedText: 'No peak window this week',
  },
  { ...FORECAST, name: 'forecast-quiet', scenario: 'quiet', expectedText: 'Quiet Mode' },
  {
    ...FORECAST,
    name: 'forecast-paused',
    scenario: 'paused',
    expectedText: 'Predictions are paused',
  },
];
