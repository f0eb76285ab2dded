import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { LANGUAGES } from '@/core/i18n/languages';
import { APP_GROUP_ID } from '@/core/widget/widget-identifiers';
import nativeStrings from '@/plugins/native-strings.json';

import { CHECK_VARIABLES, PREBUILD_DIRECTORY } from './check-config';

const readText = (filePath) => readFileSync(path.join(PREBUILD_DIRECTORY, 'ios', filePath), 'utf8');
const readPlist = (filePath) => plist.parse(readText(filePath));

const infoPlist = readPlist('Dapsa/Info.plist');
const xcodeProject = readText('Dapsa.xcodeproj/project.pbxproj');

it('declares the background modes of speech, tasks and location', () => {
  expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'fetch', 'location', 'processing']);
});

it('declares no usage description beyond location', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  // The development client's build phase strips the first from a release.
  expect(usageKeys.sort()).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

it.each(LANGUAGES)('translates the usage descriptions to %s', (language) => {
  const { foregroundLocation, backgroundLocation } = nativeStrings[language];

  expect(readText(`Dapsa/Supporting/${language}.lproj/InfoPlist.strings`).split('\n')).toEqual([
    `NSLocationWhenInUseUsageDescription = "${foregroundLocation}";`,
    `NSLocationAlwaysAndWhenInUseUsageDescription = "${backgroundLocation}";`,
  ]);
});

it('has only the link and App Group entitlements', () => {
  expect(readPlist('Dapsa/Dapsa.entitlements')).toEqual({
    'com.apple.developer.associated-domains': [`applinks:${CHECK_VARIABLES.LINK_HOST}`],
    'com.apple.security.application-groups': [APP_GROUP_ID],
  });
});

it('can detect Naver Map and KakaoMap', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['nmap', 'kakaomap']);
});

it('uses the scene life cycle', () => {
  expect(infoPlist.UIApplicationSceneManifest).toBeDefined();
});

it('starts JavaScript on a background launch, which has no scene', () => {
  expect(readText('Dapsa/AppDelegate.swift')).toContain('initializeReactHost(');
});

it('passes the map key to the Google SDK', () => {
  expect(readText('Dapsa/AppDelegate.swift')).toContain(CHECK_VARIABLES.GOOGLE_MAPS_IOS_API_KEY);
});

it('declares its two data types as not linked to the user', () => {
  const dataTypes = readPlist('Dapsa/PrivacyInfo.xcprivacy').NSPrivacyCollectedDataTypes;

  expect(dataTypes.map((dataType) => dataType.NSPrivacyCollectedDataTypeLinked)).toEqual([false, false]);
});

it('links the module that excludes the databases from backups', () => {
  const modules = execFileSync('npx', [
    'expo-modules-autolinking',
    'resolve',
    '--platform',
    'apple',
    '--json',
  ]);

  expect(String(modules)).toContain('BackupExclusionSubscriber');
});

it('has a widget extension target', () => {
  expect(xcodeProject).toContain('com.apple.product-type.app-extension');
});

it('gives the widget the App Group of the app', () => {
  const entitlementPaths = [...xcodeProject.matchAll(/CODE_SIGN_ENTITLEMENTS = "?([^";]+)/g)].map(
    (match) => match[1],
  );
  const widgetPath = entitlementPaths.find((filePath) => !filePath.startsWith('Dapsa/'));

  expect(readPlist(widgetPath)).toEqual({ 'com.apple.security.application-groups': [APP_GROUP_ID] });
});

it('deploys every target to iOS 16.4', () => {
  const versions = [...xcodeProject.matchAll(/IPHONEOS_DEPLOYMENT_TARGET = "?([\d.]+)/g)].map(
    (match) => match[1],
  );

  expect(new Set(versions)).toEqual(new Set(['16.4']));
});
