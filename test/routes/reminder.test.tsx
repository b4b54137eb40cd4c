import { act, fireEvent } from 'expo-router/testing-library';

import { buildSnapshot, CURRENT_DATE } from '@test/builders';
import {
  advanceTime,
  fillField,
  getPathname,
  leaveAndReturn,
  pickValue,
  pressControl,
  renderApp,
  screen,
} from '@test/render-app';
import { renderRoute } from '@test/route-helpers';
import { createTestServices, type TestServices } from '@test/test-services';

const SYSTEM_SETTINGS_LABEL = 'Allow notifications in system settings';

const getReminderSwitch = () => screen.getByRole('switch', { name: 'Daily reminder' });

async function enableReminder() {
  const app = await renderRoute('/settings');
  await pressControl('Daily reminder', 'switch');
  return app;
}

async function tapReminder({ reminders }: TestServices) {
  await act(async () => reminders.tapReminder());
  await advanceTime();
}

describe('schedule', () => {
  it('starts at 20:00', async () => {
    const { services } = await enableReminder();

    expect(getReminderSwitch()).toBeChecked();
    expect(services.reminders.scheduledTime).toBe('20:00');
  });

  it('moves to the picked time', async () => {
    const { services } = await enableReminder();

    await pickValue('Time', '07:30');

    expect(services.reminders.scheduledTime).toBe('07:30');
  });

  it('keeps the last time when the picker reports one during the previous save', async () => {
    const { services } = await enableReminder();
    await pressControl('Time, 20:00');

    fireEvent.changeText(screen.getByLabelText('Time picker'), '07:00');
    await fillField('Time picker', '07:30');

    expect(services.reminders.scheduledTime).toBe('07:30');
  });

  it('follows a 12-hour clock', async () => {
    const { services } = await enableReminder();

    services.region.uses24HourClock = false;
    await leaveAndReturn();

    expect(screen.getByText(/^8:00 pm$/i)).toBeOnTheScreen();
  });

  it('is cancelled by the switch', async () => {
    const { services } = await enableReminder();

    await pressControl('Daily reminder', 'switch');

    expect(services.reminders.scheduledTime).toBeNull();
  });
});

describe('permission', () => {
  it('schedules nothing and links to system settings when it is refused', async () => {
    const { services } = await renderRoute('/settings');
    services.reminders.promptAnswer = 'denied';
    const openSettings = jest.spyOn(services.reminders, 'openSettings');

    await pressControl('Daily reminder', 'switch');
    await pressControl(SYSTEM_SETTINGS_LABEL);

    expect(getReminderSwitch()).not.toBeChecked();
    expect(services.reminders.scheduledTime).toBeNull();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('shows the reminder as off after it is revoked in system settings', async () => {
    const { services } = await enableReminder();

    services.reminders.permission = 'denied';
    await leaveAndReturn();

    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText(SYSTEM_SETTINGS_LABEL)).toBeOnTheScreen();
  });
});

describe('tap', () => {
  it('opens the log of the day on which it happens', async () => {
    const { services } = await renderRoute('/settings');
    jest.setSystemTime(Date.parse('2027-01-12T20:00:00Z'));

    await tapReminder(services);

    expect(getPathname()).toBe('/log/2027-01-12');
    expect(screen.getByLabelText('Notes')).toBeOnTheScreen();
  });

  it("opens today's log above Today on a cold start", async () => {
    const services = createTestServices();
    // The native adapter reports the tap that launched the app as soon as it has a listener.
    jest.spyOn(services.reminders, 'subscribeToTaps').mockImplementationOnce((listener) => {
      listener();
      return () => {};
    });

    await renderApp({ services, records: buildSnapshot() });
    expect(getPathname()).toBe(`/log/${CURRENT_DATE}`);
    await pressControl('Close');

    expect(screen.getByRole('img', { name: 'Cycle day 11' })).toBeOnTheScreen();
  });

  it("keeps the entries of today's open form", async () => {
    const { services } = await renderRoute(`/log/${CURRENT_DATE}`);
    await fillField('Notes', 'Long day');

    await tapReminder(services);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Long day');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it("keeps the entries of another day's open form", async () => {
    const { services } = await renderRoute('/log/2027-01-05');
    await fillField('Notes', 'Long day');

    await tapReminder(services);
    expect(getPathname()).toBe(`/log/${CURRENT_DATE}`);
    await pressControl('Close');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Long day');
  });
});
