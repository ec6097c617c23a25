import type { ExpoConfig } from 'expo/config';
import identity from './identity.json';
import { version } from './package.json';

const MOSS = '#35603F';
const { host } = new URL(identity.serverUrl);

// Everything collected is tied to the account, serves the app's own function, and tracks no one.
const collected = [
  'EmailAddress',
  'Name',
  'UserID',
  'SensitiveInfo',
  'OtherUserContent',
  'PurchaseHistory',
  'ProductInteraction',
].map((type) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
}));

// What React Native and Expo's modules call, each with Apple's code for the reason.
const accessed = Object.entries({
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
}).map(([category, reason]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: [reason],
}));

const config: ExpoConfig = {
  name: identity.name,
  slug: identity.slug,
  scheme: identity.scheme,
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: identity.bundleIdentifier,
    supportsTablet: true,
    associatedDomains: [`applinks:${host}`],
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: collected,
      NSPrivacyAccessedAPITypes: accessed,
    },
  },
  android: {
    package: identity.bundleIdentifier,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: MOSS,
    },
    // A member's prayers must not be copied to a cloud backup unasked.
    allowBackup: false,
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: identity.linkedPaths.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
      },
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F7F3EA',
        dark: { backgroundColor: '#131915' },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: MOSS }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-iap',
  ],
};

export default config;
