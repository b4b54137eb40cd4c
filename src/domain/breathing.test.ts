import { getBreathingPosition, getSessionDurationMs } from './breathing';

describe('getBreathingPosition', () => {
  it.each([
    [0, 1, 'inhale', 4000],
    [3999, 1, 'inhale', 1],
    [4000, 1, 'hold', 7000],
    [11_000, 1, 'exhale', 8000],
    [19_000, 2, 'inhale', 4000],
    [75_999, 4, 'exhale', 1],
  ])('at %i ms is in cycle %i, step %s', (elapsedMs, cycleNumber, name, stepRemainingMs) => {
    expect(getBreathingPosition(elapsedMs)).toMatchObject({
      cycleNumber,
      step: { name },
      stepRemainingMs,
    });
  });
});

describe('getSessionDurationMs', () => {
  it('is 76 seconds for 4 cycles', () => {
    expect(getSessionDurationMs(4)).toBe(76_000);
  });
});
