// Usage: tsx checkNativeProjects.ts PROJECT_DIRECTORY, after `expo prebuild` has run there.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const PLAN_FILE_UTI = 'com.stowline.loadplan';
const PLAN_FILE_MIME_TYPE = 'application/vnd.stowline.loadplan+json';
const MODULE_NAMES = ['packing-engine', 'store-billing', 'ar-measure', 'ocr-reader'];

const [projectDirectory] = process.argv.slice(2);

function readIosFile(path: string): string {
  return readFileSync(join(projectDirectory, 'ios/Stowline', path), 'utf8');
}

function readManifest(buildType: 'main' | 'release') {
  const path = join(projectDirectory, 'android/app/src', buildType, 'AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(path);
}

async function listPermissions(buildType: 'main' | 'release', toolsNode?: 'remove') {
  const { manifest } = await readManifest(buildType);
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === toolsNode)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

const infoPlist = plist.parse(readIosFile('Info.plist'));

test('an Android release keeps only the camera, and vibration for haptics', async () => {
  const removedPermissions = await listPermissions('release', 'remove');
  const permissions = await listPermissions('main');
  assert.deepEqual(
    permissions.filter((name) => !removedPermissions.includes(name)),
    ['CAMERA', 'VIBRATE'],
  );
});

test('an Android debug build can reach Metro', async () => {
  assert.ok((await listPermissions('main')).includes('INTERNET'));
});

test('Android opens plan files', async () => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest('main'));
  const filterData = (activity['intent-filter'] ?? []).flatMap((filter) => filter.data ?? []);
  assert.ok(filterData.some(({ $ }) => $['android:mimeType'] === PLAN_FILE_MIME_TYPE));
});

test('iOS asks only for the camera', () => {
  // expo-dev-client adds the local network text, and a build phase that strips it from releases.
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  assert.deepEqual(usageKeys, ['NSCameraUsageDescription']);
});

test('iOS explains the camera in each language', () => {
  const texts = ['en', 'de', 'es'].map((language) =>
    readIosFile(`Supporting/${language}.lproj/InfoPlist.strings`),
  );
  for (const text of texts) assert.match(text, /^NSCameraUsageDescription = ".+";$/);
  assert.equal(new Set(texts).size, texts.length);
});

test('iOS opens plan files', () => {
  const [declaration] = infoPlist.UTExportedTypeDeclarations;
  assert.equal(declaration.UTTypeIdentifier, PLAN_FILE_UTI);
  assert.deepEqual(declaration.UTTypeTagSpecification['public.filename-extension'], ['loadplan']);
  assert.deepEqual(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes, [PLAN_FILE_UTI]);
});

test('the iOS privacy manifest declares no tracking and no collected data', () => {
  const privacyManifest = plist.parse(readIosFile('PrivacyInfo.xcprivacy'));
  assert.equal(privacyManifest.NSPrivacyTracking, false);
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
});

for (const platform of ['apple', 'android']) {
  test(`autolinking finds the app's own modules for ${platform}`, () => {
    const output = execFileSync(
      'npx',
      ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
      { cwd: projectDirectory, encoding: 'utf8' },
    );
    const { modules }: { modules: { packageName: string }[] } = JSON.parse(output);
    const linkedNames = modules.map(({ packageName }) => packageName);
    assert.deepEqual(
      MODULE_NAMES.filter((name) => !linkedNames.includes(name)),
      [],
    );
  });
}
