import { inferPeriods } from './infer-periods';

function inferStarts(flowsByDate) {
  const days = Object.entries(flowsByDate).map(([date, flow]) => ({ date, fields: { flow } }));
  return inferPeriods(days).map(({ startDate }) => startDate);
}

it('starts no period 10 days after flow', () => {
  expect(inferStarts({ '2026-03-01': 'light', '2026-03-11': 'heavy' })).toEqual(['2026-03-01']);
});

it('starts a period 11 days after flow', () => {
  expect(inferStarts({ '2026-03-01': 'light', '2026-03-12': 'light' })).toContain('2026-03-12');
});

it('ignores spotting', () => {
  expect(inferStarts({ '2026-03-01': 'spotting', '2026-03-02': 'light' })).toEqual(['2026-03-02']);
});
