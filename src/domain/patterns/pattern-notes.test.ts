import { describeDay } from '@/domain/day-summary';
import { buildHistory, buildSample, buildTrackerData } from '@test/builders';

import { computePatterns } from './compute-patterns';
import { findPatternNotes } from './pattern-notes';

// The latest start is 1 January, ovulation is on 19 January and the next start is 3 February.
const data = buildTrackerData({ history: buildHistory('2027-01-01', [33, 33, 33]) });
const NO_PATTERNS = computePatterns(data);

function buildSymptomPatterns(firstOffset: number, lastOffset: number) {
  const finding = { status: 'established', pattern: { firstOffset, lastOffset } };
  return { ...NO_PATTERNS, symptoms: [{ symptom: 'Headache', finding }] };
}

function buildMetricPatterns(metric: string, phase: string, direction: string) {
  const finding = { status: 'established', pattern: { phase, direction } };
  return { ...NO_PATTERNS, metrics: { ...NO_PATTERNS.metrics, [metric]: { finding } } };
}

function listNoteKinds(patterns, date: string) {
  return findPatternNotes(patterns, describeDay(data, date)).map((note) => note.kind);
}

test('returns no note without an established pattern', () => {
  expect(listNoteKinds(NO_PATTERNS, '2027-01-11')).toEqual([]);
});

test('returns no note for a day without a phase', () => {
  expect(listNoteKinds(buildSymptomPatterns(-3, 1), '2020-01-01')).toEqual([]);
});

test.each([
  ['2027-01-02', ['symptom']],
  ['2027-01-03', []],
  ['2027-02-03', ['symptom']],
])('counts a symptom of cycle days 1-2 from the start: %s', (date, expectedKinds) => {
  expect(listNoteKinds(buildSymptomPatterns(0, 1), date)).toEqual(expectedKinds);
});

test.each([
  ['2027-01-30', []],
  ['2027-01-31', ['symptom']],
  ['2027-02-02', ['symptom']],
  ['2027-02-03', []],
])('counts a premenstrual symptom back from the predicted start: %s', (date, expectedKinds) => {
  expect(listNoteKinds(buildSymptomPatterns(-3, -1), date)).toEqual(expectedKinds);
});

test('notes a metric pattern only in its phase', () => {
  const patterns = buildMetricPatterns('mood', 'luteal', 'lower');
  expect(listNoteKinds(patterns, '2027-01-25')).toEqual(['metric']);
  expect(listNoteKinds(patterns, '2027-01-11')).toEqual([]);
});

test.each([
  ['follicular', 'lower', '2027-01-11', 'energy_disagreement'],
  ['follicular', 'higher', '2027-01-11', 'metric'],
  ['luteal', 'higher', '2027-01-25', 'energy_disagreement'],
  ['luteal', 'lower', '2027-01-25', 'metric'],
])('compares %s energy that is %s with the rating', (phase, direction, date, expectedKind) => {
  expect(listNoteKinds(buildMetricPatterns('energy', phase, direction), date)).toEqual([
    expectedKind,
  ]);
});

test('omits an HRV pattern on a day that has its own reading', () => {
  const measured = buildTrackerData({ samples: [buildSample('2027-01-11', 'hrv_ms', 60)] });
  const patterns = buildMetricPatterns('hrvMs', 'follicular', 'lower');

  expect(findPatternNotes(patterns, describeDay(measured, '2027-01-11'))).toEqual([]);
});
