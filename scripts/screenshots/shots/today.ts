import { pressControl, type Shot } from '../shot';

const EXPECTED_TEXT_BY_SCENARIO = {
  'first-cycle': 'Phase-only estimate',
  watch: 'Your strengths today',
  'ten-years': 'Your strengths today',
  quiet: 'Quiet Mode is on',
  period: 'Menstrual',
  irregular: 'Low confidence',
  'long-irregular': 'Low confidence',
  due: 'Period any day now',
  late: 'later than predicted',
  'long-overdue': 'Pause predictions',
  'repeated-start': 'logged twice',
  expected: 'Did your period start today?',
  'missed-log': 'Did a period go unlogged?',
  empty: 'Log your last period to begin',
  'over-90-days': 'No period logged in over 90 days',
  paused: 'Predictions are paused',
  'pause-ended': 'Ready when you are',
  'after-pregnancy': 'Follicular',
  calibration: 'Day 5 of 7',
  'awaiting-data': "hasn't arrived yet",
  'corrupt-month': "Some of your data can't be read",
};

export const TODAY_SHOTS: Shot[] = [
  ...Object.entries(EXPECTED_TEXT_BY_SCENARIO).map(([scenario, expectedText]) => ({
    name: `today-${scenario}`,
    scenario,
    expectedText,
  })),
  {
    name: 'today-why',
    scenario: 'quiet',
    steps: [pressControl('Why C?')],
    expectedText: 'starts you at',
  },
  {
    name: 'today-phase',
    scenario: 'regular',
    steps: [pressControl('Follicular phase')],
    expectedText: 'Phases are estimated',
  },
  {
    name: 'today-biometrics',
    scenario: 'watch',
    steps: [pressControl(/^HRV/)],
    expectedText: 'From your watch',
  },
  {
    name: 'today-add-period',
    scenario: 'missed-log',
    steps: [pressControl('Add the missing period')],
    expectedText: 'When did it start?',
  },
  {
    name: 'today-unmarked-flow',
    scenario: 'late',
    steps: [pressControl('Log today'), pressControl('Heavy', 'radio'), pressControl('Save')],
    expectedText: 'You logged flow on',
  },
  { name: 'locked', scenario: 'locked', expectedText: 'Tidemark is locked' },
  {
    name: 'not-found',
    scenario: 'regular',
    path: '/missing',
    expectedText: "That page doesn't exist",
  },
];
