import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { version } from '../package.json';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];
const PREBUILD_TIMEOUT_MS = 120_000;

let outputDirectory;

function runExpo(...args) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', APPLE_TEAM_ID: 'ABCDE12345' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readOutput(relativePath) {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

async function readManifest(filePath) {
  return (await XML.readXMLAsync({ path: filePath })).manifest;
}

function readAppManifest(sourceSet) {
  return readManifest(
    path.join(outputDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
  );
}

/** The manifests of installed packages. Those of their Maven dependencies are not available. */
function readLibraryManifests() {
  const lockfile = JSON.parse(fs.readFileSync(path.join(PROJECT_ROOT, 'package-lock.json')));
  const manifestPaths = Object.keys(lockfile.packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .map((packagePath) =>
      path.join(PROJECT_ROOT, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return Promise.all(manifestPaths.map(readManifest));
}

/** Applies the manifest merger's priority: libraries, then `main`, then `buildType`. */
async function getMergedPermissions(buildType) {
  const manifests = [
    ...(await readLibraryManifests()),
    await readAppManifest('main'),
    await readAppManifest(buildType),
  ];
  const permissions = new Set();
  for (const { $ } of manifests.flatMap((manifest) => manifest['uses-permission'] ?? [])) {
    if ($['tools:node'] === 'remove') {
      permissions.delete($['android:name']);
    } else {
      permissions.add($['android:name']);
    }
  }
  return permissions;
}

function readMainActivity() {
  return readOutput('android/app/src/main/java/app/tidemark/MainActivity.kt');
}

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tidemark-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runExpo('prebuild', '--no-install');
}, PREBUILD_TIMEOUT_MS);

afterAll(() => {
  fs.rmSync(outputDirectory, { recursive: true, force: true });
});

test('resolves the identity and the options of the app', () => {
  expect(JSON.parse(runExpo('config', '--json'))).toMatchObject({
    name: 'Tidemark',
    slug: 'tidemark',
    scheme: 'tidemark',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    ios: { bundleIdentifier: 'app.tidemark', appleTeamId: 'ABCDE12345' },
    android: { package: 'app.tidemark' },
    experiments: { typedRoutes: true, reactCompiler: true },
  });
});

describe('Android', () => {
  test('declares only the expected permissions in a release build, without INTERNET', async () => {
    expect(await getMergedPermissions('release')).toEqual(
      new Set([
        'android.permission.DETECT_SCREEN_CAPTURE',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.VIBRATE',
        'android.permission.health.READ_HEALTH_DATA_HISTORY',
        'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
        'android.permission.health.READ_HEART_RATE_VARIABILITY',
        'android.permission.health.READ_MENSTRUATION',
        'android.permission.health.READ_SKIN_TEMPERATURE',
        'android.permission.health.READ_SLEEP',
        'android.permission.health.WRITE_MENSTRUATION',
      ]),
    );
  });

  test.each(['debug', 'debugOptimized'])('keeps INTERNET in a %s build', async (buildType) => {
    expect(await getMergedPermissions(buildType)).toContain('android.permission.INTERNET');
  });

  test.each(['ACCESS_NETWORK_STATE', 'WAKE_LOCK'])(
    'does not remove %s, which WorkManager requires',
    (permission) => {
      expect(readOutput('android/app/src/main/AndroidManifest.xml')).not.toContain(permission);
      expect(readOutput('android/app/src/release/AndroidManifest.xml')).not.toContain(permission);
    },
  );

  test('disables backup and references the data extraction rules', async () => {
    const { application } = await readAppManifest('main');

    expect(application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes app data from %s', async (section) => {
    const rules = await XML.parseXMLAsync(
      readOutput('android/app/src/main/res/xml/data_extraction_rules.xml'),
    );

    expect(rules['data-extraction-rules'][section][0].exclude).toEqual(
      expect.arrayContaining(
        ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
          $: { domain, path: '.' },
        })),
      ),
    );
  });

  test.each(['android.minSdkVersion=26', 'AsyncStorage_db_size_in_MB=200'])(
    'sets the Gradle property %s',
    (property) => {
      expect(readOutput('android/gradle.properties').split('\n')).toContain(property);
    },
  );

  test('sets the accent color of native dialogs', () => {
    expect(readOutput('android/app/src/main/res/values/styles.xml')).toContain(
      '<item name="colorAccent">@color/colorPrimary</item>',
    );
  });

  test.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('maps %s to the privacy link', (action) => {
    expect(readOutput('android/app/src/main/AndroidManifest.xml')).toContain(action);
    expect(readMainActivity()).toContain(`"${action}"`);
    expect(readMainActivity()).toContain('Uri.parse("tidemark://privacy")');
  });

  test.each(['onCreate', 'onNewIntent'])(
    'rewrites the rationale intent before super.%s',
    (method) => {
      expect(readMainActivity()).toMatch(
        new RegExp(`fun ${method}\\([^}]*rewriteHealthRationaleIntent\\([^}]*super\\.${method}`),
      );
    },
  );
});

describe('iOS', () => {
  test('has the HealthKit entitlements and no push entitlement', () => {
    const entitlements = readOutput('ios/Tidemark/Tidemark.entitlements');

    expect(entitlements).toContain('<key>com.apple.developer.healthkit</key>');
    expect(entitlements).toContain('<key>com.apple.developer.healthkit.background-delivery</key>');
    expect(entitlements).not.toContain('aps-environment');
  });

  test('permits background processing and no remote notifications', () => {
    const infoPlist = readOutput('ios/Tidemark/Info.plist');

    expect(infoPlist).toContain('<string>processing</string>');
    expect(infoPlist).not.toContain('remote-notification');
  });

  test.each([
    'NSFaceIDUsageDescription',
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
  ])('replaces the default text of %s', (key) => {
    expect(readOutput('ios/Tidemark/Info.plist')).toMatch(
      new RegExp(`<key>${key}</key>\\s*<string>Tidemark (uses|reads|adds) `),
    );
  });
});
