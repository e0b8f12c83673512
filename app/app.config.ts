import type { ExpoConfig } from 'expo/config';
import * as z from 'zod';

const BRAND_COLOUR = '#2819B3';

/** Added by libraries or by the native template, and never used by the app. */
const UNUSED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_SETTINGS',
];

const settingsSchema = z.object({
  APP_NAME: z.string().default('Hunting Federation'),
  APP_ID: z
    .string()
    .regex(
      /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/,
      'must look like org.example.hunting',
    )
    .default('org.example.hunting'),
  APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'must look like 1.0.0')
    .default('1.0.0'),
  APP_BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  API_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http or https address' })
    .optional(),
  GOOGLE_MAPS_KEY: z.string().optional(),
  SENTRY_DSN: z.url('must be the address that Sentry gives').optional(),
});

const releaseSettingsSchema = settingsSchema.extend({
  API_URL: z.url({
    protocol: /^https$/,
    error: 'must be an https address in a release build',
  }),
  GOOGLE_MAPS_KEY: z.string(
    'is required in a release build: Android closes the app when a map has no key',
  ),
});

function readSettings(): z.infer<typeof settingsSchema> {
  // The web build talks to the server that serves it, and has its own map.
  const web = process.env.APP_TARGET === 'web';
  const release = process.env.NODE_ENV === 'production' && !web;
  const given = Object.entries(process.env).filter(
    ([name, value]) => value && !(web && name === 'API_URL'),
  );
  const { data, error } = (
    release ? releaseSettingsSchema : settingsSchema
  ).safeParse(Object.fromEntries(given));
  if (data) return data;
  const faults = error.issues.map(
    ({ path, message }) => `  ${path.join('.')} ${message}`,
  );
  throw new Error(
    ['Correct app/.env (see docs/phone-builds.md):', ...faults].join('\n'),
  );
}

export default function appConfig(): ExpoConfig {
  const settings = readSettings();
  return {
    name: settings.APP_NAME,
    slug: 'hunting-federation',
    version: settings.APP_VERSION,
    scheme: settings.APP_ID,
    icon: './assets/icon.png',
    userInterfaceStyle: 'light',
    ios: {
      bundleIdentifier: settings.APP_ID,
      buildNumber: String(settings.APP_BUILD_NUMBER),
      supportsTablet: true,
      infoPlist: { LSApplicationQueriesSchemes: ['tel'] },
    },
    android: {
      package: settings.APP_ID,
      versionCode: settings.APP_BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: './assets/icon-foreground.png',
        backgroundColor: BRAND_COLOUR,
      },
      // A cloud backup would copy members' private markers off the phone.
      allowBackup: false,
      blockedPermissions: UNUSED_PERMISSIONS.map(
        (name) => `android.permission.${name}`,
      ),
    },
    web: {
      output: 'single',
      favicon: './assets/icon.png',
      themeColor: BRAND_COLOUR,
    },
    plugins: [
      './config/withDiallerQuery',
      './config/withoutRemotePush',
      'expo-background-task',
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Shows where you are in your hunting ground. Your live position never leaves this phone.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // The library links Apple's motion API, so the App Store refuses a build with no such text.
          motionUsagePermission:
            'This app never reads your motion or fitness data.',
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Takes photos for your markers and reports.',
          photosPermission: 'Attaches photos to your markers and reports.',
          microphonePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: BRAND_COLOUR },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 140,
          backgroundColor: BRAND_COLOUR,
        },
      ],
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_KEY },
      ],
      '@config-plugins/react-native-blob-util',
      '@config-plugins/react-native-pdf',
      // Built with Xcode 27, an app with no scenes stops at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ],
    extra: {
      apiUrl: settings.API_URL?.replace(/\/+$/, ''),
      sentryDsn: settings.SENTRY_DSN,
    },
  };
}
