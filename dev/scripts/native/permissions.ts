import plist from '@expo/plist';
import { type AndroidConfig, XML } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { INTERFACE_LANGUAGES } from '@/lib/i18n/languages';

import { listLibraryManifests } from './autolinking';

const ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  // NetInfo's offline detection.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  // The locate button.
  'android.permission.ACCESS_COARSE_LOCATION',
  // Briefs.
  'android.permission.POST_NOTIFICATIONS',
  // Haptic feedback.
  'android.permission.VIBRATE',
];

const IOS_USAGE_KEYS = ['NSLocationWhenInUseUsageDescription'];

/** Never shown, but App Store Connect requires it because expo-location links Core Motion. */
const IOS_MOTION_USAGE_KEY = 'NSMotionUsageDescription';

/** Added by expo-dev-launcher, whose build phase removes it from a release. */
const IOS_DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';

/** Live TV's picture in picture. */
const IOS_BACKGROUND_MODES = ['audio'];

const IOS_ENTITLEMENTS = ['aps-environment'];

export async function findAndroidPermissionErrors(projectDirectory: string): Promise<string[]> {
  const appManifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const manifestPaths = [appManifestPath, ...listLibraryManifests()];
  const declarations = (await Promise.all(manifestPaths.map(readPermissions))).flat();
  const removedNames = declarations
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
  const mergedNames = declarations
    .map((attributes) => attributes['android:name'])
    .filter((name) => !removedNames.includes(name));
  return compareNames('Android permission', mergedNames, ANDROID_PERMISSIONS);
}

async function readPermissions(
  manifestPath: string,
): Promise<AndroidConfig.Manifest.ManifestUsesPermission['$'][]> {
  // readAndroidManifestAsync rejects the empty <manifest /> that a library may have.
  const { manifest } = (await XML.readXMLAsync({
    path: manifestPath,
  })) as AndroidConfig.Manifest.AndroidManifest;
  return manifest['uses-permission']?.map((element) => element.$) ?? [];
}

export function findIosPermissionErrors(projectDirectory: string): string[] {
  const targetDirectory = path.join(projectDirectory, 'ios/Tripoint');
  const readText = (name: string): string => readFileSync(path.join(targetDirectory, name), 'utf8');
  const infoPlist = plist.parse(readText('Info.plist'));
  const entitlements = plist.parse(readText('Tripoint.entitlements'));
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== IOS_DEBUG_USAGE_KEY,
  );

  function listLocalizedKeys(language: string): string[] {
    const name = `Supporting/${language}.lproj/InfoPlist.strings`;
    return existsSync(path.join(targetDirectory, name))
      ? (readText(name).match(/^\w+/gm) ?? [])
      : [];
  }

  return [
    ...compareNames('iOS usage key', usageKeys, [...IOS_USAGE_KEYS, IOS_MOTION_USAGE_KEY]),
    ...compareNames('iOS background mode', infoPlist.UIBackgroundModes ?? [], IOS_BACKGROUND_MODES),
    ...compareNames('iOS entitlement', Object.keys(entitlements), IOS_ENTITLEMENTS),
    ...INTERFACE_LANGUAGES.flatMap((language) =>
      compareNames(`iOS usage text (${language})`, listLocalizedKeys(language), IOS_USAGE_KEYS),
    ),
  ];
}

function compareNames(kind: string, actualNames: string[], expectedNames: string[]): string[] {
  const unusedNames = [...new Set(actualNames)].filter((name) => !expectedNames.includes(name));
  const missingNames = expectedNames.filter((name) => !actualNames.includes(name));
  return [
    ...unusedNames.map((name) => `${kind} ${name} is declared, but the app does not use it`),
    ...missingNames.map((name) => `${kind} ${name} is missing`),
  ];
}
