import { rejectCalls } from '@test/faults/faulty-storage';
import { createSeededServices, launchStore } from '@test/test-store';

import { resumeApp } from './lifecycle';
import { setReminderEnabled, setReminderTime } from './reminders';
import { selectDeviceSettings } from './selectors';

let services;
let store;

beforeEach(async () => {
  services = await createSeededServices();
  store = await launchStore(services);
});

it('does not ask for the permission on launch', () => {
  expect(services.reminders.permission).toBe('undetermined');
});

it('stays off when the permission is refused', async () => {
  services.reminders.promptAnswer = 'denied';
  await store.dispatch(setReminderEnabled(true));
  expect(services.reminders.scheduledTime).toBeNull();
  expect(selectDeviceSettings(store.getState()).isReminderEnabled).toBe(false);
});

it('schedules nothing when the setting cannot be saved', async () => {
  rejectCalls(services.storage, 'setItem', 'device');
  await expect(store.dispatch(setReminderEnabled(true))).rejects.toThrow('Injected');
  expect(services.reminders.scheduledTime).toBeNull();
});

describe('when it is on', () => {
  beforeEach(() => store.dispatch(setReminderEnabled(true)));

  it('is scheduled at notifyTime', () => {
    expect(services.reminders.scheduledTime).toBe('20:00');
  });

  it('follows a new time', async () => {
    await store.dispatch(setReminderTime('07:30'));
    expect(services.reminders.scheduledTime).toBe('07:30');
  });

  it('is cancelled when it is turned off', async () => {
    await store.dispatch(setReminderEnabled(false));
    expect(services.reminders.scheduledTime).toBeNull();
  });

  it('is cancelled on foreground after the permission was revoked', async () => {
    services.reminders.permission = 'denied';
    await store.dispatch(resumeApp());
    expect(services.reminders.scheduledTime).toBeNull();
  });

  it('stays scheduled when the device settings cannot be read', async () => {
    rejectCalls(services.storage, 'getItem', 'device');
    await launchStore(services);
    expect(services.reminders.scheduledTime).toBe('20:00');
  });

  it('can be turned off after a failed read of the device settings', async () => {
    rejectCalls(services.storage, 'getItem', 'device');
    store = await launchStore(services);
    await store.dispatch(setReminderEnabled(false));
    expect(services.reminders.scheduledTime).toBeNull();
  });
});
