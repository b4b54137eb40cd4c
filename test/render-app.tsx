import { router, type Href } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, TextInput, type AppStateStatus } from 'react-native';

import { AppProviders } from '@/components/shell/AppProviders';
import { readSnapshot } from '@/db/read-records';
import { toEpochMs, type IsoDate } from '@/domain/dates';
import type { DeviceSettings, RecordSnapshot } from '@/domain/models';
import type { DateTimePickerProps } from '@/services/date-time-picker';
import { createAppStore } from '@/store/create-store';

import { createTestServices, seedStorage, type TestServices } from './test-services';

export { screen };

const MS_PER_MINUTE = 60_000;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

function TextPicker({ label, value, onChange }: DateTimePickerProps) {
  return <TextInput aria-label={`${label} picker`} value={value} onChangeText={onChange} />;
}

/** Advances the fake timers and the clock, and waits for the storage work that follows. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime();
}

export async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Both presses arrive before the first one has rendered. */
export async function pressControlTwice(name: string | RegExp) {
  const control = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime();
}

/** Opens `url` as a link does while the app runs. */
export async function openLink(url: Href) {
  await act(async () => router.navigate(url));
  await advanceTime();
}

/** Goes back as the system's back gesture does. */
export async function navigateBack() {
  await act(async () => router.back());
  await advanceTime();
}

export function getPathname() {
  return (screen as ReturnType<typeof renderRouter>).getPathname();
}

/** Runs the clock through the midnight that starts `date`, with the app in the foreground. */
export async function advanceToMidnight(date: IsoDate) {
  jest.setSystemTime(toEpochMs(date, '00:00', 'UTC') - MS_PER_MINUTE);
  await advanceTime(MS_PER_MINUTE);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens the date or time row named `label` and picks `value`. */
export async function pickValue(label: string, value: string) {
  await pressControl(new RegExp(`^${label},`));
  await fillField(`${label} picker`, value);
}

interface RenderOptions {
  /** Omit it for a fresh install, or to keep what `services` has stored. */
  records?: RecordSnapshot;
  device?: Partial<DeviceSettings>;
  services?: TestServices;
  url?: string;
}

/** Launches the real routes on fake services. The clock starts at `services.clock.timeMs`. */
export async function renderApp({
  records,
  device,
  services = createTestServices(),
  url = '/',
}: RenderOptions = {}) {
  jest.useFakeTimers({ now: services.clock.timeMs });
  services.clock.getTimeMs = () => Date.now();
  services.DateTimePicker = TextPicker;
  if (records) await seedStorage(services, records, device);

  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const store = createAppStore(services);
  renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime();

  const readRecords = async () => (await services.repository.runSession(readSnapshot)).value;
  return { services, store, readRecords };
}

/** Ends the running app and launches it again on the same storage. */
export async function relaunchApp(services: TestServices, url = '/') {
  screen.unmount();
  services.clock.timeMs = Date.now();
  return renderApp({ services, url });
}
