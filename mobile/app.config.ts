import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const NAVY = '#0F1838';
const APP_ID = process.env.APP_ID ?? 'org.chapterrecruitment.app';
const CAMERA_REASON = 'Take a photo of a PNM for their profile.';

/** For a development build that talks to a laptop. Store builds leave it unset. */
const allowPlainHttp = process.env.ALLOW_PLAIN_HTTP === '1';

/** Android's default of 6 MB is less than a large chapter's offline copy. */
const withRoomForCache: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return gradle;
  });

const config: ExpoConfig = {
  name: 'Chapter Recruitment',
  slug: 'chapter-recruitment',
  scheme: 'chapterrecruitment',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: allowPlainHttp },
      // iOS asks before the first call to a server on the same network, over HTTPS too.
      NSLocalNetworkUsageDescription: "Reach your chapter's server on this network.",
    },
  },
  android: {
    package: APP_ID,
    // The offline copy holds PNMs' contact details, which don't belong in a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: NAVY },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: allowPlainHttp } }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_REASON,
        photosPermission: 'Choose a photo of a PNM for their profile.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: NAVY },
    ],
  ],
};

export default withRoomForCache(config);
