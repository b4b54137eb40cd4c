import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

/** Debug builds need these for Metro and the development overlay. */
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/**
 * Permissions that the template or a dependency declares for a feature the app does not use.
 *
 * These look unused and must stay:
 * - ACCESS_NETWORK_STATE: expo-background-task schedules work with a connectivity constraint,
 *   which throws without it on Android 14 and later. It allows no network traffic.
 * - WAKE_LOCK and RECEIVE_BOOT_COMPLETED: WorkManager and the scheduled reminder.
 * - DETECT_SCREEN_CAPTURE: expo-screen-capture registers a screenshot callback at launch on
 *   Android 14 and later, which throws without it.
 */
const UNUSED_PERMISSIONS = [
  // The template, expo-file-system and expo-screen-capture: shared storage.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  // WorkManager: long-running workers.
  'android.permission.FOREGROUND_SERVICE',
  // Firebase Messaging, a dependency of expo-notifications: push messages.
  'com.google.android.c2dm.permission.RECEIVE',
  // Install Referrer, a dependency of expo-application: install attribution.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, a dependency of expo-notifications: launcher badge counts.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The manifest merger ranks the `release` source set above `main` and every library. */
const withReleaseManifest: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': DEBUG_ONLY_PERMISSIONS.map((permission) => ({
              $: { 'android:name': permission, 'tools:node': 'remove' },
            })),
          },
        },
      });
      return modConfig;
    },
  ]);

/** Removes unused Android permissions from every build, and network access from release builds. */
const withMinimalPermissions: ConfigPlugin = (config) =>
  withReleaseManifest(AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS));

export default withMinimalPermissions;
