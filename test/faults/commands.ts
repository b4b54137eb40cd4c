import { deleteDayEntry, saveDayEntry } from '@/store/day-entries';
import { deleteAllData } from '@/store/delete-all-data';
import { syncHealth } from '@/store/health-sync';
import { mergeImport, previewImport, restoreBackup } from '@/store/import-data';
import { launchApp, refreshCurrentDate } from '@/store/lifecycle';
import { completeOnboarding } from '@/store/onboarding';
import type { AppThunk } from '@/store/types';
import { receiveWatchMessages } from '@/store/watch';
import { buildDayLog, buildHistory, buildSample, buildSnapshot } from '@test/builders';
import { buildPickedFile } from '@test/fake-files';

import type { Command } from './arbitraries';
import {
  addPeriodStart,
  applyEdit,
  applyPhoneEdit,
  createEmptyModel,
  EMPTY_FIELDS,
  getLocalDate,
  isDayEmpty,
  isSamePeriod,
  shiftDate,
  type Effect,
} from './model';
import { startProcess, type SimulatedPhone } from './simulated-phone';

/** A command as the app runs it and as the model predicts it. */
export interface Operation {
  thunk: AppThunk;
  /** All of them apply once the thunk resolves. Otherwise any subset may. */
  effects: Effect[];
  /** Whether the effects must apply even when the thunk does not resolve. */
  isDurable?: boolean;
  /** Whether the thunk reads the health store. */
  isSyncing?: boolean;
}

type CommandOf<Type> = Extract<Command, { type: Type }>;

function getPastDate({ services: { clock } }: SimulatedPhone, daysAgo: number): string {
  return shiftDate(getLocalDate(clock.timeMs, clock.timeZone), -daysAgo);
}

/** 20:00 UTC is far from midnight in each time zone, so every local date has one reading at most. */
export function setHrvReading(phone: SimulatedPhone, daysAgo: number, valueMs: number): void {
  const { readings } = phone.services.healthStore.state;
  const sourceId = getPastDate(phone, daysAgo);
  const startMs = Date.parse(`${sourceId}T20:00:00Z`);
  const otherReadings = readings.hrv.filter((reading) => reading.sourceId !== sourceId);
  readings.hrv = [...otherReadings, { sourceId, startMs, endMs: startMs, valueMs }];
}

function prepareSave(phone: SimulatedPhone, command: CommandOf<'save'>): Operation {
  const { daysAgo, fields, isPeriodStart } = command;
  const date = getPastDate(phone, daysAgo);
  const effects: Effect[] = [
    (model) => applyPhoneEdit(model, date, fields, phone.services.clock.timeMs),
  ];
  if (isPeriodStart) effects.push((model) => addPeriodStart(model, date));
  return {
    thunk: saveDayEntry(date, isPeriodStart ? { ...fields, isPeriodStart } : fields),
    effects,
  };
}

function prepareDelete(phone: SimulatedPhone, { daysAgo }: CommandOf<'delete'>): Operation {
  const date = getPastDate(phone, daysAgo);
  return {
    thunk: deleteDayEntry(date),
    effects: [
      (model) => applyPhoneEdit(model, date, EMPTY_FIELDS, phone.services.clock.timeMs),
      (model) => (model.periodStarts = model.periodStarts.filter((start) => start !== date)),
    ],
  };
}

function prepareDelivery(
  phone: SimulatedPhone,
  messages: SimulatedPhone['watchMessages'],
): Operation {
  for (const message of messages) phone.services.watchLink.deliverMessage(message);
  const effects = messages.map(({ date, updatedAt, ...answers }): Effect => (model) => {
    const timeMs = Date.parse(updatedAt);
    if (timeMs >= (model.startedAtMs ?? Infinity)) applyEdit(model, date, answers, timeMs);
  });
  return { thunk: receiveWatchMessages(), effects, isDurable: true };
}

function prepareWatchMessage(
  phone: SimulatedPhone,
  { minutesAgo, answers }: CommandOf<'sendWatchMessage'>,
): Operation {
  const { clock } = phone.services;
  // The half second keeps the timestamp distinct from that of every phone edit.
  const timeMs = clock.timeMs - minutesAgo * 60_000 - 500;
  const date = getLocalDate(timeMs, clock.timeZone);
  const message = { date, updatedAt: new Date(timeMs).toISOString(), ...answers };
  phone.watchMessages.push(message);
  return prepareDelivery(phone, [message]);
}

