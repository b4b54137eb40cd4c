import { fireEvent } from 'expo-router/testing-library';

import { serializeBackup } from '@/import-export/serialize-backup';
import { toReadings } from '@dev/fakes/sample-readings';
import { SCENARIOS } from '@dev/scenarios';
import { buildSnapshot, CURRENT_DATE } from '@test/builders';
import { buildPickedFile } from '@test/fake-files';
import { advanceTime, renderApp, screen } from '@test/render-app';
import { simulateFullStorage } from '@test/route-helpers';
import { createTestServices, seedStorage } from '@test/test-services';

interface ScreenState {
  /** A name in `SCENARIOS`. */
  scenario: string;
  url: string;
  /** The labels of the controls to press, in order. */
  presses?: (string | RegExp)[];
  pickedText?: string;
}

const LOG_URL = `/log/${CURRENT_DATE}`;

export const SCREEN_STATES: Record<string, ScreenState> = {
  'onboarding welcome': { scenario: 'fresh', url: '/' },
  'onboarding cycle step with an error': {
    scenario: 'fresh',
    url: '/',
    presses: ['I understand', 'Continue'],
  },
  'onboarding health step': {
    scenario: 'fresh',
    url: '/',
    presses: ['I understand', /^Last period started/, 'Continue'],
  },

  'Today with the phase sheet': { scenario: 'first-cycle', url: '/', presses: [/ phase$/] },
  'Today with the breakdown and the watch sheet': {
    scenario: 'watch',
    url: '/',
    presses: [/^Why /, /^HRV, /],
  },
  'Today in Quiet Mode': { scenario: 'quiet', url: '/' },
  'Today with an expected start': { scenario: 'expected', url: '/' },
  'Today with the history offer': { scenario: 'history-offer', url: '/' },
  'Today with the missing period sheet': {
    scenario: 'missed-log',
    url: '/',
    presses: ['Add the missing period'],
  },
  'Today with the pause sheet': {
    scenario: 'over-90-days',
    url: '/',
    presses: ['Pause predictions'],
  },

  'Calendar with the month sheet': {
    scenario: 'regular',
    url: '/calendar',
    presses: ['Go to month'],
  },
  'Log Day with a failed save and the discard sheet': {
    scenario: 'storage-full',
    url: LOG_URL,
    presses: ['Heavy', 'Nausea', 'Add your own symptom', 'Save', 'Close'],
  },
  'Log Day with the delete sheet': {
    scenario: 'regular',
    url: '/log/2027-01-01',
    presses: ['Delete this day'],
  },
  'Log Day for a future day': { scenario: 'first-cycle', url: '/log/2027-01-20' },
  'Log Day with an unreadable month': { scenario: 'corrupt-month', url: LOG_URL },

  'Forecast with S and A days': { scenario: 'watch', url: '/forecast', presses: [/^Today, /] },
  'Forecast with B and C days': { scenario: 'quiet', url: '/forecast', presses: [/^Today, /] },
  'best day': { scenario: 'regular', url: '/best-day' },

  'Insights charts with the HRV sheet': {
    scenario: 'watch',
    url: '/insights',
    presses: [/^What is/],
  },
  'Insights while calibrating': { scenario: 'calibration', url: '/insights' },
  'Insights without a watch': { scenario: 'regular', url: '/insights', presses: ['Body'] },
  'Insights cycles with the cycle sheet': {
    scenario: 'missed-log',
    url: '/insights',
    presses: [/, 57 days/],
  },
  'Insights patterns': { scenario: 'patterns', url: '/insights', presses: ['Patterns'] },

  Actions: { scenario: 'first-cycle', url: '/actions', presses: [/^Dismiss: /, /^Done: /] },
  'Breathing setup': { scenario: 'first-cycle', url: '/breathing' },
  'Breathing guide': { scenario: 'first-cycle', url: '/breathing', presses: ['Start'] },

  'Settings with every refusal': {
    scenario: 'denied',
    url: '/settings',
    presses: [/^Sync with/, 'Daily reminder', 'App lock'],
  },
  'Settings with the reminder time and the defaults sheet': {
    scenario: 'first-cycle',
    url: '/settings',
    presses: ['Daily reminder', 'Cycle defaults', 'Increase cycle length', 'Close'],
  },
  'Settings with the recalibrate sheet': {
    scenario: 'calibration',
    url: '/settings',
    presses: ['Recalibrate temperature'],
  },
  'Settings with the help sheet': {
    scenario: 'no-data',
    url: '/settings',
    presses: ['Connected but no data?'],
  },
  'Settings with the delete sheet': {
    scenario: 'first-cycle',
    url: '/settings',
    presses: ['Delete all data'],
  },
  'Settings with a finished import': {
    scenario: 'first-cycle',
    url: '/settings',
    pickedText: 'date,period_start,flow\n2026-11-02,yes,medium\nsoon,,light',
    presses: ['Import data', 'Import'],
  },
  'Settings with the restore sheet': {
    scenario: 'first-cycle',
    url: '/settings',
    pickedText: serializeBackup(buildSnapshot(), '2027-01-09T10:00:00.000Z'),
    presses: ['Import data'],
  },

  'How scores work': { scenario: 'first-cycle', url: '/scores' },
  Disclaimer: { scenario: 'first-cycle', url: '/disclaimer' },
  Privacy: { scenario: 'fresh', url: '/privacy' },
  'lock screen': { scenario: 'locked', url: '/' },
  'recovery with the set-aside sheet': {
    scenario: 'corrupt-profile',
    url: '/',
    presses: ['Carry on without it'],
  },
  'newer version': { scenario: 'newer-version', url: '/' },
  'not found': { scenario: 'fresh', url: '/unknown' },
};

async function createScenarioServices(scenario: string) {
  const setup = SCENARIOS[scenario]?.(CURRENT_DATE);
  if (!setup) throw new Error(`scenario must be a name in SCENARIOS, received ${scenario}`);

  const services = createTestServices();
  const { storage, healthStore, reminders, authentication } = services;
  if (setup.records) await seedStorage(services, setup.records, setup.device);
  for (const [key, text] of Object.entries(setup.rawValues ?? {})) storage.values.set(key, text);
  if (setup.isStorageFull) simulateFullStorage(services);
  Object.assign(healthStore.state, setup.health);
  healthStore.state.readings = toReadings(setup.healthSamples ?? [], 'UTC');
  reminders.promptAnswer = setup.notificationAnswer ?? 'granted';
  authentication.isPasscodeSet = setup.isPasscodeSet ?? true;
  authentication.failureCount = setup.failedUnlockCount ?? 0;
  return services;
}

export async function openScreenState({ scenario, url, presses = [], pickedText }: ScreenState) {
  const services = await createScenarioServices(scenario);
  if (pickedText) services.files.pickedFile = buildPickedFile(pickedText);
  await renderApp({ services, url });
  for (const label of presses) {
    const [control] = screen.getAllByLabelText(label);
    if (control) fireEvent.press(control);
    await advanceTime();
  }
}
