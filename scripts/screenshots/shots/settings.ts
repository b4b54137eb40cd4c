import { readFileSync } from 'node:fs';

import { fillField, pickFile, pressControl, type Shot } from '../shot';

const SETTINGS = { scenario: 'watch', path: '/settings' };

const DRIP_CSV =
  'date,bleeding.value,note.value\n2026-03-02,2,\n2026-03-03,3,Early night\nsoon,1,\n2026-03-30,2,\n2026-03-31,9,\n';
const pickDripFile = pickFile('Import data', 'drip.csv', DRIP_CSV);
const pickBackup = pickFile(
  'Import data',
  'backup.json',
  readFileSync('test/fixtures/backup-v1.json'),
);

export const SETTINGS_SHOTS: Shot[] = [
  {
    ...SETTINGS,
    name: 'settings',
    steps: [pressControl('Daily reminder', 'switch')],
    expectedText: 'Found readings',
  },
  {
    ...SETTINGS,
    name: 'settings-refused',
    scenario: 'denied',
    steps: ['Sync with Apple Health', 'Daily reminder', 'App lock'].map((label) =>
      pressControl(label, 'switch'),
    ),
    expectedText: 'Set a passcode',
  },
  {
    ...SETTINGS,
    name: 'settings-sync-timeout',
    scenario: 'timeout',
    expectedText: "didn't answer",
  },
  {
    ...SETTINGS,
    name: 'settings-no-data',
    scenario: 'no-data',
    steps: [pressControl('Connected but no data?')],
    expectedText: 'Wear your watch overnight',
  },
  {
    ...SETTINGS,
    name: 'settings-health-connect',
    scenario: 'health-connect',
    expectedText: 'through Health Connect',
  },
  {
    ...SETTINGS,
    name: 'settings-cycle-defaults',
    steps: [pressControl('Cycle defaults')],
    expectedText: 'Usual cycle length',
  },
  {
    ...SETTINGS,
    name: 'settings-pause',
    steps: [pressControl('Pause predictions', 'switch')],
    expectedText: 'Pause predictions?',
  },
  {
    ...SETTINGS,
    name: 'settings-recalibrate',
    steps: [pressControl('Recalibrate temperature')],
    expectedText: 'Recalibrate temperature?',
  },
  {
    ...SETTINGS,
    name: 'settings-action-button',
    steps: [pressControl('Set up the Action button')],
    expectedText: 'Apple Watch Ultra',
  },
  {
    ...SETTINGS,
    name: 'settings-delete-all',
    steps: [pressControl('Delete all data'), fillField('Type DELETE to confirm', 'DELETE')],
    expectedText: 'Delete all data?',
  },
  { ...SETTINGS, name: 'import-preview', steps: [pickDripFile], expectedText: 'rows skipped' },
  {
    ...SETTINGS,
    name: 'import-finished',
    steps: [pickDripFile, pressControl('Import')],
    expectedText: 'Added 2 periods',
  },
  { ...SETTINGS, name: 'import-restore', steps: [pickBackup], expectedText: 'Replace my data' },
  {
    ...SETTINGS,
    name: 'import-archive',
    steps: [pickFile('Import data', 'flo.zip', 'PK\u0003\u0004')],
    expectedText: 'compressed archive',
  },
  { name: 'scores', scenario: 'regular', path: '/scores', expectedText: 'What the evidence shows' },
  { name: 'privacy', scenario: 'fresh', path: '/privacy', expectedText: 'It stays on your phone' },
  {
    name: 'disclaimer',
    scenario: 'regular',
    path: '/disclaimer',
    expectedText: 'Estimates can be wrong',
  },
  {
    name: 'recovery-retried',
    scenario: 'corrupt-profile',
    steps: [pressControl('Try reading it again')],
    expectedText: /still/,
  },
  { name: 'recovery', scenario: 'corrupt-profile', expectedText: 'Recover your data' },
  {
    name: 'recovery-set-aside',
    scenario: 'corrupt-month',
    path: '/recovery',
    steps: [pressControl('Carry on without it')],
    expectedText: 'Carry on without it?',
  },
  {
    name: 'recovery-newer-version',
    scenario: 'newer-version',
    expectedText: 'Update Tidemark to continue',
  },
];