function prepareImport(phone: SimulatedPhone, command: CommandOf<'import'>): Operation {
  const { files, clock } = phone.services;
  const startDate = getPastDate(phone, command.startDaysAgo);
  const days = command.days.map(({ daysAgo, energy }) => ({
    date: getPastDate(phone, daysAgo),
    energy,
  }));
  const rows = days.map(({ date, energy }) => `${date},,,${energy}`);
  files.pickedFile = buildPickedFile(
    ['date,period_start,flow,energy', `${startDate},yes,,`, ...rows].join('\n'),
  );

  const importStart: Effect = (model) => {
    const isKnown = model.periodStarts.some((start) => isSamePeriod(start, startDate));
    if (!isKnown) addPeriodStart(model, startDate);
  };
  const dayEffects = days.map(({ date, energy }): Effect => (model) => {
    if (isDayEmpty(model, date)) applyPhoneEdit(model, date, { energy }, clock.timeMs);
  });
  return {
    async thunk(dispatch) {
      const preview = await dispatch(previewImport());
      if (preview?.kind !== 'merge') throw new Error(`Expected a merge, received ${preview?.kind}`);
      await dispatch(mergeImport(preview.file));
    },
    effects: [importStart, ...dayEffects],
  };
}

function prepareRestore(
  phone: SimulatedPhone,
  { daysAgo, energy }: CommandOf<'restore'>,
): Operation {
  const date = getPastDate(phone, daysAgo);
  const sampleDate = shiftDate(date, -45);
  const log = buildDayLog(date, { energy });
  const snapshot = buildSnapshot({
    history: buildHistory(date),
    dayLogs: [log],
    samples: [buildSample(sampleDate, 'hrv_ms', 47)],
  });
  const replaceRecords: Effect = (model) => {
    model.startedAtMs = Date.parse(snapshot.profile.disclaimerAcceptedAt);
    model.periodStarts = [date];
    model.days = { [date]: { energy: { value: energy, timeMs: Date.parse(log.updatedAt) } } };
    model.hrvByDate = { [sampleDate]: 47 };
  };
  return { thunk: restoreBackup(snapshot), effects: [replaceRecords], isSyncing: true };
}

function prepareOnboarding(phone: SimulatedPhone, { daysAgo }: CommandOf<'onboard'>): Operation {
  const lastPeriodStart = getPastDate(phone, daysAgo);
  const answers = { lastPeriodStart, typicalCycleLen: 28, typicalPeriodLen: 5, irregular: false };
  return {
    thunk: completeOnboarding(answers, true),
    effects: [
      (model) => (model.isSyncEnabled = true),
      (model) => (model.periodStarts = [lastPeriodStart]),
      (model) => {
        model.isSyncEnabled = true;
        model.periodStarts = [lastPeriodStart];
        model.startedAtMs = phone.services.clock.timeMs;
      },
    ],
    isSyncing: true,
  };
}

/** Applies the part of `command` that happens outside the app, and returns the rest. */
export function prepareOperation(phone: SimulatedPhone, command: Command): Operation {
  switch (command.type) {
    case 'save':
      return prepareSave(phone, command);
    case 'delete':
      return prepareDelete(phone, command);
    case 'sendWatchMessage':
      return prepareWatchMessage(phone, command);
    case 'repeatWatchMessages':
      return prepareDelivery(phone, phone.watchMessages);
    case 'import':
      return prepareImport(phone, command);
    case 'restore':
      return prepareRestore(phone, command);
    case 'onboard':
      return prepareOnboarding(phone, command);
    case 'deleteAll':
      return {
        thunk: deleteAllData(),
        effects: [(model) => Object.assign(model, createEmptyModel())],
      };
    case 'sync':
      setHrvReading(phone, command.daysAgo, command.valueMs);
      return { thunk: syncHealth(), effects: [], isSyncing: true };
    case 'moveClock':
      phone.services.clock.timeMs += command.hours * 3_600_000;
      return { thunk: refreshCurrentDate(), effects: [] };
    case 'changeTimeZone':
      phone.services.clock.timeZone = command.timeZone;
      return { thunk: refreshCurrentDate(), effects: [] };
    case 'relaunch':
      phone.process = startProcess(phone.services);
      return { thunk: launchApp(), effects: [], isSyncing: true };
  }
}
