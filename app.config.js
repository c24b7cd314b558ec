const path = require('node:path');

const BUNDLE_IDENTIFIER = 'app.duskdial.player';

/** Firebase's hosts, which carry account traffic and keep App Transport Security. */
const HTTPS_ONLY_DOMAINS = ['cloudfunctions.net', 'run.app', 'googleapis.com'];

/** Absolute, because the Expo project in dev/ reuses this configuration. */
function getAssetPath(relativePath) {
  return path.join(__dirname, 'assets', relativePath);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Duskdial',
  slug: 'duskdial',
  scheme: 'duskdial',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: '#0C0E14',
  icon: getAssetPath('images/icon.png'),
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSAppleMusicUsageDescription: 'Duskdial lists and plays the songs in your music library.',
      // A fifth of radio stations are plain http.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: true,
        NSExceptionDomains: Object.fromEntries(
          HTTPS_ONLY_DOMAINS.map((domain) => [domain, { NSIncludesSubdomains: true }]),
        ),
      },
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    // The template and the libraries declare these, but the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    // Exact alarms need the first on Android 12 and the second from Android 13.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: getAssetPath('images/adaptive-icon.png'),
      backgroundColor: '#2A1D48',
    },
  },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-media-library',
      { granularPermissions: ['audio'], photosPermission: false, savePhotosPermission: false },
    ],
    [
      'expo-notifications',
      {
        icon: getAssetPath('images/notification-icon.png'),
        sounds: [getAssetPath('sounds/alarm_tone.wav')],
      },
    ],
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: getAssetPath('images/splash.png'), imageWidth: 180, backgroundColor: '#0C0E14' },
    ],
    'react-native-audio-api',
  ],
};
