import { fillField, pressControl, type Shot } from '../shot';

const openCycleStep = [pressControl('I understand')];
const chooseDate = [
  ...openCycleStep,
  pressControl(/^Last period started/),
  fillField('Last period started picker', '2027-01-01'),
];
const openHealthStep = [...chooseDate, pressControl('Continue')];

export const ONBOARDING_SHOTS: Shot[] = [
  { name: 'onboarding-welcome', scenario: 'fresh', expectedText: 'Not for contraception' },
  {
    name: 'onboarding-cycle',
    scenario: 'fresh',
    steps: chooseDate,
    expectedText: 'About your cycle',
  },
  {
    name: 'onboarding-cycle-error',
    scenario: 'fresh',
    steps: [...openCycleStep, pressControl('Continue')],
    expectedText: 'Choose the day',
  },
  {
    name: 'onboarding-health',
    scenario: 'fresh',
    steps: openHealthStep,
    expectedText: 'Add your watch',
  },
  {
    name: 'onboarding-connected',
    scenario: 'fresh',
    steps: [...openHealthStep, pressControl('Connect Apple Health')],
    expectedText: 'Bring in your period history?',
  },
  {
    name: 'onboarding-logged-and-reloaded',
    scenario: 'fresh',
    steps: [
      ...openHealthStep,
      pressControl('Skip'),
      pressControl('Log today'),
      pressControl('My period started', 'switch'),
      pressControl('Save'),
      (page) => page.getByText('Next period in 28 days').waitFor(),
      (page) => page.reload(),
    ],
    expectedText: 'Next period in 28 days',
  },
];
