import assert from 'node:assert/strict';

import { dequal } from 'dequal';

import { describeDays } from '@/domain/day-summary';
import { COLLECTION_NAMES, DIMENSIONS, type CollectionRecords } from '@/domain/models';
import { selectTrackerData } from '@/store/selectors';

import { EMPTY_FIELDS, getLocalDate, omitEmptyValues, shiftDate, type Observation } from './model';
import type { SimulatedPhone } from './simulated-phone';

// Storage is read as raw JSON, so that a fault in the repository cannot hide itself.
function parseValue({ services }: SimulatedPhone, key: string) {
  return JSON.parse(services.storage.values.get(key) ?? 'null');
}

function listStoredRecords<Name extends keyof CollectionRecords>(
  phone: SimulatedPhone,
  name: Name,
): CollectionRecords[Name][] {
  const keys = [...phone.services.storage.values.keys()];
  return keys.filter((key) => key.startsWith(`${name}/`)).flatMap((key) => parseValue(phone, key));
}

export function observeStorage(phone: SimulatedPhone): Observation {
  const profile = parseValue(phone, 'profile');
  const cycles: { startDate: string }[] = parseValue(phone, 'cycles')?.cycles ?? [];
  const days = listStoredRecords(phone, 'dayLogs').map((log) => {
    const entries = Object.entries(log).filter(([name]) => name in EMPTY_FIELDS);
    return [log.date, omitEmptyValues(entries)] as const;
  });
  return {
    startedAtMs: profile ? Date.parse(profile.disclaimerAcceptedAt) : null,
    isSyncEnabled: parseValue(phone, 'device')?.isHealthSyncEnabled ?? false,
    periodStarts: cycles.map((cycle) => cycle.startDate),
    days: Object.fromEntries(days.filter(([, fields]) => Object.keys(fields).length > 0)),
    hrvByDate: Object.fromEntries(
      listStoredRecords(phone, 'samples').map((sample) => [sample.date, sample.value]),
    ),
  };
}

export function assertAppIsOpen(phone: SimulatedPhone): void {
  const { records, runtime } = phone.process.store.getState();
  const { clock, storage, watchLink } = phone.services;
  assert.equal(records.status, storage.values.has('profile') ? 'ready' : 'onboarding');
  assert.equal(records.unreadableKeys.join(), '');
  assert.equal(runtime.currentDate, getLocalDate(clock.timeMs, clock.timeZone));
  assert.ok(
    records.status !== 'ready' || records.loadedMonths.includes(runtime.currentDate.slice(0, 7)),
  );
  assert.equal(watchLink.inbox.length, 0);
  assert.equal(
    [...storage.values.keys()].filter((key) => /^(journal|staged)/.test(key)).join(),
    '',
  );
}

/** A key that the state lists as unreadable is exempt. */
export function assertMemoryEqualsStorage(phone: SimulatedPhone): void {
  const { records } = phone.process.store.getState();
  if (records.status !== 'ready') return;

  function assertEqualValue(key: string, inMemory: unknown, stored: unknown): void {
    if (records.unreadableKeys.includes(key) || dequal(inMemory, stored)) return;
    assert.fail(
      `${key} is ${JSON.stringify(inMemory)} in memory, stored ${JSON.stringify(stored)}`,
    );
  }

  const { schemaVersion: _schemaVersion, ...profile } = parseValue(phone, 'profile');
  assertEqualValue('profile', records.profile, profile);
  assertEqualValue('cycles', records.history, parseValue(phone, 'cycles'));
  assertEqualValue('device', records.device, parseValue(phone, 'device') ?? records.device);
  for (const name of COLLECTION_NAMES) {
    for (const month of records.loadedMonths) {
      const key = `${name}/${month}`;
      const stored: { id: string }[] = parseValue(phone, key) ?? [];
      const storedById = Object.fromEntries(stored.map((record) => [record.id, record]));
      assertEqualValue(key, records.collections[name][month], storedById);
    }
  }
}

export function assertScoresAreInRange(phone: SimulatedPhone): void {
  const data = selectTrackerData(phone.process.store.getState());
  const range = {
    startDate: shiftDate(data.currentDate, -3),
    endDate: shiftDate(data.currentDate, 6),
  };
  for (const { date, score } of describeDays(data, range)) {
    if (!score) continue;
    for (const name of [...DIMENSIONS, 'energy'] as const) {
      const value = score[name];
      assert.ok(
        Number.isInteger(value) && value >= 0 && value <= 100,
        `${date} ${name} is ${value}`,
      );
    }
  }
}
