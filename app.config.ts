import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'com.stowline.app';
const BRAND_BACKGROUND_COLOR = '#111827';
/** The mark on a transparent ground, inside the circle that Android's masks leave visible. */
const ICON_FOREGROUND_PATH = './assets/icon-foreground.png';

const PLAN_FILE = {
  extension: 'loadplan',
  uti: 'com.stowline.loadplan',
  mimeType: 'application/vnd.stowline.loadplan+json',
  description: 'Stowline load plan',
};

const CAMERA_PERMISSION_TEXTS = {
  en: 'Stowline uses the camera to measure boxes and to scan packing lists. Pictures stay on this device.',
  de: 'Stowline nutzt die Kamera, um Packstücke zu messen und Packlisten zu scannen. Die Bilder bleiben auf diesem Gerät.',
  es: 'Stowline usa la cámara para medir cajas y escanear listas de empaque. Las imágenes permanecen en este dispositivo.',
};

/** The required-reason APIs that React Native, Expo and the engine's clock use. */
const PRIVACY_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_API_REASONS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: category,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
  infoPlist: {
    UTExportedTypeDeclarations: [
      {
        UTTypeIdentifier: PLAN_FILE.uti,
        UTTypeDescription: PLAN_FILE.description,
        // Not public.json, which would make other apps preview a plan as text.
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: {
          'public.filename-extension': [PLAN_FILE.extension],
          'public.mime-type': [PLAN_FILE.mimeType],
        },
      },
    ],
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: PLAN_FILE.description,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Owner',
        LSItemContentTypes: [PLAN_FILE.uti],
      },
    ],
    // iOS then hands over a copy, which the app can read without security-scoped access.
    LSSupportsOpeningDocumentsInPlace: false,
  },
};

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  adaptiveIcon: {
    foregroundImage: ICON_FOREGROUND_PATH,
    monochromeImage: ICON_FOREGROUND_PATH,
    backgroundColor: BRAND_BACKGROUND_COLOR,
  },
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      // A content URI often has no extension, and most senders do not know the plan's MIME type.
      data: [PLAN_FILE.mimeType, 'application/octet-stream', 'application/json'].map(
        (mimeType) => ({ scheme: 'content', mimeType }),
      ),
    },
  ],
};

const config: ExpoConfig = {
  name: 'Stowline',
  slug: 'stowline',
  scheme: 'stowline',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  // Phones only: an iPad rotates freely, and so does a tablet from Android 16.
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios,
  android,
  locales: Object.fromEntries(
    Object.entries(CAMERA_PERMISSION_TEXTS).map(([language, text]) => [
      language,
      { ios: { NSCameraUsageDescription: text } },
    ]),
  ),
  plugins: [
    'expo-router',
    'expo-sqlite',
    ['expo-localization', { supportedLocales: Object.keys(CAMERA_PERMISSION_TEXTS) }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXTS.en,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: ICON_FOREGROUND_PATH, imageWidth: 280, backgroundColor: BRAND_BACKGROUND_COLOR },
    ],
    './plugins/withAndroidReleaseManifest.ts',
  ],
};

export default config;
