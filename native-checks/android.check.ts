import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import { APP_ID } from '@/core/links/place-links';
import { ANDROID_WIDGET_NAME } from '@/core/widget/widget-identifiers';
import { dependencies } from '@/package.json';
import nativeStrings from '@/plugins/native-strings.json';

import { CHECK_VARIABLES, PREBUILD_DIRECTORY } from './check-config';

const MAIN_DIRECTORY = path.join(PREBUILD_DIRECTORY, 'android/app/src/main');
const NOTIFICATION_LISTENER_PATH =
  'node_modules/expo-notifications/android/src/main/java/expo/modules/notifications/service/delegates/ExpoNotificationLifecycleListener.kt';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});
const readManifest = (filePath) => parser.parse(readFileSync(filePath)).manifest[0];

const appManifest = readManifest(path.join(MAIN_DIRECTORY, 'AndroidManifest.xml'));
const [application] = appManifest.application;

it('declares, with its libraries, only the permissions that Dapsa uses', () => {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((filePath) => existsSync(filePath))
    .map(readManifest);
  const permissions = [appManifest, ...libraryManifests].flatMap(
    (manifest) => manifest['uses-permission'] ?? [],
  );
  const removedNames = permissions.filter(({ node }) => node === 'remove').map(({ name }) => name);

  const declaredNames = permissions.map(({ name }) => name).filter((name) => !removedNames.includes(name));

  expect([...new Set(declaredNames)].sort()).toEqual(
    [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
  );
});

it('turns cloud backup off', () => {
  expect(application.allowBackup).toBe('false');
});

it('does not allow cleartext traffic outside the debug variant', () => {
  expect(application.usesCleartextTraffic).toBeUndefined();
});

it('verifies https place links', () => {
  expect(application.activity[0]['intent-filter']).toContainEqual(
    expect.objectContaining({
      autoVerify: 'true',
      data: [{ scheme: 'https', host: CHECK_VARIABLES.LINK_HOST, pathPrefix: '/place/' }],
    }),
  );
});

it('can detect Naver Map and KakaoMap', () => {
  expect(appManifest.queries[0].intent.map(({ data }) => data[0].scheme)).toEqual(['nmap', 'kakaomap']);
});

it('passes the map key to the Google SDK', () => {
  expect(application['meta-data']).toContainEqual({
    name: 'com.google.android.geo.API_KEY',
    value: CHECK_VARIABLES.GOOGLE_MAPS_ANDROID_API_KEY,
  });
});

it('registers the widget receiver', () => {
  expect(application.receiver.map(({ name }) => name)).toEqual([`.widget.${ANDROID_WIDGET_NAME}`]);
});

it.each([
  'mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
  'drawable-xxxhdpi/notification_icon.png',
  'drawable-night-xxxhdpi/splashscreen_logo.png',
])('generates %s', (resourcePath) => {
  expect(existsSync(path.join(MAIN_DIRECTORY, 'res', resourcePath))).toBe(true);
});

it.each(['id', 'in'])('names the widget in Indonesian under the language code %s', (languageCode) => {
  const strings = readFileSync(path.join(MAIN_DIRECTORY, `res/values-b+${languageCode}/strings.xml`), 'utf8');

  expect(strings).toContain(nativeStrings.id.widgetName);
});

describe('the main activity', () => {
  const source = readFileSync(
    path.join(MAIN_DIRECTORY, 'java', ...APP_ID.split('.'), 'MainActivity.kt'),
    'utf8',
  );

  it('removes a replayed link before expo-linking reads it', () => {
    const statements = source.slice(source.indexOf('fun onCreate('), source.indexOf('super.onCreate('));

    expect(statements).toContain('if (savedInstanceState != null || isFromRecents) intent.data = null');
  });

  it('receives a new link through onNewIntent when it is restored', () => {
    expect(application.activity[0].launchMode).toBe('singleTask');
  });

  // plugins/without-replayed-link.ts leaves the extras of a replayed intent in place.
  it('reports no tap on a local notification from its launch intent', () => {
    const listenerSource = readFileSync(NOTIFICATION_LISTENER_PATH, 'utf8');
    const statements = listenerSource.slice(
      listenerSource.indexOf('fun onCreate('),
      listenerSource.indexOf('.onNotificationResponseFromExtras('),
    );

    expect(statements).toMatch(/if \(!isFCMIntent\(extras\)\) \{\s+return/);
  });
});
