import { trackKeepAwake } from '@test/keep-awake';
import { advanceTime, pressControl, screen } from '@test/render-app';
import { renderRoute } from '@test/route-helpers';

const EXPECTED_STEPS = [
  { instruction: 'Breathe in', durationMs: 4000 },
  { instruction: 'Hold', durationMs: 7000 },
  { instruction: 'Breathe out', durationMs: 8000 },
];

it('runs 4 cycles of 4, 7 and 8 seconds with the screen on, and saves the session', async () => {
  const isScreenAwake = trackKeepAwake();
  const { readRecords } = await renderRoute('/');

  await pressControl(/^4-7-8 breathing/);
  await pressControl('4 cycles', 'radio');
  await pressControl('Start');

  for (const cycleNumber of [1, 2, 3, 4]) {
    expect(screen.getByText(`Cycle ${cycleNumber} of 4`)).toBeOnTheScreen();
    for (const { instruction, durationMs } of EXPECTED_STEPS) {
      expect(screen.getByText(instruction)).toBeOnTheScreen();
      await advanceTime(durationMs - 1);
      expect(screen.getByText(instruction)).toBeOnTheScreen();
      expect(isScreenAwake()).toBe(true);
      await advanceTime(1);
    }
  }
  await advanceTime();

  expect(screen.getByText('Session complete')).toBeOnTheScreen();
  expect((await readRecords()).sessions).toMatchObject([
    { startedAt: '2027-01-11T09:41:00.000Z', cycles: 4, completed: true },
  ]);
});
