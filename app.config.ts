import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'vn.guixa.app';
const BRAND_NAVY = '#0C2350';
const BRAND_BLUE = '#1D5BD8';
const CAMERA_USAGE = 'Gửi Xa dùng máy ảnh để chụp và kiểm tra hàng bạn muốn gửi.';
const PHOTOS_USAGE = 'Gửi Xa cần ảnh bạn chọn để kiểm tra hàng và trả lời câu hỏi của bạn.';

const DEVELOPMENT_DEFAULTS = {
  API_BASE_URL: 'http://127.0.0.1:8080',
  CONSULTANT_PHONE: '+842835550100',
  CONSULTANT_EMAIL: 'tuvan@example.com',
};

/** Expo sets NODE_ENV to production for every export and release build. */
function getRequiredSetting(name: keyof typeof DEVELOPMENT_DEFAULTS): string {
  const value = process.env[name];
  if (value) return value;
  if (process.env.NODE_ENV === 'production') {
    throw new Error(`${name} must be set in the environment for a release build`);
  }
  return DEVELOPMENT_DEFAULTS[name];
}

const mapsKeys = {
  ios: process.env.GOOGLE_MAPS_IOS_API_KEY,
  android: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
};

const config: ExpoConfig = {
  name: 'Gửi Xa',
  slug: 'guixa',
  scheme: 'guixa',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'vi', LSApplicationQueriesSchemes: ['tel'] },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_NAVY,
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    permissions: ['android.permission.CAMERA'],
    // The template and libraries declare these; the system photo picker needs none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_NAVY },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USAGE,
        photosPermission: PHOTOS_USAGE,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_BLUE }],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: mapsKeys.ios, androidGoogleMapsApiKey: mapsKeys.android },
    ],
  ],
  extra: {
    apiBaseUrl: getRequiredSetting('API_BASE_URL').replace(/\/+$/, ''),
    consultantPhone: getRequiredSetting('CONSULTANT_PHONE'),
    consultantEmail: getRequiredSetting('CONSULTANT_EMAIL'),
    mapPlatforms: (['ios', 'android'] as const).filter((platform) => mapsKeys[platform]),
  },
};

// AsyncStorage's default of 6 MB on Android is too small for a shop's offline order history.
export default withGradleProperties(config, (gradleConfig) => {
  gradleConfig.modResults.push({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '64',
  });
  return gradleConfig;
});
