import { getPhase, isFertileDay, listPhaseSegments } from './phases';

const layout = { cycleLength: 28, periodLength: 5 };

describe('getPhase', () => {
  it.each([
    [1, 'menstrual'],
    [5, 'menstrual'],
    [6, 'follicular'],
    [12, 'follicular'],
    [13, 'ovulatory'],
    [15, 'ovulatory'],
    [16, 'luteal'],
    [40, 'luteal'],
  ])('maps day %i of a 28-day cycle to %s', (cycleDay, expected) => {
    expect(getPhase(cycleDay, layout)).toBe(expected);
  });

  it('places ovulation 14 days before the predicted length', () => {
    const phases = [19, 20, 22, 23].map((day) => getPhase(day, { ...layout, cycleLength: 35 }));
    expect(phases).toEqual(['follicular', 'ovulatory', 'ovulatory', 'luteal']);
  });

  it('prefers menstrual where the period overlaps ovulation', () => {
    expect(getPhase(7, { cycleLength: 21, periodLength: 7 })).toBe('menstrual');
  });
});

describe('isFertileDay', () => {
  it.each([
    [8, false],
    [9, true],
    [15, true],
    [16, false],
  ])('reports day %i of a 28-day cycle as %s', (cycleDay, expected) => {
    expect(isFertileDay(cycleDay, layout)).toBe(expected);
  });
});

describe('listPhaseSegments', () => {
  it('lists the four phases in order', () => {
    expect(listPhaseSegments(layout, 28)).toEqual([
      { phase: 'menstrual', dayCount: 5 },
      { phase: 'follicular', dayCount: 7 },
      { phase: 'ovulatory', dayCount: 3 },
      { phase: 'luteal', dayCount: 13 },
    ]);
  });

  it('omits phases without days', () => {
    expect(listPhaseSegments({ cycleLength: 21, periodLength: 10 }, 21)).toEqual([
      { phase: 'menstrual', dayCount: 10 },
      { phase: 'luteal', dayCount: 11 },
    ]);
  });
});
