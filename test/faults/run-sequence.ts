import assert from 'node:assert/strict';

import { dequal } from 'dequal';

import { launchApp, resumeApp } from '@/store/lifecycle';
import { flushPromises } from '@test/test-store';

import type { Command, Step } from './arbitraries';
import { prepareOperation, setHrvReading } from './commands';
import type { StorageFault } from './faulty-storage';
import {
  assertAppIsOpen,
  assertMemoryEqualsStorage,
  assertScoresAreInRange,
  observeStorage,
} from './invariants';
import {
  applyEffects,
  applySync,
  createEmptyModel,
  observeModel,
  type Effect,
  type Model,
} from './model';
import { createSimulatedPhone, startProcess, type SimulatedPhone } from './simulated-phone';

/** The commands that are possible without a profile. Any other is replaced by onboarding. */
const ONBOARDING_COMMANDS: Command['type'][] = ['restore', 'relaunch', 'moveClock'];
const BASELINE_DAYS = 8;

function listSubsets<T>(items: readonly T[]): T[][] {
  return items.reduce<T[][]>(
    (subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])],
    [[]],
  );
}

/** A launch follows a restart, and a return to the foreground follows a failure. */
async function recoverFromFault(
  phone: SimulatedPhone,
  nextFault: StorageFault | null,
): Promise<void> {
  const isRestart = phone.process.storage.triggeredFault === 'restart';
  if (isRestart) phone.process = startProcess(phone.services);
  else assertMemoryEqualsStorage(phone);

  phone.process.storage.injectFault(nextFault);
  void phone.process.store.dispatch(isRestart ? launchApp() : resumeApp());
  await flushPromises();
  if (phone.process.storage.triggeredFault) await recoverFromFault(phone, null);
}

/** Runs `step` and returns each list of effects that the rules allow as its outcome. */
async function runStep(phone: SimulatedPhone, step: Step): Promise<Effect[][]> {
  const { clock, healthStore } = phone.services;
  clock.timeMs += 1_000;
  const { thunk, effects, isDurable, isSyncing } = prepareOperation(phone, step.command);
  const { store, storage } = phone.process;

  let isAcknowledged = false;
  let rejection: unknown;
  storage.injectFault(step.fault);
  if (step.isResuming) void store.dispatch(resumeApp());
  store.dispatch(thunk).then(
    () => (isAcknowledged = true),
    (error: unknown) => (rejection = error),
  );
  await flushPromises();

  const hasFault = storage.triggeredFault !== null;
  assert.ok(isAcknowledged || hasFault, `The thunk failed without a fault: ${String(rejection)}`);
  if (hasFault) await recoverFromFault(phone, step.recoveryFault);

  const outcomes = isAcknowledged || isDurable ? [effects] : listSubsets(effects);
  if (!isSyncing && !step.isResuming && !hasFault) return outcomes;
  const syncEffect: Effect = (model) => applySync(model, healthStore.state.readings.hrv, clock);
  return outcomes.map((outcome) => [...outcome, syncEffect]);
}

/** Several can remain, because an interrupted edit may have changed only a timestamp. */
function filterModels(phone: SimulatedPhone, models: Model[]): Model[] {
  const observation = observeStorage(phone);
  const matches = models.filter((model) => dequal(observeModel(model), observation));
  if (matches.length === 0) {
    const expected = JSON.stringify(models.map(observeModel));
    assert.fail(`Storage holds ${JSON.stringify(observation)}, expected one of ${expected}`);
  }
  return [...new Map(matches.map((model) => [JSON.stringify(model), model])).values()];
}

/** Runs `steps` from a fresh install. It rejects at the first step that violates an invariant. */
export async function runSequence(steps: readonly Step[]): Promise<void> {
  const phone = createSimulatedPhone();
  for (let daysAgo = 1; daysAgo <= BASELINE_DAYS; daysAgo += 1) {
    setHrvReading(phone, daysAgo, 46 + daysAgo);
  }
  await phone.process.store.dispatch(launchApp());

  let models = [createEmptyModel()];
  for (const [index, step] of steps.entries()) {
    const isPossible =
      phone.services.storage.values.has('profile') ||
      ONBOARDING_COMMANDS.includes(step.command.type);
    const command: Command = isPossible
      ? step.command
      : { type: 'onboard', daysAgo: 10 + 5 * index };
    const outcomes = await runStep(phone, { ...step, command });

    models = filterModels(
      phone,
      models.flatMap((model) => outcomes.map((effects) => applyEffects(model, effects))),
    );
    assertAppIsOpen(phone);
    assertMemoryEqualsStorage(phone);
    assertScoresAreInRange(phone);
  }
}
