import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runAutolinking } from '../modules/autolinking.fixture';
import { setUpNativeProject } from './prebuild.fixture';

interface PrivacyManifest {
  NSPrivacyAccessedAPITypes: { NSPrivacyAccessedAPIType: string }[];
}

const project = setUpNativeProject('ios');

function readBuildSettings(buildConfiguration: 'Debug' | 'Release') {
  const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(project.resolvePath('..'));
  return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(xcodeProject, { buildConfiguration })!
    .buildSettings;
}

function readInfoPlist(buildConfiguration: 'Debug' | 'Release' = 'Release') {
  return project.readPlist(readBuildSettings(buildConfiguration).INFOPLIST_FILE);
}

function readPrivacyManifest() {
  return project.readPlist('Sorrel/PrivacyInfo.xcprivacy');
}

function readLibraryPrivacyManifests(): PrivacyManifest[] {
  const { modules } = runAutolinking<{ modules: { pods: { podspecDir: string }[] }[] }>(
    'resolve',
    'apple',
  );
  const reactNativeDirectory = path.dirname(require.resolve('react-native/package.json'));
  return [
    ...modules.flatMap(({ pods }) => pods.map(({ podspecDir }) => podspecDir)),
    path.join(reactNativeDirectory, 'React/Resources'),
    path.join(reactNativeDirectory, 'third-party-podspecs/boost'),
  ]
    .map((directory) => path.join(directory, 'PrivacyInfo.xcprivacy'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => plist.parse(readFileSync(manifestPath, 'utf8')));
}

function getApiCategories(manifests: PrivacyManifest[]): Set<string> {
  const apiTypes = manifests.flatMap((manifest) => manifest.NSPrivacyAccessedAPITypes);
  return new Set(apiTypes.map((apiType) => apiType.NSPrivacyAccessedAPIType));
}

test('the bundle identifier is app.sorrel.tracker', () => {
  expect(readBuildSettings('Release').PRODUCT_BUNDLE_IDENTIFIER).toBe('"app.sorrel.tracker"');
});

test('the display name is Sorrel', () => {
  expect(readInfoPlist().CFBundleDisplayName).toBe('Sorrel');
});

test('the app icon is 1024 pixels square, without the alpha channel that the App Store rejects', () => {
  const png = readFileSync(
    project.resolvePath('Sorrel/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'),
  );

  // These are the offsets of the IHDR fields. Color type 2 is RGB.
  expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] }).toEqual(
    { width: 1024, height: 1024, colorType: 2 },
  );
});

test('only Face ID and HealthKit have purpose strings, and none is a default', () => {
  const entries = Object.entries(readInfoPlist()).filter(([key]) => key.endsWith('Description'));

  expect(Object.fromEntries(entries)).toEqual({
    NSFaceIDUsageDescription: expect.stringMatching(/^Sorrel uses Face ID/),
    NSHealthShareUsageDescription: expect.stringMatching(/^Sorrel copies your weight/),
    NSHealthUpdateUsageDescription: expect.stringMatching(/^Sorrel only reads/),
  });
});

test('the only entitlements are HealthKit and time-sensitive notifications', () => {
  expect(project.readPlist('Sorrel/Sorrel.entitlements')).toEqual({
    'com.apple.developer.healthkit': true,
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('the only background mode is the one that expo-background-task uses', () => {
  expect(readInfoPlist().UIBackgroundModes).toEqual(['processing']);
});

test('the Release configuration forbids cleartext traffic', () => {
  expect(readInfoPlist('Release').NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('the Debug configuration differs only in allowing cleartext on the local network', () => {
  expect(readInfoPlist('Debug')).toEqual({
    ...readInfoPlist('Release'),
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
  });
});

test('the privacy manifest is a resource of the app', () => {
  expect(project.readText('Sorrel.xcodeproj/project.pbxproj')).toContain(
    'PrivacyInfo.xcprivacy in Resources',
  );
});

test('the privacy manifest declares the required-reason APIs of the libraries', () => {
  expect(getApiCategories([readPrivacyManifest()])).toEqual(
    getApiCategories(readLibraryPrivacyManifests()),
  );
});

test('the privacy manifest declares no tracking', () => {
  expect(readPrivacyManifest()).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
  });
});

test.each(['DeviceID', 'EmailAddress', 'EmailsOrTextMessages', 'Health', 'UserID'])(
  'the privacy manifest declares that the server holds %s for app functionality',
  (dataType) => {
    expect(readPrivacyManifest().NSPrivacyCollectedDataTypes).toContainEqual({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    });
  },
);
