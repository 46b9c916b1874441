// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { MODELS } from './src/utils/camera/models';

const BACKGROUND = '#0A0C0E';

const config: ExpoConfig = {
  name: 'Kelvmark',
  slug: 'kelvmark',
  version,
  platforms: ['android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  icon: './assets/icon.png',
  android: {
    package: 'app.kelvmark',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND,
    },
    allowBackup: false,
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      // Android hands a USB video device only to an app that holds this.
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Some releases of ExoPlayer, which react-native-video brings from Maven, declare this.
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: BACKGROUND }],
    ['./plugins/withUsbCameras', MODELS.map(({ vendorId, productId }) => ({ vendorId, productId }))],
    './plugins/withoutDataExtraction',
    ['./plugins/withRecordStoreSize', { megabytes: 256 }],
  ],
};

export default config;
