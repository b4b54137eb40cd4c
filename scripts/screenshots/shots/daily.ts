import { advanceClock, fillField, pressControl, type Shot, type Step } from '../shot';

const LOG_TODAY = { scenario: 'regular', path: '/log/2027-01-11' };
const BREATHING = { scenario: 'regular', path: '/breathing' };

const startBreathing = [
  pressControl('Start'),
  ((page) => page.getByText('Cycle 1 of 4').waitFor()) satisfies Step,
];
const leaveApp: Step = (page) =>
  page.evaluate(`
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  `);

export const DAILY_SHOTS: Shot[] = [
  { ...LOG_TODAY, name: 'log-empty', expectedText: 'Symptoms' },
  {
    name: 'log-filled',
    scenario: 'patterns',
    path: '/log/2026-12-16',
    expectedText: 'Delete this day',
  },
  {
    ...LOG_TODAY,
    name: 'log-suggest-start',
    steps: [pressControl('Medium', 'radio')],
    expectedText: 'Is this the first day',
  },
  {
    name: 'log-move-start',
    scenario: 'regular',
    path: '/log/2027-01-03',
    steps: [pressControl('My period started', 'switch')],
    expectedText: 'Saving moves',
  },
  {
    ...LOG_TODAY,
    name: 'log-own-symptom',
    steps: [
      pressControl('Add your own symptom'),
      fillField('Your own symptom', 'A dull ache behind the left eye after lunch'),
    ],
    expectedText: 'Keep it to 40 characters',
  },
  {
    ...LOG_TODAY,
    name: 'log-from-watch',
    showsPanel: true,
    steps: [pressControl('Open dev panel'), pressControl('Watch check-in')],
    expectedText: 'From your watch',
  },
  {
    name: 'log-future',
    scenario: 'regular',
    path: '/log/2027-01-27',
    expectedText: 'This day is still ahead',
  },
  {
    name: 'log-bad-date',
    scenario: 'regular',
    path: '/log/2027-02-30',
    expectedText: "We can't open that day",
  },
  {
    ...LOG_TODAY,
    name: 'log-save-failed',
    scenario: 'storage-full',
    steps: [pressControl('Light', 'radio'), pressControl('Save')],
    expectedText: "We couldn't save this day",
  },
  {
    ...LOG_TODAY,
    name: 'log-discard',
    steps: [pressControl('Light', 'radio'), pressControl('Close')],
    expectedText: 'Discard your changes?',
  },
  {
    name: 'log-delete',
    scenario: 'regular',
    path: '/log/2027-01-01',
    steps: [pressControl('Delete this day')],
    expectedText: 'Delete this day?',
  },
  {
    name: 'log-unreadable',
    scenario: 'corrupt-month',
    steps: [pressControl('Log today')],
    expectedText: 'Symptoms',
  },
  { name: 'actions', scenario: 'regular', path: '/actions', expectedText: 'Mark done' },
  {
    name: 'actions-done-dismissed',
    scenario: 'regular',
    path: '/actions',
    steps: [pressControl(/^Done:/, 'checkbox'), pressControl(/^Dismiss:/)],
    expectedText: 'Undo',
  },
  { name: 'actions-quiet', scenario: 'quiet', path: '/actions', expectedText: 'Mark done' },
  { ...BREATHING, name: 'breathing-setup', expectedText: 'Slow down' },
  {
    ...BREATHING,
    name: 'breathing-running',
    steps: [
      ...startBreathing,
      advanceClock(4_200),
      (page) => page.waitForTimeout(200),
      advanceClock(2_000),
    ],
    expectedText: /^Hold$/,
  },
  {
    ...BREATHING,
    name: 'breathing-paused',
    steps: [...startBreathing, advanceClock(2_000), leaveApp],
    expectedText: 'Paused',
  },
  {
    ...BREATHING,
    name: 'breathing-complete',
    steps: [...startBreathing, advanceClock(77_000)],
    expectedText: '1 session this week',
  },
];
