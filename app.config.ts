import type { ExpoConfig } from 'expo/config';
import unusedAndroidPermissions from './plugins/unusedAndroidPermissions.json';

// Paste the id that `npx eas-cli init` prints. EAS cannot write it into this file.
const EAS_PROJECT_ID = '';

// Only the development build may reach the network: it loads its code from the dev server.
const isDevelopment = process.env.APP_VARIANT === 'development';

// Its own id lets it sit beside the real app, and keeps it away from that app's data.
const appId = isDevelopment ? 'app.kaikaeplanner.dev' : 'app.kaikaeplanner';

const IOS_TEXTS = {
  en: {
    CFBundleDisplayName: 'Replacement Planner',
    NSCameraUsageDescription:
      'The camera photographs your items and their labels. The photos stay on this phone.',
    // Never shown, since the system's picker needs no permission. The linked API calls for it.
    NSPhotoLibraryUsageDescription:
      'You can choose photos of your items and their labels. They stay on this phone.',
  },
  ja: {
    CFBundleDisplayName: '買い替えプランナー',
    NSCameraUsageDescription:
      '持ちものやラベルの撮影に使います。写真が送信されることはありません。',
    NSPhotoLibraryUsageDescription:
      '持ちものやラベルの写真を選ぶために使います。写真が送信されることはありません。',
  },
};

const locale = (ios: typeof IOS_TEXTS.en) => ({
  ios,
  android: { app_name: ios.CFBundleDisplayName },
});

const config: ExpoConfig = {
  name: IOS_TEXTS.en.CFBundleDisplayName,
  slug: 'replacement-planner',
  scheme: appId,
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: locale(IOS_TEXTS.en), ja: locale(IOS_TEXTS.ja) },
  experiments: { typedRoutes: true },
  extra: { eas: { projectId: EAS_PROJECT_ID || undefined } },
  ios: {
    bundleIdentifier: appId,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    allowBackup: false,
    blockedPermissions: [
      ...Object.values(unusedAndroidPermissions).flat(),
      ...(isDevelopment ? [] : ['android.permission.INTERNET']),
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#1F5F5B',
    },
  },
  // Plugins run in reverse order, so ours come first to have the last word.
  plugins: [
    './plugins/withPrivateAndroid',
    './plugins/withoutIosMetrics',
    './plugins/withoutPush',
    './plugins/withSteadyActivity',
    // Built with Xcode 27, an app without the scene life cycle ends at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#1F5F5B' }],
    '@react-native-vector-icons/material-design-icons',
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    [
      'expo-image-picker',
      {
        cameraPermission: IOS_TEXTS.en.NSCameraUsageDescription,
        photosPermission: IOS_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: '#F6F4EF',
        dark: { backgroundColor: '#141716' },
      },
    ],
  ],
};

export default config;
