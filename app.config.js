import { BRAND } from '@linteau/core/brand.js';

const { APP_ID = 'fr.linteau.app', EXPO_PUBLIC_API_URL, EXPO_PUBLIC_ANDROID_MAPS_KEY, NODE_ENV } = process.env;

if (NODE_ENV === 'production' && !EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address, starting with https://');
}

/** Why the app asks for each permission, in English and in French. */
const REASONS = {
  NSCameraUsageDescription: [
    'Linteau uses the camera to photograph your properties.',
    'Linteau utilise l’appareil photo pour photographier vos biens.',
  ],
  NSPhotoLibraryUsageDescription: [
    'Linteau adds the photos that you choose to your properties.',
    'Linteau ajoute à vos biens les photos que vous choisissez.',
  ],
  NSLocationWhenInUseUsageDescription: [
    'Linteau uses your position to show the properties near you.',
    'Linteau utilise votre position pour afficher les biens proches de vous.',
  ],
  NSCalendarsFullAccessUsageDescription: [
    'Linteau copies your appointments to a calendar of its own.',
    'Linteau copie vos rendez-vous dans un calendrier dédié.',
  ],
  NSContactsUsageDescription: [
    'Linteau copies your clients to your contacts, so that you see who is calling.',
    'Linteau copie vos clients dans vos contacts, pour que vous sachiez qui appelle.',
  ],
};
REASONS.NSCalendarsUsageDescription = REASONS.NSCalendarsFullAccessUsageDescription;
const [en, fr] = [0, 1].map((side) =>
  Object.fromEntries(Object.entries(REASONS).map(([key, pair]) => [key, pair[side]])),
);

export default {
  name: 'Linteau',
  slug: 'linteau',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: { ios: en }, fr: { ios: fr } },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // The session token is in unencrypted storage, which must stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND.navy },
    // Libraries ask for these and we use none. WRITE_EXTERNAL_STORAGE stays, since the camera needs it up to Android 9.
    blockedPermissions: ['ACCESS_WIFI_STATE', 'READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND.night }],
    ['expo-localization', { supportedLocales: ['fr', 'en'] }],
    [
      'expo-image-picker',
      {
        cameraPermission: en.NSCameraUsageDescription,
        photosPermission: en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-calendar', { calendarPermission: en.NSCalendarsUsageDescription, remindersPermission: false }],
    ['expo-contacts', { contactsPermission: en.NSContactsUsageDescription }],
    ['react-native-maps', { androidGoogleMapsApiKey: EXPO_PUBLIC_ANDROID_MAPS_KEY }],
  ],
};
