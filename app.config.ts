import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const ACCENT_COLOR = '#1565F0';
const REQUIRED_PRODUCTION_VARIABLES = [
  'MAPBOX_ACCESS_TOKEN',
  'PROPAGATION_SERVER_URL',
];

/** The formats for which iOS has no type of its own. */
const IMPORTED_TYPES = [
  { identifier: 'com.topografix.gpx', extension: 'gpx', parent: 'public.xml' },
  {
    identifier: 'com.google.earth.kml',
    extension: 'kml',
    parent: 'public.xml',
  },
  {
    identifier: 'com.google.earth.kmz',
    extension: 'kmz',
    parent: 'public.data',
  },
  { identifier: 'public.geojson', extension: 'geojson', parent: 'public.json' },
];

const OPENED_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'application/gpx+xml',
  'application/vnd.google-earth.kml+xml',
  'application/vnd.google-earth.kmz',
  'application/geo+json',
  'application/json',
  // Android gives this type to an extension that it does not know, often GPX and GeoJSON.
  'application/octet-stream',
];

function assertValidEnvironment(): void {
  const missingNames = REQUIRED_PRODUCTION_VARIABLES.filter(
    (name) => !process.env[name]?.trim()
  );
  if (process.env.APP_VARIANT === 'production' && missingNames.length > 0) {
    throw new Error(
      `A production build needs ${missingNames.join(' and ')}. See docs/release.md.`
    );
  }

  const accessToken = process.env.MAPBOX_ACCESS_TOKEN?.trim();
  if (accessToken && !accessToken.startsWith('pk.')) {
    throw new Error(
      'MAPBOX_ACCESS_TOKEN must be a public token (pk.), because it is embedded in the app.'
    );
  }

  const serverUrl = process.env.PROPAGATION_SERVER_URL?.trim();
  if (
    serverUrl &&
    !(/^https?:\/\//.test(serverUrl) && URL.canParse(serverUrl))
  ) {
    throw new Error(
      `PROPAGATION_SERVER_URL must be an http or https URL, but is "${serverUrl}".`
    );
  }
}

export default function createConfig(): ExpoConfig {
  assertValidEnvironment();
  const applicationId = process.env.APPLICATION_ID || 'app.ridgelink';

  return {
    name: 'Ridgelink',
    slug: 'ridgelink',
    scheme: 'ridgelink',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Settings accepts any http server. With NSAllowsLocalNetworking also present,
        // iOS would ignore this key.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
        NSLocalNetworkUsageDescription:
          'Ridgelink connects to a propagation server on your network when Settings names one.',
        // iOS then hands over a copy, which needs no security-scoped access.
        LSSupportsOpeningDocumentsInPlace: false,
        CFBundleDocumentTypes: [
          {
            CFBundleTypeName: 'Sites, routes and projects',
            CFBundleTypeRole: 'Viewer',
            LSHandlerRank: 'Alternate',
            LSItemContentTypes: [
              'public.comma-separated-values-text',
              'public.tab-separated-values-text',
              'public.json',
              ...IMPORTED_TYPES.map(({ identifier }) => identifier),
            ],
          },
        ],
        UTImportedTypeDeclarations: IMPORTED_TYPES.map(
          ({ identifier, extension, parent }) => ({
            UTTypeIdentifier: identifier,
            UTTypeConformsTo: [parent],
            UTTypeTagSpecification: {
              'public.filename-extension': [extension],
            },
          })
        ),
      },
    },
    android: {
      package: applicationId,
      allowBackup: false,
      // Only content: URIs carry their own permission; a file: URI would need that of the storage.
      intentFilters: [
        {
          action: 'VIEW',
          category: ['DEFAULT'],
          data: OPENED_MIME_TYPES.map((mimeType) => ({
            scheme: 'content',
            mimeType,
          })),
        },
      ],
      adaptiveIcon: {
        backgroundColor: ACCENT_COLOR,
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
      },
      // Mapbox adds the location permissions, and Expo's template the others.
      blockedPermissions: [
        'android.permission.ACCESS_COARSE_LOCATION',
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-router', { root: 'src/app' }],
      '@rnmapbox/maps',
      [
        'expo-build-properties',
        {
          android: { usesCleartextTraffic: true },
          // Without the scene lifecycle, a build with the iOS 27 SDK crashes at launch.
          ios: { enableSceneSupport: true },
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 128,
          backgroundColor: '#F3F4F8',
          dark: { backgroundColor: '#0F1217' },
        },
      ],
    ],
    extra: {
      mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN,
      propagationServerUrl: process.env.PROPAGATION_SERVER_URL,
      eas: { projectId: process.env.EAS_PROJECT_ID || undefined },
    },
  };
}
