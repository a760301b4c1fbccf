import { AndroidConfig, XML } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { runAutolinking } from '../modules/autolinking.fixture';
import { setUpNativeProject } from './prebuild.fixture';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const project = setUpNativeProject('android');

async function readApplicationAttributes() {
  const manifest = await readAndroidManifestAsync(project.resolvePath(`app/${MANIFEST_PATH}`));
  return getMainApplicationOrThrow(manifest).$;
}

function listLibraryDirectories(): string[] {
  const { modules } = runAutolinking<{ modules: { projects: { sourceDir: string }[] }[] }>(
    'resolve',
    'android',
  );
  const { dependencies } = runAutolinking<{
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  }>('react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

/** Merges the app's manifest with those of the autolinked libraries, but not their Maven dependencies. */
async function listMergedPermissions(): Promise<string[]> {
  const manifests = await Promise.all(
    [project.resolvePath('app'), ...listLibraryDirectories()]
      .map((directory) => path.join(directory, MANIFEST_PATH))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => readAndroidManifestAsync(manifestPath)),
  );
  const permissions = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(permissions.map(({ $ }) => $['android:name']));
  for (const { $ } of permissions) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

test('the application id is app.sorrel.tracker', () => {
  expect(project.readText('app/build.gradle')).toContain("applicationId 'app.sorrel.tracker'");
});

test('the launcher label is Sorrel', () => {
  expect(project.readText('app/src/main/res/values/strings.xml')).toContain(
    '<string name="app_name">Sorrel</string>',
  );
});

test('the minimum SDK version is the one that Health Connect requires', () => {
  expect(project.readText('gradle.properties')).toContain('android.minSdkVersion=26');
});

test.each([
  'mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
  'drawable-xxxhdpi/notification_icon.png',
  'drawable-xxxhdpi/splashscreen_logo.png',
  'drawable-night-xxxhdpi/splashscreen_logo.png',
])('the icon %s is generated', (resourcePath) => {
  expect(existsSync(project.resolvePath(`app/src/main/res/${resourcePath}`))).toBe(true);
});

test('the merged manifest has only the permissions in use', async () => {
  expect(await listMergedPermissions()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    // expo-screen-capture always registers a screenshot callback, which throws without it.
    'android.permission.DETECT_SCREEN_CAPTURE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
    'android.permission.health.READ_BLOOD_GLUCOSE',
    'android.permission.health.READ_BLOOD_PRESSURE',
    'android.permission.health.READ_HEALTH_DATA_HISTORY',
    'android.permission.health.READ_RESTING_HEART_RATE',
    'android.permission.health.READ_WEIGHT',
    'com.android.vending.BILLING',
  ]);
});

test('backup is disabled', async () => {
  expect(await readApplicationAttributes()).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes every domain', async (section) => {
  const rules = await XML.parseXMLAsync(
    project.readText('app/src/main/res/xml/data_extraction_rules.xml'),
  );

  expect(rules).toHaveProperty(`data-extraction-rules.${section}`, [
    {
      exclude: [
        { $: { domain: 'root', path: '.' } },
        { $: { domain: 'file', path: '.' } },
        { $: { domain: 'database', path: '.' } },
        { $: { domain: 'sharedpref', path: '.' } },
        { $: { domain: 'external', path: '.' } },
      ],
    },
  ]);
});

test('the release manifest forbids cleartext traffic', async () => {
  expect(await readApplicationAttributes()).toHaveProperty('android:usesCleartextTraffic', 'false');
});

test.each([
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
])('the manifest handles the privacy policy action %s', (action) => {
  expect(project.readText(`app/${MANIFEST_PATH}`)).toContain(`<action android:name="${action}"/>`);
});
