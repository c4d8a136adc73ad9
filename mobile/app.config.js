const APP_IDENTIFIER = 'app.chalkline';
const BACKGROUND_COLOR = '#020406';
const ACCENT_COLOR = '#17CBE8';

const PERMISSION_TEXTS = {
  en: {
    NSMicrophoneUsageDescription: 'Chalkline records your meeting to draft its minutes.',
    NSCameraUsageDescription: 'Chalkline uses the camera to add photos and scans to your minutes.',
    NSPhotoLibraryUsageDescription: 'Chalkline adds the photos and the logo that you choose.',
    NSLocationWhenInUseUsageDescription:
      'Chalkline uses your position to fill in the site location.',
    NSContactsUsageDescription: 'Chalkline adds the contact that you choose to a project.',
    NSLocalNetworkUsageDescription: 'Chalkline connects to your server, if it is on this network.',
  },
  de: {
    NSMicrophoneUsageDescription:
      'Chalkline nimmt Ihre Besprechung auf, um das Protokoll zu entwerfen.',
    NSCameraUsageDescription:
      'Chalkline nutzt die Kamera für Fotos und Scans in Ihren Protokollen.',
    NSPhotoLibraryUsageDescription:
      'Chalkline übernimmt die Fotos und das Logo, die Sie auswählen.',
    NSLocationWhenInUseUsageDescription:
      'Chalkline trägt mit Ihrer Position den Standort der Baustelle ein.',
    NSContactsUsageDescription: 'Chalkline übernimmt den gewählten Kontakt in ein Projekt.',
    NSLocalNetworkUsageDescription:
      'Chalkline verbindet sich mit Ihrem Server, wenn er in diesem Netzwerk steht.',
  },
};

/** `assetDirectory` is the path of mobile/assets, relative to the Expo project's root. */
export function createAppConfig(assetDirectory) {
  const texts = PERMISSION_TEXTS.en;
  return {
    name: 'Chalkline',
    slug: 'chalkline',
    scheme: 'chalkline',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    icon: `${assetDirectory}/icon.png`,
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...texts, CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APP_IDENTIFIER,
      // Without it, the warning before the recording limit is an inexact alarm that can come late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_CONTACTS',
      ],
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: BACKGROUND_COLOR,
      },
    },
    plugins: [
      [
        'expo-audio',
        {
          microphonePermission: texts.NSMicrophoneUsageDescription,
          enableBackgroundRecording: true,
          enableBackgroundPlayback: false,
        },
      ],
      'expo-background-task',
      ['expo-contacts', { contactsPermission: texts.NSContactsUsageDescription }],
      'expo-iap',
      [
        'expo-image-picker',
        {
          cameraPermission: texts.NSCameraUsageDescription,
          photosPermission: texts.NSPhotoLibraryUsageDescription,
          microphonePermission: texts.NSMicrophoneUsageDescription,
        },
      ],
      ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: texts.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: `${assetDirectory}/notification-icon.png`, color: ACCENT_COLOR },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 200,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      'expo-sqlite',
      '@react-native-community/datetimepicker',
    ],
  };
}

export default createAppConfig('./assets');
