import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, TextInput, type AppStateStatus } from 'react-native';

import { AppProviders } from '@/components/shell/AppProviders';
import { readSnapshot } from '@/db/read-records';
import type { DeviceSettings, RecordSnapshot } from '@/domain/models';
import type { DateTimePickerProps } from '@/services/date-time-picker';
import { createAppStore } from '@/store/create-store';

import { createTestServices, seedStorage, type TestServices } from './test-services';

export { screen };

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

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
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
