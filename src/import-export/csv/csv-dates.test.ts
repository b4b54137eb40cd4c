import { createDateParser } from './csv-dates';

const parseDates = (texts) => texts.map(createDateParser(texts));

it.each([
  ['2026-03-02T23:30:00-08:00', '2026-03-14 00:00'],
  ['2026/3/2', '2026/3/14'],
  ['20260302', '20260314'],
  ['3/2/2026', '3/14/2026'],
  ['3/2/26 0:00', '3/14/26 0:00'],
  ['02/03/2026', '14/03/2026'],
  ['02.03.26', '14.03.26'],
  ['2-Mar-26', '14 March 2026'],
  ['Mar 2, 2026', 'Saturday, March 14, 2026'],
  ['46083', '46095'],
])('reads %s and %s as March 2 and 14', (...texts) => {
  expect(parseDates(texts)).toEqual(['2026-03-02', '2026-03-14']);
});

it('rejects a file in which every date fits both orders', () => {
  expect(() => parseDates(['02/03/2026', '03/04/2026'])).toThrow('ambiguous-dates');
});

it('rejects a file that mixes both orders', () => {
  expect(() => parseDates(['14/03/2026', '03/15/2026'])).toThrow('ambiguous-dates');
});

it('accepts dates whose day equals their month', () => {
  expect(parseDates(['03/03/2026'])).toEqual(['2026-03-03']);
});

it.each(['2026-02-30', '31/31/2026', '2 Foo 2026', ''])('returns null for "%s"', (text) => {
  expect(parseDates([text])).toEqual([null]);
});
