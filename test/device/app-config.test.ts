import { execFileSync } from 'node:child_process';

import createConfig from '../../app.config';
import { EXPO_ENVIRONMENT } from '../../dev/expo-cli';
import { REPOSITORY_DIRECTORY } from '../../dev/project-paths';
import easJson from '../../eas.json';

const BUILD_VARIABLES = {
  MAPBOX_ACCESS_TOKEN: 'pk.test',
  PROPAGATION_SERVER_URL: 'https://radio.example.org',
};

describe('native manifests', () => {
  let androidManifest;
  let infoPlist;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [
        require.resolve('expo/bin/cli'),
        'config',
        '--type=introspect',
        '--json',
      ],
      {
        cwd: REPOSITORY_DIRECTORY,
        env: { ...process.env, ...EXPO_ENVIRONMENT },
      }
    );
    const { android, ios } = JSON.parse(output)._internal.modResults;
    androidManifest = android.manifest.manifest;
    infoPlist = ios.infoPlist;
  });

  function getPermissionNames(mergeRule) {
    return androidManifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  it('removes the location permissions on Android', () => {
    expect(getPermissionNames('remove')).toEqual(
      expect.arrayContaining(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'])
    );
  });

  it('requests only the network and vibration on Android', () => {
    expect(getPermissionNames(undefined).sort()).toEqual([
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('turns backup off on Android', () => {
    expect(androidManifest.application[0].$['android:allowBackup']).toBe(
      'false'
    );
  });

  it('allows http on Android', () => {
    expect(
      androidManifest.application[0].$['android:usesCleartextTraffic']
    ).toBe('true');
  });

  it('allows http to any host on iOS', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: true,
    });
  });

  it('asks only for the local network on iOS', () => {
    expect(
      Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))
    ).toEqual(['NSLocalNetworkUsageDescription']);
  });

  it('declares the scene lifecycle on iOS', () => {
    expect(
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
    ).toHaveProperty('UIWindowSceneSessionRoleApplication');
  });

  it('follows the system appearance on iOS', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('autolinking', () => {
  it('links Mapbox but not the icon fonts that toastify depends on', () => {
    const output = execFileSync(
      process.execPath,
      [
        require.resolve('expo/bin/autolinking'),
        'react-native-config',
        '--platform=ios',
        '--json',
      ],
      { cwd: REPOSITORY_DIRECTORY }
    );

    const packageNames = Object.keys(JSON.parse(output).dependencies);
    expect(packageNames).toContain('@rnmapbox/maps');
    expect(packageNames).not.toContain('react-native-vector-icons');
  });
});

describe('build variables', () => {
  const productionVariables = {
    ...easJson.build.production.env,
    ...BUILD_VARIABLES,
  };

  afterEach(() => jest.restoreAllMocks());

  it('are optional in development', () => {
    jest.replaceProperty(process, 'env', {});

    expect(createConfig().name).toBe('Ridgelink');
  });

  it('reach the app through extra', () => {
    jest.replaceProperty(process, 'env', productionVariables);

    expect(createConfig().extra).toMatchObject({
      mapboxAccessToken: 'pk.test',
      propagationServerUrl: 'https://radio.example.org',
    });
  });

  it.each([
    ['MAPBOX_ACCESS_TOKEN', ''],
    ['MAPBOX_ACCESS_TOKEN', 'sk.secret'],
    ['PROPAGATION_SERVER_URL', ''],
    ['PROPAGATION_SERVER_URL', 'radio.example.org:8787'],
  ])('fail a production build when %s is %p', (name, value) => {
    jest.replaceProperty(process, 'env', {
      ...productionVariables,
      [name]: value,
    });

    expect(createConfig).toThrow(name);
  });
});
