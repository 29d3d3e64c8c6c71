import type { ExpoConfig } from 'expo/config';

import englishLocale from './assets/locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'qa.tafaddal.partner';

/** Expo CLI sets NODE_ENV to production whenever it bundles a release. */
function getApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL;
  if (process.env.NODE_ENV === 'production' && !(apiUrl?.startsWith('https://') && URL.canParse(apiUrl))) {
    throw new Error(`API_URL must be an https URL in a release build, got ${JSON.stringify(apiUrl)}`);
  }
  return apiUrl?.replace(/\/+$/, '');
}

/** An Android build without the key succeeds, and fails only when it shows a map. iOS uses Apple Maps. */
function getAndroidMapsKey(): string | undefined {
  const key = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  if (process.env.NODE_ENV === 'production' && !key) {
    throw new Error('GOOGLE_MAPS_ANDROID_API_KEY must be set in a release build');
  }
  return key;
}

/** Both stores refuse an upload whose build number was used before. */
function getBuildNumber(): number {
  const buildNumber = process.env.BUILD_NUMBER ?? '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`BUILD_NUMBER must be a positive integer, got ${JSON.stringify(buildNumber)}`);
  }
  return Number(buildNumber);
}

/** The Firebase plugins fail prebuild without the service files of both platforms. */
function getFirebasePlugins(): string[] {
  const hasAndroidFile = Boolean(process.env.GOOGLE_SERVICES_JSON);
  if (hasAndroidFile !== Boolean(process.env.GOOGLE_SERVICES_PLIST)) {
    throw new Error('GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST must be set together');
  }
  return hasAndroidFile ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : [];
}

export default function createConfig(): ExpoConfig {
  return {
    name: 'Tafaddal Partner',
    slug: 'tafaddal-partner',
    scheme: 'tafaddal-partner',
    version,
    platforms: ['ios', 'android'],
    icon: './assets/images/icon.png',
    userInterfaceStyle: 'light',
    locales: { en: './assets/locales/en.json', ar: './assets/locales/ar.json' },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(getBuildNumber()),
      supportsTablet: true,
      // An iPad ignores the orientation lock while it allows split view.
      requireFullScreen: true,
      config: { usesNonExemptEncryption: false },
      googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
    },
    android: {
      package: APPLICATION_ID,
      versionCode: getBuildNumber(),
      // The cached orders contain customer names.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: '#C2410C',
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    },
    plugins: [
      'expo-router',
      // supportsRTL is omitted, because on iOS it resets the direction to the device's at every launch.
      'expo-localization',
      ['expo-splash-screen', { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: '#FFF7ED' }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-camera',
        {
          cameraPermission: englishLocale.ios.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: englishLocale.ios.NSPhotoLibraryUsageDescription,
          // A value of false would also block the camera for the QR scanner.
          cameraPermission: englishLocale.ios.NSCameraUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: englishLocale.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // App Store Connect refuses a build without this string, because expo-location links Core Motion.
          motionUsagePermission: englishLocale.ios.NSMotionUsageDescription,
        },
      ],
      ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: getAndroidMapsKey() }],
      // React Native Firebase requires dynamic frameworks.
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
      ...getFirebasePlugins(),
    ],
    extra: { apiUrl: getApiUrl() },
  };
}
