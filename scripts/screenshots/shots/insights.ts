import { fillField, pressControl, type Shot, type Step } from '../shot';

const openBody = pressControl('Body', 'radio');
const openCycles = pressControl('Cycles', 'radio');
const openPatterns = pressControl('Patterns', 'radio');

function tapChart(name: RegExp, x: number): Step {
  return (page) => page.getByRole('slider', { name }).click({ position: { x, y: 60 } });
}

function pickDate(label: string, date: string): Step[] {
  const toggleRow = pressControl(new RegExp(`^${label},`));
  return [toggleRow, fillField(`${label} picker`, date), toggleRow];
}

const INSIGHTS_TAB_SHOTS: Shot[] = [
  { name: 'insights-watch', scenario: 'watch', expectedText: 'Your usual range' },
  {
    name: 'insights-selected-day',
    scenario: 'watch',
    steps: [tapChart(/^HRV/, 90), tapChart(/^Wrist/, 190), tapChart(/^Sleep/, 10)],
    expectedText: 'Your usual range',
  },
  {
    name: 'insights-hrv-explanation',
    scenario: 'watch',
    steps: [pressControl('What is HRV?')],
    expectedText: 'The shaded band',
  },
  { name: 'insights-calibration', scenario: 'calibration', expectedText: 'Day 5 of 7' },
  { name: 'insights-one-night', scenario: 'one-night', expectedText: 'One night so far' },
  { name: 'insights-no-sensor', scenario: 'no-temperature', expectedText: 'No wrist temperature' },
  {
    name: 'insights-no-data',
    scenario: 'no-data',
    steps: [openBody],
    expectedText: 'no readings yet',
  },
  {
    name: 'insights-no-watch',
    scenario: 'regular',
    steps: [openBody],
    expectedText: 'See your nights',
  },
  {
    name: 'insights-denied',
    scenario: 'denied',
    steps: [openBody, pressControl('Connect Apple Health')],
    expectedText: "Access wasn't allowed",
  },
  { name: 'insights-paused', scenario: 'paused-with-watch', expectedText: 'no phase' },
  { name: 'insights-cycles', scenario: 'regular', expectedText: 'Prediction record' },
  { name: 'insights-cycles-first', scenario: 'first-cycle', expectedText: 'Current cycle' },
  { name: 'insights-cycles-second', scenario: 'second-cycle', expectedText: 'No range yet' },
  { name: 'insights-cycles-none', scenario: 'empty', expectedText: 'Log your last period' },
  { name: 'insights-cycles-paused', scenario: 'paused', expectedText: 'overlaps a pause' },
  { name: 'insights-cycles-left-out', scenario: 'left-out-cycles', expectedText: 'Left out' },
  {
    name: 'insights-cycles-earlier',
    scenario: 'ten-years',
    steps: [openCycles, pressControl('Show earlier cycles')],
    expectedText: 'Oct 2025',
  },
  {
    name: 'insights-cycle-sheet',
    scenario: 'regular',
    steps: [pressControl(/^4 Dec 2026/)],
    expectedText: 'Use in predictions',
  },
  {
    name: 'insights-cycle-sheet-left-out',
    scenario: 'left-out-cycles',
    steps: [pressControl(/over 90 days/)],
    expectedText: 'left out automatically',
  },
  { name: 'patterns-full', scenario: 'patterns', steps: [openPatterns], expectedText: 'Seen in' },
  {
    name: 'patterns-unclear',
    scenario: 'regular',
    steps: [openPatterns],
    expectedText: 'No clear pattern',
  },
  {
    name: 'patterns-too-few',
    scenario: 'second-cycle',
    steps: [openPatterns],
    expectedText: 'more logged cycles',
  },
  {
    name: 'patterns-no-logs',
    scenario: 'first-cycle',
    steps: [openPatterns],
    expectedText: 'start with a log',
  },
];

const NOTE_SHOTS: Shot[] = [
  { name: 'patterns-today', scenario: 'patterns', expectedText: 'You often log headaches' },
  {
    name: 'patterns-today-disagreement',
    scenario: 'energy-disagreement',
    expectedText: 'than this rating suggests',
  },
  {
    name: 'patterns-forecast',
    scenario: 'patterns',
    path: '/forecast',
    steps: [pressControl(/^Today, rating/)],
    expectedText: 'You often log headaches',
  },
];

const BEST_DAY_SHOTS: Shot[] = [
  {
    name: 'best-day-full',
    scenario: 'watch',
    steps: [pressControl('Presentation', 'radio'), ...pickDate('Until', '2027-04-10')],
    expectedText: 'Also good',
  },
  { name: 'best-day-own-energy', scenario: 'energy-disagreement', expectedText: 'From your logs' },
  { name: 'best-day-first-cycle', scenario: 'first-cycle', expectedText: 'rough estimate' },
  {
    name: 'best-day-weekend',
    scenario: 'regular',
    steps: [...pickDate('From', '2027-01-16'), ...pickDate('Until', '2027-01-17')],
    expectedText: 'fall on a weekend',
  },
  { name: 'best-day-no-cycles', scenario: 'empty', expectedText: 'Log your last period' },
  { name: 'best-day-paused', scenario: 'paused', expectedText: 'Predictions are paused' },
];

export const INSIGHTS_SHOTS: Shot[] = [
  ...INSIGHTS_TAB_SHOTS.map((shot) => ({ ...shot, path: '/insights' })),
  ...NOTE_SHOTS,
  ...BEST_DAY_SHOTS.map((shot) => ({ ...shot, path: '/best-day' })),
];
