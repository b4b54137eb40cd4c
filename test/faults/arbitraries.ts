import fc from 'fast-check';

import type { StorageFault } from './faulty-storage';
import type { Fields } from './model';

export type Command =
  | { type: 'save'; daysAgo: number; fields: Fields; isPeriodStart: boolean }
  | { type: 'delete'; daysAgo: number }
  | { type: 'sync'; daysAgo: number; valueMs: number }
  | { type: 'sendWatchMessage'; minutesAgo: number; answers: { energy: number; mood?: number } }
  | { type: 'repeatWatchMessages' }
  | { type: 'import'; startDaysAgo: number; days: { daysAgo: number; energy: number }[] }
  | { type: 'restore'; daysAgo: number; energy: number }
  | { type: 'deleteAll' }
  | { type: 'onboard'; daysAgo: number }
  | { type: 'moveClock'; hours: number }
  | { type: 'changeTimeZone'; timeZone: string }
  | { type: 'relaunch' };

export interface Step {
  command: Command;
  /** Whether the app returns to the foreground while the command runs. */
  isResuming: boolean;
  fault: StorageFault | null;
  /** A second fault, during the launch or the return to the foreground that follows the first. */
  recoveryFault: StorageFault | null;
}

const TIME_ZONES = ['UTC', 'America/Santiago', 'Pacific/Auckland', 'America/Los_Angeles'];

// Few distinct values, so that commands collide. They span a month boundary and an unloaded month.
const daysAgo = fc.constantFrom(0, 0, 0, 1, 3, 14, 400);
const scale = fc.integer({ min: 1, max: 5 });
const notes = fc.constantFrom('Tired', 'Long run');

function createCommand<Type extends string, Values extends object>(
  type: Type,
  weight: number,
  model: { [Key in keyof Values]: fc.Arbitrary<Values[Key]> },
): fc.WeightedArbitrary<Values & { type: Type }> {
  return { weight, arbitrary: fc.record<Values>(model).map((values) => ({ ...values, type })) };
}

const commands: fc.Arbitrary<Command> = fc.oneof(
  createCommand('save', 5, {
    daysAgo,
    fields: fc.record({ notes, energy: scale, mood: scale }, { requiredKeys: ['notes'] }),
    isPeriodStart: fc.boolean(),
  }),
  createCommand('delete', 4, { daysAgo }),
  createCommand('sync', 2, { daysAgo, valueMs: fc.constantFrom(0.001, 40, 55, 1e6) }),
  createCommand('sendWatchMessage', 4, {
    minutesAgo: fc.constantFrom(0, 0, 5, 1_500),
    answers: fc.record({ energy: scale, mood: scale }, { requiredKeys: ['energy'] }),
  }),
  createCommand('repeatWatchMessages', 2, {}),
  createCommand('import', 2, {
    startDaysAgo: daysAgo,
    days: fc.uniqueArray(fc.record({ daysAgo, energy: scale }), {
      selector: (day) => day.daysAgo,
      maxLength: 2,
    }),
  }),
  createCommand('restore', 2, { daysAgo, energy: scale }),
  createCommand('deleteAll', 1, {}),
  createCommand('moveClock', 2, {
    hours: fc.constantFrom(1, -1, 20, -20, 600, -600, 9_600, -9_600),
  }),
  createCommand('changeTimeZone', 1, { timeZone: fc.constantFrom(...TIME_ZONES) }),
  createCommand('relaunch', 1, {}),
);

const kind = fc.constantFrom('failure', 'restart');
// A save makes fewer than 10 calls, and a restore with its launch about 100, most of them reads.
const faults = fc.oneof(
  fc.constant(null),
  fc.record({ kind, callIndex: fc.nat(8) }),
  fc.record({ kind, callIndex: fc.noBias(fc.nat(110)) }),
  fc.record({ kind, callIndex: fc.nat(2), isWriteOnly: fc.constant(true) }),
  fc.record({ kind, callIndex: fc.noBias(fc.nat(18)), isWriteOnly: fc.constant(true) }),
);

export const stepSequences: fc.Arbitrary<Step[]> = fc.array(
  fc.record({
    command: commands,
    isResuming: fc.constantFrom(false, false, false, false, true),
    fault: faults,
    recoveryFault: fc.option(faults, { freq: 2 }),
  }),
  { minLength: 1, maxLength: 14, size: 'max' },
);
