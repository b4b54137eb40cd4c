import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.tidemark';
const SCHEME = 'tidemark';
const PAGE_COLOR = '#0B0A0C';
const ACCENT_COLOR = '#FF9466';

const HEALTH_CONNECT_PERMISSIONS = [
  'android.permission.health.READ_HEART_RATE_VARIABILITY',
  'android.permission.health.READ_SKIN_TEMPERATURE',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_MENSTRUATION',
  'android.permission.health.WRITE_MENSTRUATION',
  'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
  'android.permission.health.READ_HEALTH_DATA_HISTORY',
];

const config: ExpoConfig = {
  name: 'Tidemark',
  slug: 'tidemark',
  scheme: SCHEME,
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PAGE_COLOR,
    },
    allowBackup: false,
    permissions: HEALTH_CONNECT_PERMISSIONS,
  },
  experiments: { typedRoutes: true, reactCompiler: true },
  plugins: [
    // Mods run in reverse order, so this entry must precede expo-notifications.
    './plugins/with-no-push-entitlement.ts',
    './plugins/with-minimal-permissions.ts',
    './plugins/with-data-extraction-rules.ts',
    './plugins/with-dialog-accent-color.ts',
    ['./plugins/with-async-storage-size.ts', { sizeMb: 200 }],
    ['./plugins/with-health-rationale-link.ts', { url: `${SCHEME}://privacy` }],
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    'expo-localization',
    'react-native-health-connect',
    '@bacons/apple-targets',
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: PAGE_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Tidemark uses Face ID to unlock the app, so only you can open it.' },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: true,
        NSHealthShareUsageDescription:
          'Tidemark reads your heart rate variability, sleep, wrist temperature and period history to personalise your daily estimates. It all stays on your devices.',
        NSHealthUpdateUsageDescription:
          'Tidemark adds the period starts that you log to Health, so you only enter them once.',
      },
    ],
  ],
};

export default config;
