// Writes the manifest that Gradle merges into release builds only. android.blockedPermissions
// would apply to debug builds too, and they need INTERNET to reach Metro.
import { join } from 'node:path';

import { XML, withDangerousMod } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

/** Expo's template and libraries declare these. Without INTERNET, none can upload diagnostics. */
const REMOVED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** The CAMERA permission implies these, which would hide the app from devices without a camera. */
const OPTIONAL_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

const manifest = {
  $: {
    'xmlns:android': 'http://schemas.android.com/apk/res/android',
    'xmlns:tools': 'http://schemas.android.com/tools',
  },
  'uses-permission': REMOVED_PERMISSIONS.map((name) => ({
    $: { 'android:name': name, 'tools:node': 'remove' },
  })),
  'uses-feature': OPTIONAL_FEATURES.map((name) => ({
    $: { 'android:name': name, 'android:required': 'false', 'tools:node': 'replace' },
  })),
};

const withAndroidReleaseManifest: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const path = join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await XML.writeXMLAsync({ path, xml: { manifest } });
      return modConfig;
    },
  ]);

export default withAndroidReleaseManifest;
