import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { CURRENT_DATE } from '@test/builders';
import { trackKeepAwake } from '@test/keep-awake';
import {
  advanceTime,
  getPathname,
  leaveAndReturn,
  openLink,
  pressControl,
  screen,
  setAppState,
} from '@test/render-app';
import { renderRoute, simulateFullStorage } from '@test/route-helpers';

jest.mock('expo-haptics');

const CYCLE_MS = 19_000;

async function startSession(records = {}) {
  const app = await renderRoute('/breathing', records);
  await pressControl('Start');
  return app;
}

async function completeCycles(cycleCount: number) {
  await advanceTime(cycleCount * CYCLE_MS);
  await advanceTime();
}

function expectStep(instruction: string, remainingSeconds: number) {
  expect(screen.getByText(instruction)).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(String(remainingSeconds));
}

function buildSession(date: string) {
  const startedAt = `${date}T07:00:00.000Z`;
  return { id: startedAt, date, startedAt, cycles: 4, completed: true };
}

it('runs 8 cycles when chosen', async () => {
  const { readRecords } = await renderRoute('/breathing');
  await pressControl('8 cycles', 'radio');
  await pressControl('Start');

  await completeCycles(7);
  expect(screen.getByText('Cycle 8 of 8')).toBeOnTheScreen();
  await completeCycles(1);

  expect((await readRecords()).sessions).toMatchObject([{ cycles: 8, completed: true }]);
});

it('does not drift when a tick is 2.5 seconds late', async () => {
  await startSession();

  jest.setSystemTime(Date.now() + 2500);
  await advanceTime(1499);
  expectStep('Breathe in', 1);
  await advanceTime(1);

  expectStep('Hold', 7);
});

it('gives one haptic and one announcement per step', async () => {
  await renderRoute('/breathing');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  jest.mocked(impactAsync).mockClear();

  await pressControl('Start');
  for (let second = 0; second < 19; second++) await advanceTime(1000);

  expect(announce.mock.calls.flat()).toEqual([
    'Breathe in for 4',
    'Hold for 7',
    'Breathe out for 8',
    'Breathe in for 4',
  ]);
  expect(impactAsync).toHaveBeenCalledTimes(4);
});

describe('pause', () => {
  it('holds the position from leaving the app until Resume', async () => {
    await startSession();
    await advanceTime(6000);

    await setAppState('background');
    await advanceTime(120_000);
    await setAppState('active');
    expectStep('Paused', 5);
    await pressControl('Resume');
    await advanceTime(1000);

    expectStep('Hold', 4);
  });

  it('starts when another screen opens on top', async () => {
    await startSession();
    await advanceTime(6000);

    await openLink(`/log/${CURRENT_DATE}`);
    await advanceTime(5000);
    await pressControl('Close');

    expectStep('Paused', 5);
  });
});

describe('keep awake', () => {
  it('is on only from Start to completion', async () => {
    const isScreenAwake = trackKeepAwake();
    await renderRoute('/breathing');
    expect(isScreenAwake()).toBe(false);

    await pressControl('Start');
    expect(isScreenAwake()).toBe(true);
    await completeCycles(4);

    expect(isScreenAwake()).toBe(false);
  });

  it.each([
    { event: 'a pause', interruptSession: leaveAndReturn },
    { event: 'End session', interruptSession: () => pressControl('End session') },
    { event: 'Close', interruptSession: () => pressControl('Close') },
  ])('is off after $event', async ({ interruptSession }) => {
    const isScreenAwake = trackKeepAwake();
    await startSession();

    await interruptSession();

    expect(isScreenAwake()).toBe(false);
  });
});

describe('finish', () => {
  it("counts this week's sessions", async () => {
    await startSession({ sessions: [buildSession('2027-01-10'), buildSession(CURRENT_DATE)] });

    await completeCycles(4);

    expect(screen.getByText('2 sessions this week')).toBeOnTheScreen();
  });

  it('returns to Today on Done', async () => {
    await startSession();
    await completeCycles(4);

    await pressControl('Done');

    expect(getPathname()).toBe('/');
  });

  it('saves nothing for a session that was ended early', async () => {
    const { readRecords } = await startSession();
    await completeCycles(3);

    await pressControl('End session');
    await completeCycles(1);

    expect((await readRecords()).sessions).toEqual([]);
  });

  it('offers a retry after a failed save', async () => {
    const { services } = await startSession();
    const fullStorage = simulateFullStorage(services);

    await completeCycles(4);
    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't save this session/);
    fullStorage.mockRestore();
    await pressControl('Try again');

    expect(screen.getByText('1 session this week')).toBeOnTheScreen();
  });
});
