import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.tillmark';
const PRIMARY_COLOR = '#0F6E66';

/** Off by default: signing fails unless Apple has granted the team the entitlement. */
const isPolishEnabled = process.env.TILLMARK_POLISH === '1';

const config: ExpoConfig = {
  name: 'Tillmark',
  slug: 'tillmark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // The storage permissions stay, because expo-image-picker asks for them before Android 13.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 200, backgroundColor: PRIMARY_COLOR },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tillmark uses the camera to read prices from your menu, on this phone.',
        photosPermission: 'Tillmark reads prices from the menu photo you choose, on this phone.',
        microphonePermission: false,
      },
    ],
    './plugins/with-ml-kit-uploader-removed.ts',
    './plugins/with-offline-release.ts',
    ['./plugins/with-polish-entitlement.ts', { isEnabled: isPolishEnabled }],
  ],
};

export default config;
