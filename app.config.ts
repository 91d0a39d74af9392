import type { ExpoConfig } from 'expo/config';

const DEEP_TEAL = '#064255';
const APP_ID = process.env.ROUTE_SALES_APP_ID ?? 'app.routesales.driver';
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Route Sales',
  slug: 'route-sales',
  version: '0.2.0',
  orientation: 'portrait',
  icon: './assets/icon.png',
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    userInterfaceStyle: 'light',
    infoPlist: { NSLocalNetworkUsageDescription: 'Route Sales syncs with a server on your office network or cable.' },
  },
  android: {
    package: APP_ID,
    // A restored copy of the app's data would issue the same invoice numbers as the original.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: DEEP_TEAL },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: DEEP_TEAL },
  plugins: [
    ['expo-splash-screen', { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: DEEP_TEAL }],
    // Cable and office-network hosts have no certificate. The app itself refuses plain HTTP to any other address.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: 'Route Sales uses the camera to scan barcodes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Route Sales uses the picture that you choose as the invoice logo.',
        microphonePermission: false,
      },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Route Sales uses Bluetooth to print to your portable printer.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    'expo-sqlite',
  ],
};

export default config;
