import {
  buildHistory,
  buildHrvBaseline,
  buildSample,
  buildTrackerData,
  CURRENT_DATE,
} from '@test/builders';

import { startPause } from './cycle-edits';
import { computeForecast } from './forecast';

// With the prior alone, 2027-01-06 to 01-12 rate A and 01-13 to 01-15 rate S.
const getForecast = (currentDate, records = {}) =>
  computeForecast(buildTrackerData(records, currentDate));

describe('days', () => {
  it('lists today and the next six days', () => {
    expect(getForecast(CURRENT_DATE).days.map((day) => day.score.rating)).toEqual([
      'A',
      'A',
      'S',
      'S',
      'S',
      'B',
      'B',
    ]);
  });

  it('is empty during a pause', () => {
    const history = startPause(buildHistory('2027-01-01'), CURRENT_DATE);
    expect(getForecast(CURRENT_DATE, { history })).toEqual({
      days: [],
      peakWindows: [],
      laterPeakWindow: null,
    });
  });
});

describe('peak windows', () => {
  it('joins consecutive S and A days', () => {
    expect(getForecast(CURRENT_DATE).peakWindows).toEqual([
      {
        startDate: CURRENT_DATE,
        endDate: '2027-01-15',
        dayCount: 5,
        strongestDate: '2027-01-13',
        quietModeDate: null,
      },
    ]);
  });

  it('lists a run of two days', () => {
    expect(getForecast('2027-01-14').peakWindows).toMatchObject([{ dayCount: 2 }]);
  });

  it('does not list a single day', () => {
    expect(getForecast('2027-01-15').peakWindows).toEqual([]);
  });

  it('gives a window that starts on day 7 its real end date', () => {
    expect(getForecast('2027-01-28').peakWindows).toMatchObject([
      { startDate: '2027-02-03', endDate: '2027-02-12' },
    ]);
  });

  it('reports a window that starts on day 8 as the later window', () => {
    expect(getForecast('2027-01-27')).toMatchObject({
      peakWindows: [],
      laterPeakWindow: { startDate: '2027-02-03' },
    });
  });

  it('gives the later window of a 60-day cycle its real end date', () => {
    expect(
      getForecast(CURRENT_DATE, { history: buildHistory('2027-01-01', [60]) }).laterPeakWindow,
    ).toMatchObject({
      startDate: '2027-03-07',
      endDate: '2027-04-17',
    });
  });
});

describe('a Quiet Mode day that rates A', () => {
  // Today's z is about -1.1 and the 3-day trend is below -3, so tomorrow scores lower than today.
  const samples = [
    ...buildHrvBaseline('2027-01-12', 50, 2),
    buildSample('2027-01-12', 'hrv_ms', 38),
    buildSample('2027-01-13', 'hrv_ms', 38),
    buildSample('2027-01-14', 'hrv_ms', 45),
  ];
  const [peakWindow] = getForecast('2027-01-14', { samples }).peakWindows;

  it('stays in its window and is marked', () => {
    expect(peakWindow).toMatchObject({ startDate: '2027-01-14', quietModeDate: '2027-01-14' });
  });

  it('is not the strongest day', () => {
    expect(peakWindow.strongestDate).toBe('2027-01-15');
  });
});
