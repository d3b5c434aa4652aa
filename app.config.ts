import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.wingseed.guide';
const PAPER = '#F5EEDC';
const TEAL = '#0B7377';

/** A development build does without a map. A release must not, so it stops here. */
function mapsKey(variable: string): string | undefined {
  const key = process.env[variable]?.trim();
  if (!key && process.env.WINGSEED_RELEASE === '1')
    throw new Error(`A release build needs ${variable}. See "Maps keys" in docs/phones.md.`);
  return key || undefined;
}

const iosGoogleMapsApiKey = mapsKey('GOOGLE_MAPS_IOS_KEY');
const androidGoogleMapsApiKey = mapsKey('GOOGLE_MAPS_ANDROID_KEY');

const config: ExpoConfig = {
  name: 'Wingseed',
  slug: 'wingseed',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // Phones only: an iPad turns freely, and so does a tablet from Android 16.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  primaryColor: TEAL,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon.png',
      backgroundColor: PAPER,
    },
    // Expo's template and libraries declare these, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 200, backgroundColor: PAPER },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Wingseed uses your location to put your sightings on the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. expo-location links Core Motion, and the App Store refuses that without a text.
        motionUsagePermission: 'Wingseed does not use your motion or fitness activity.',
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    './plugins/with-backup-rules',
  ],
  experiments: { reactCompiler: true },
  extra: {
    hasMapsKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
  },
};

export default config;
